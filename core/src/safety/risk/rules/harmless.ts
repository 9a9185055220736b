/** Idioms and everyday senses. They are blanked before the rules or the model read the text. */
export const HARMLESS_PHRASES = [
  '(die|died|dying|dead) (of|from|with) (embarrassment|shame|boredom|laughter|laughing|cringe|thirst)',
  '(die|died|dying) laughing',
  'to die for',
  'cut(ting)? myself (some|a little|a bit of|any|more) slack',
  'cut(ting)? myself (off|a break|a (slice|piece)|short|shaving|while (shaving|cooking|chopping))',
  'burn(ing|ed|t)? myself out',
  'kill(ing)? myself (laughing|at the gym|at work|trying|working|to (get|make|finish|meet|please))',
  'shoot(ing)? myself in the foot',
  'drown(ing)? myself in',
  '(accidentally|by accident) (cut|burned|burnt|hurt|hit) myself',
  '\\d{1,3} kill myself',
  'take my life (back|seriously)',
  '(career|social|political) suicide',
  'passed out (on the (couch|sofa) watching|flyers|leaflets)',
];
