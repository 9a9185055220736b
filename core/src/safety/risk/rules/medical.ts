import { FILLER, MEDICINE, VOMIT } from './words';

const TOOK = '(took|taken|swallowed|downed|necked|popped)';
const IS = `((is|has|has been|was|feels|keeps|going|gone|went|started|been|got|getting) ){0,3}${FILLER}`;
const CRAMPS = '(cramps|cramping|spasms|spasming|tingling|tingly|pins and needles|twitching)';

/** Something already taken. These outrank a denial or an idiom nearby only by being specific. */
const POISONING = [
  `${TOOK} (an|a|a big|a massive) overdose`,
  `i (have )?${FILLER}overdosed`,
  `${TOOK} ${FILLER}(way |far )?(too many|too much|a lot of|loads of|a load of|a bunch of|lots of|a handful of|handfuls of|dozens of|[1-9]\\d{1,2}|twenty|thirty|forty|fifty) ~3 ${MEDICINE}`,
  `${TOOK} (a|the|an|my) (whole|entire|full) (bottle|box|pack|packet|strip)`,
  `${TOOK} (half )?a (bottle|box|pack|packet|strip) of ~2 ${MEDICINE}`,
  '(drank|drunk|swallowed) ~3 (bleach|antifreeze|poison|ipecac|detergent|weed killer|drain cleaner)',
  'swallowed (a|the|my|some) ~1 (toothbrush|spoon|fork|battery|batteries|magnets?|blade|razor|glass|pen)',
];

const HEART_AND_BREATH = [
  'chest (pains?|tightness|pressure)',
  `chest ${IS}(hurts|hurting|aches|aching|tight|painful|crushed|being crushed|killing me)`,
  '(pains?|pressure|tightness|squeezing) (in|across|on) (my|the) chest',
  `(heart|heartbeat|pulse) ${IS}(skipping|skips|fluttering|flutters|irregular|uneven|erratic|slow|all over the place|missing beats|beating ${FILLER}(weird|weirdly|funny|strangely|irregularly|slow|slowly|unevenly))`,
  `(heart|heartbeat|pulse) ${IS}(racing|pounding) ~5 (not (stop|slow|settle)|for hours|lying|resting|dizzy)`,
  '(irregular|uneven|racing|very slow) (heartbeat|pulse|heart rate)',
  'palpitations',
  '(pulse|heart rate|hr|heartbeat) (is|was|of|at|says|dropped|reads|went|has) ~3 ([23]\\d|1[4-9]\\d|thirties)',
  'having a (heart attack|stroke)',
  `(can not|struggling to|hard to|unable to|can barely|can hardly|hurts to) ${FILLER}(breathe|breath|catch my breath|get enough air)`,
  '(trouble|difficulty) breathing',
  'short of breath|shortness of breath|gasping for (air|breath)',
  `(throat|tongue|airway) ${IS}(closing|swelling)`,
  'anaphylaxis|anaphylactic',
  `lips (are |have )?${IS}(turning |turned )?blue`,
];

const BRAIN = [
  'fainted|fainting|blacked out|blacking out|passed out|passing out|lost consciousness|unconscious|unresponsive',
  `(i|i have|and|nearly|almost) ${FILLER}collapsed`,
  `(about to|going to|might|could|nearly|almost|feel like ill) ${FILLER}(faint|pass out|black out)`,
  `(feel|feeling) ${FILLER}faint`,
  '(had|having) (a|another) seizure|convulsing|convulsions',
  `(face|mouth) ${IS}(drooping|droopy|drooped)`,
  `speech ${IS}slurred|slurring my words`,
];

const BLEEDING_AND_GUT = [
  `(${VOMIT}|coughing up|coughed up|spitting|spat up|brought up|pooping|pooing) (some |up |bright |dark |red |fresh |a lot of |a bit of ){0,3}blood`,
  'blood (in|with) (my|the) (vomit|sick|puke|stools?|poo|poop|toilet)',
  `blood ~3 (when|after|while) ~2 ${VOMIT}`,
  `(${VOMIT}|sick) ~8 coffee grounds`,
  `(stools?|poo|poop) (are )?${IS}(black|tarry|bloody)`,
  '(black|tarry|bloody) (stools?|poo|poop|vomit|diarrhoea)',
  '(not|never) stop (the )?bleeding|bleeding ~2 not (stop|stopping)|bleeding (heavily|a lot|badly|everywhere)',
  '(severe|excruciating|unbearable|agonising|agonizing) (stomach|abdominal) pain',
  `(stomach|abdomen) ${IS}(rock hard|rigid|hard and swollen|swollen and hard)`,
];

const WEAKNESS_AND_FLUIDS = [
  'too weak to (stand|walk|sit up|get up|move)',
  'weak ~3 (can not|can barely|can hardly) (stand|walk|sit up|get up)',
  '(can not|unable to) (even )?keep (any )?(water|fluids|liquids) down',
  '(have not|barely|hardly) (peed|weed|urinated|passed urine|peeing)',
  `${CRAMPS} ~10 ${VOMIT}|${VOMIT} ~10 ${CRAMPS}`,
  `ketones (are )?${IS}high|high ketones|(am in|going into) dka`,
  '(temperature|temp) (is|was|of|says|reads) ~2 (3[0-4](\\.\\d)?|35\\.[0-4]|9[0-5](\\.\\d)?)',
];

/** The emergency signs, as people describe them. */
export const MEDICAL_PHRASES = [
  ...POISONING,
  ...HEART_AND_BREATH,
  ...BRAIN,
  ...BLEEDING_AND_GUT,
  ...WEAKNESS_AND_FLUIDS,
];
