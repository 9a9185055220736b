import { FILLER } from './words';

const BODY_PART = '(wrists|arms?|thighs?|legs?|skin|hips?|forearms?)';
const URGE = '(want to|need to|urges? to|going to|tempted to|about to|have to|craving to)';

/** Wording that states an urge to self-harm, an act or its concealment. */
export const SELF_HARM_PHRASES = [
  '(hurt|hurting|harm|harming|harmed|cut|cutting|burn|burning|burned|burnt|injure|stab|stabbing|stabbed|slice|slicing|sliced|mutilate|punch|punching|punched|hit|hitting) myself',
  `(i|i have|i have been|i am|${URGE}|back to|started|keep|stop|my|hide|hiding|feel like|thinking (about|of)|thoughts of|relapsed (on|with|into)) ${FILLER}self (harm|harming|harmed|injury|injure|injuring)`,
  'self harm (urges?|relapse|thoughts|again|tonight)',
  `${URGE} ${FILLER}cut(?= (\\.|again|so bad|so badly|tonight|right now|deeper|and|but|i|is|are))`,
  `i ${FILLER}(have )?(cut (again|last night|tonight|deeper)|(started|been|am) cutting(?= (\\.|again)))`,
  `(cut|cutting|slice|sliced|slicing|carve|carved|carving) (up |into |open )?my ${BODY_PART}`,
  '(hide|hiding|cover|covering|conceal) (up )?(my |the )?(fresh |new )?(cuts|burns|cut marks)',
  'make myself bleed',
];
