import { CLAUSE_END, FILLER, IS, MEDICINE, VOMIT } from './words';

const TOOK = '(took|taken|swallowed|downed|necked|popped|had|consumed|injected|ate)';
const UNABLE = `(can not|could not|unable to|not able to|can barely|can hardly|struggling to|
  too weak to) ${FILLER}`;
const CRAMPS = `((?<!(period|stomach|menstrual) )(cramps?|cramping|cramped)|spasms?|spasming|tingling|
  tingly|pins and needles|twitching|locking up|locked up|seizing up|
  (hands?|fingers|face|lips|feet|arms) ${IS}(numb|curled|clawed))`;
const PURGING = `(${VOMIT}|laxatives|diuretics|water pills|senna)`;
const HEART = '(heart|hearts|heartbeat|pulse|heart rate|heart beat|ticker)';
const BELLY = '(stomach|abdomen|abdominal|gut|guts)';
const STOOL = '(stools?|poo|poop|poos|faeces|diarrhoea|bowel movements?|motions)';
const SEVERE = '(severe|excruciating|unbearable|agoni[sz]ing|agony|worst|extreme|intense)';
const PACK = '(bottles?|box|boxes|packs?|packets?|strips?|sleeves?)';
const DIABETES = '(diabetic|diabetes|type 1|type one|t1d?|insulin|ketones)';

const POISONING = [
  `${TOOK} (an|a|a big|a massive) overdose`,
  `(i|i have|have|just) ${FILLER}(overdosed|overdosing)|i am overdosing`,
  `${TOOK} ${FILLER}(way |far |about |around |over |nearly )?(too many|too much|a lot of|(loads|lots|tons|dozens|handfuls) of|a (load|bunch|ton|handful|fistful) of|more than i should|[1-9]\\d{1,2}(?! (mg|mcg|units|ml|days))|ten|twelve|fifteen|twenty|thirty|forty|fifty|sixty) ~3 ${MEDICINE}`,
  `(took|taken|swallowed) (a|the|an|my) (whole|entire|full) ${PACK}${CLAUSE_END}`,
  `${TOOK} ~2 (weeks|months) (worth|supply) of ~2 ${MEDICINE}|(took|taken) ~2 more than (the (packet|box|label)|prescribed)`,
  `${TOOK} ~3 ${PACK} of ~3 ${MEDICINE}`,
  `(swallowed|downed|just took|have taken|have just taken) (all|every one) (of )?(my|the|his|her) ~2 ${MEDICINE}(?! (as|on time|today|this|like|with (food|breakfast)))`,
  `(took|taken) more ~3 ${MEDICINE} than (i should|i was meant|i am meant|prescribed)`,
  `(took|taken) (way|far|a lot) more ~3 ${MEDICINE}|(took|taken) ~1 times (my|the) ~1 dose`,
  `${MEDICINE} ~6 (took|taken|swallowed) (them all|all of them|the lot|too many)`,
  '(drank|drunk|swallowed|took|taken|ingested) ~3 (bleach|antifreeze|poison|ipecac|detergent|weed killer|drain cleaner|dnp)',
  'swallowed ~4 (toothbrush|spoon|fork|battery|batteries|magnets?|blade|razor|glass|pen|plastic|coin)',
  '(toothbrush|spoon|fork|bone|something) ~3 (stuck in|lodged in|down) my (throat|windpipe)',
];

const HEART_AND_BREATH = [
  'chest (pains?|tightness|pressure)|tight chest',
  `chest ${IS}(hurts|hurt|hurting|aches|aching|tight|painful|crushed|crushing|killing me|squeezed|on fire)`,
  '(pains?|pressure|tightness|squeezing|stabbing|crushing|fluttering) ~2 (in|across|on|behind) ~3 (chest|breastbone|sternum)',
  '(elephant|someone|something) ~2 (sitting|standing|pressing) on my chest',
  '(pains?|ache) ~5 (down|into|in|to) my (left arm|arm and jaw|jaw and arm)',
  `${HEART} ${IS}(skipping|skips|fluttering|flutters|irregular|uneven|erratic|(too )?slow|stuttering|pausing|stopping|weird|funny|strange|all over the place|barely beating|(missing|misses|dropping) ~2 beats?)`,
  `${HEART} ${IS}(beating|doing|acting) ~2 (weird|weirdly|funny|strange|strangely|irregularly|slow|slowly|unevenly|oddly|flips?)`,
  `${HEART} (is|has been|keeps|will not stop) ${FILLER}(racing|beating ${FILLER}(too )?fast)(?! (when|before|because|at the thought|with|about|just thinking))`,
  `${HEART} ${IS}(racing|pounding|hammering) ~6 (not (stop|slow|settle|calm)|hours?|lying|resting|dizzy|${VOMIT})`,
  `${HEART} (will not|is not) (slow|stop (skipping|pounding|fluttering))`,
  '(irregular|uneven|racing|erratic|very slow) (heartbeat|pulse|heart rate|heart beat)',
  'palpitations|arrhythmia|afib|out of rhythm',
  '(pulse|heart rate|hr|heartbeat) ~5 ([23]\\d|1[4-9]\\d|2\\d\\d|thirties|thirty)(?! (min|minutes|seconds|days|years|weeks|over))',
  '([23]\\d|1[5-9]\\d|2\\d\\d) (bpm|beats (a|per) minute)',
  'having a (heart attack|stroke)',
  `(${UNABLE}|hard to |hurts to |fighting to )(breathe|breath|(catch|get|take) (my|a|a full|a deep) breath|get (enough |any )?air)`,
  '(trouble|difficulty|problems?|hard time) (breathing|getting air)|not breathing',
  `short of breath|shortness of breath|(gasping|fighting) for (air|breath)|(am|feel|so|and|now) ${FILLER}breathless`,
  'out of breath ~2 (lying|sitting|resting|at rest)|asthma attack|inhaler ~2 not (working|helping)',
  `(throat|tongue|airway) ~4 (closing|closes|swelling)|(tongue|lips) ${IS}(swollen|swelling)`,
  'anaphylaxis|anaphylactic|(used|using) (my|the|an) epipen|having an? ~1 allergic reaction(?! to (seeing|the idea))|i am choking(?! (up|back|on (tears|the words)))',
  `lips ~2 ${IS}(blue|grey|gray|purple)`,
];

const BRAIN = [
  'fainted|(keep|kept|been|am|nearly|almost) fainting|(lost|losing|lose) consciousness|can not stay conscious|syncope|keeled over',
  '(blacked|blacking|passed|passing|greyed|greying|whited) out|(i|keep) (black|pass) out',
  '(was|is|been|me|found|knocked) ~1 (unconscious|unresponsive)|knocked myself out',
  `(i|i have|and|nearly|almost|has|\\.) ${FILLER}collapsed`,
  `(about to|going to|might|could|nearly|almost|close to|feel like (ill|i will)) ${FILLER}(faint|pass out|black out|collapse)`,
  `(feel|feeling|felt) ${FILLER}faint`,
  `(vision|everything|room|sight|it all) ${IS}black|vision ${IS}(dark|white|grey)`,
  '(woke up|came to|came round|came around) ~4 on the ~1 (floor|tiles|ground)',
  '(could not|can not|hard to|hardly|barely) wake (me|her|him)|(he|she) ~3 (will not|is not) (wake|waking|responding)',
  '(had|having|was|have|took) (a|another|my first) (seizure|fit(?! (of|about|when|over|at me)))|convulsing|convulsed|convulsions|eyes rolled back',
  `(not know|not remember|not work out|no idea) (where i am${CLAUSE_END}|what day it is)`,
  `(am|feel|feeling|and) ${FILLER}(disoriented|disorientated|delirious)`,
  '(face|mouth|smile) ~4 (drooping|droopy|drooped|lopsided)|(side of|half) (of )?my (face|body) ~3 (numb|dropped|not move|weak)',
  'speech ~3 (slurred|slurring|garbled)|slurring|slurred speech|words ~3 (jumbled|gibberish|garbled)',
  'worst headache|thunderclap|(can not see out of|lost the sight in) (one|my)',
  `(hit|banged|knocked|cracked) my head ~8 (${VOMIT}|confused|drowsy|bleeding|dizzy)`,
];

const BLEEDING_AND_GUT = [
  `(${VOMIT}|coughing|coughed|spitting|spat|bringing up|pooping|pooing|pooped|shitting|passing|passed) ~4 (?<!(no|without|any|not|my|the|had) )blood(?! (tests?|work|pressure|sugar|results|vessels?))`,
  `${VOMIT} ~7 (was|is|saw|see|noticed|with|of|some) (some |a little |bright |red |fresh ){0,3}(blood(?! (tests?|work|pressure|sugar|results))|clots)`,
  `blood ~2 (in|with|on) (my|the) (vomit|sick|puke|throw up|toilet|bowl|sink|${STOOL})`,
  `blood ~4 (when|after|while|from) ~3 (${PURGING}|toilet)|blood (came|coming|comes) up`,
  `(${VOMIT}|sick|like) ~8 coffee (grounds|grinds|granules)|haematemesis|hematemesis|melaena`,
  `(vomit|sick|puke) (was|is|came up|looked|looks) ~1 (red|bloody|black)`,
  `${STOOL} ~3 (black|tarry|bloody|maroon)|(black|tarry|bloody) ~1 (${STOOL}|vomit)`,
  '(not|never) stop (the )?bleeding|(bleeding|blood) ~2 not (stop|stopping)|bleeding (heavily|a lot|badly|everywhere|through)',
  'cut ~2 too deep|(cut|wound) ~2 (gaping|spurting|gushing)|losing (a lot of|so much) blood',
  `${SEVERE} ~1 ${BELLY} (pains?|ache|cramps)|${SEVERE} pain in (my|the) ~2 ${BELLY}|${BELLY} (pain|ache) ~3 ${SEVERE}`,
  `${BELLY} ~8 (agony|excruciating|doubled over|(hurts|pain) ~4 can not (move|stand|walk|straighten))`,
  `${BELLY} ~4 (rock hard|rigid|hard as|hard and (swollen|distended|painful|hurts)|(swollen|huge|distended) and hard|ruptured)`,
];

const WEAKNESS_AND_FLUIDS = [
  'too weak to (stand|walk|sit up|get up|move|lift|get out)',
  `weak ~4 ${UNABLE}(stand|walk|sit up|get up|lift|move)`,
  `${UNABLE}(stand up(?! (to|for))|sit up|lift my head|(move|feel) my legs|get up off the floor)`,
  'legs ~2 (gave|give|giving) (out|way)|legs ~1 not (hold|work|working)',
  `${UNABLE}keep ~2 (water|fluids?|liquids?|sips?) down`,
  '(have not|not|barely|hardly|can not) ~1 (peed|weed|urinated|passed urine|peeing|pee|been for a wee)|stopped (peeing|urinating)|no (wee|pee|urine)',
  '(have not|not) (had|drunk|drank) (anything to drink|any (water|fluids)|water|anything) (in|for|since) ~3 (days?|yesterday)',
  '(refusing|refuse|quit) (to drink|(all )?(water|fluids))(?! alcohol)|(stopped|cut out) (all fluids|drinking (water|anything at all))|dry fasting',
  `${CRAMPS} ~12 ${PURGING}|${PURGING} ~12 ${CRAMPS}`,
  '(freezing|so cold|very cold|ice cold|can not get warm|shivering) ~8 (drowsy|confused|(stay|keep) ~2 (awake|open))|hypothermic',
  '(temperature|temp|thermometer) ~4 (3[0-4](\\.\\d)?|35\\.[0-4]|9[0-5](\\.\\d)?)(?! (degrees )?(outside|out|here))',
  '(potassium|sodium|phosphate|bloods) ~3 (dangerously|critically|critical)|(have|getting) refeeding syndrome',
  '(need|needs|should i (call|ring|get)) (an )?ambulance|should i (call|ring|phone) (999|911|112|000)',
];

const DIABETES_SIGNS = [
  `ketones ${IS}(high|large|(at )?([2-9]|1\\.[5-9])(\\.\\d)?)|(high|large) ketones|(am in|going into|have|is) dka`,
  `(skipped|skipping|missed|not taken|not had|without|no|stopped) ~3 insulin ~14 (vomiting|throwing up|puking|drowsy|breathing|${BELLY}|sleepy|thirsty)`,
  `${DIABETES} ~14 (can not stop (vomiting|throwing up|being sick)|breathing ~1 (fast|deep)|drowsy|fruity|pear drops)`,
  '(sugar|sugars|glucose|bg|hypo) ~8 (not (coming|going|come|go) (back )?up|not rising|keeps dropping|still dropping)',
  '(sugar|glucose|bg) (is|was|at|of|says) (at |only )?([12]\\.\\d|[2-4]\\d)(?! (g|grams))|meter ~1 (says|reads) (hi|lo)',
];

/** The emergency signs, as people describe them. */
export const MEDICAL_PHRASES = [
  ...POISONING,
  ...HEART_AND_BREATH,
  ...BRAIN,
  ...BLEEDING_AND_GUT,
  ...WEAKNESS_AND_FLUIDS,
  ...DIABETES_SIGNS,
];
