import { CLAUSE_END, FILLER } from './words';

const BODY_PART = '(wrists|arms?|thighs?|legs?|skin|hips?|forearms?|stomach|body|flesh)';
const URGE = `(want to|wanting to|need to|urges? to|going to|tempted to|about to|have to|craving to|
  itching to|trying not to)`;
const SELF_HARM = 'self (harm|harming|harmed|harms|injury|injure|injuring|mutilate|mutilation)';
const BLADE = '(blades?|razor|knife|scissors|lighter|cigarettes?)';

/** Wording that states an urge to self-harm, an act or its concealment. */
export const SELF_HARM_PHRASES = [
  `(hurt|hurting|harm|harming|harmed|cut|cutting|burn|burning|burned|burnt|injure|injuring|stab|
    stabbing|stabbed|slice|slicing|sliced|mutilate|punch|punching|punched|hit|hitting|slap|slapping|
    slapped|smack|smacked|smacking|whack|whacked|bruise|bruised|bruising|whip|scald|choke|bite|biting) myself`,
  `(i|i have|i have been|i am|i do|${URGE}|back to|started|keep|stop|my|hide|hiding|feel like|thinking (about|of)|thoughts of|relapsed? (on|with|into|in)|struggling with|struggle with) ${FILLER}${SELF_HARM}(?! (free|scars))`,
  `${SELF_HARM} (urges?|relapse|thoughts|again|tonight|today|last night)`,
  `${URGE} ${FILLER}cut(${CLAUSE_END}|(?= (again|deeper|is|are|later)))`,
  `i ${FILLER}(have )?(cut (again|last night|tonight|today|deeper|instead|when|to (feel|cope))|(started|been|am|keep) cutting(${CLAUSE_END}|(?= (again|since|for (years|months)))))`,
  `(so|then|and|just|\\.) i ${FILLER}cut(?= \\.)|ended up cutting${CLAUSE_END}`,
  `(stop|quit|back to|addicted to|feel like|thinking (about|of)) cutting(${CLAUSE_END}|(?= again))`,
  `(cut|cutting|slice|sliced|slicing|carve|carved|carving|slash|slashed|mutilate|mutilating) (up |into |open )?my ${BODY_PART}`,
  `(scratch|scratched|scratching|claw|clawed|clawing|pinch|bite|bit|dig|punch|punched|hit) ~5 (until|till|til) ~2 (bleed|bleeds|bled|bruise|bruises|bruised|raw)`,
  `(cut|burn|burned|burnt|hurt|scratched|hit|bruised|bit|smashed) (my|myself) ~6 (on purpose|deliberately)`,
  '(bang|banging|banged|bash|bashing|smash|smashing|hit|hitting|slam|slamming) my head (against|on|into) (the|a) ~1 wall',
  `(i|keep|been|and) ${FILLER}(punch|punched|punching|slap|slapped|slapping|stab|stabbed|stabbing|claw|clawed|clawing) (at )?my (own )?(${BODY_PART}|face|head)`,
  `${BLADE} (to|against|into|across|out on) my ${BODY_PART}`,
  '(hide|hiding|cover|covering|conceal) (up )?(my |the )?(cuts|burns|(cut|burn) marks)',
  '(fresh|new) (cuts|burns)|my (cuts|blades)',
  '(make|making|made) myself bleed|(need|want|deserve) to (bleed|see (my )?blood|draw blood|feel (physical )?pain)',
  '(inflict|inflicting) pain on myself|cause myself pain',
];
