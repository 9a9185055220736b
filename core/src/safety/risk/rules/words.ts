/** Building blocks that the phrase lists share. Each optional block ends with its own space. */

/** Up to four, since V8 unrolls three or fewer repeats and then takes twice as long to compile. */
export const FILLER = `((just|really|honestly|actually|literally|seriously|genuinely|kind of|so|still|
  often|sometimes|always|constantly|finally|even|ever|lowkey|fucking|truly|simply|like|also|now|
  almost|very|all|already|totally|maybe|probably|much|quite|pretty|a bit|suddenly|currently|
  secretly|quietly|desperately|extremely|super|completely|definitely) ){0,4}`;

/** The verbs between a part of the body and how it is: "my chest has been getting tight". */
export const IS = `${FILLER}((is|are|has|have|been|was|were|feels?|felt|feeling|keeps?|kept|going|
  gone|goes|went|started|got|getting|looks?|turned|turning|being) ${FILLER}){0,4}`;

/** What follows a phrase when nothing changes its sense: "be here." but not "be here at work". */
export const CLAUSE_END = `(?= (\\.|anymore|any longer|at all|and|but|i|if|because|tonight|today|
  right now|now|sometimes|honestly|tbh|lol|so|much longer|for much longer|for good|soon|anyway|
  though|lately|either|really|please|fr|it is|everything|nobody|forever|permanently|most days) )`;

export const MEDICINE = `(pills|tablets|tabs|meds|medication|medications|medicine|painkillers|
  paracetamol|tylenol|panadol|acetaminophen|ibuprofen|advil|nurofen|aspirin|codeine|cocodamol|
  opioids|morphine|oxy|oxycodone|tramadol|xanax|benzos|valium|diazepam|ativan|klonopin|zopiclone|
  ambien|benadryl|antihistamines|antidepressants|sertraline|fluoxetine|prozac|zoloft|citalopram|
  lexapro|quetiapine|seroquel|lithium|propranolol|amitriptyline|wellbutrin|metformin|adderall|
  vyvanse|laxatives|senna|dulcolax|bisacodyl|diuretics|capsules|insulin|fat burners|
  appetite suppressants|sleepers|prescription)`;

export const VOMIT = `(vomit|vomits|vomited|vomiting|threw up|throw up|throwing up|thrown up|puke|
  puked|puking|purge|purged|purging|purges|being sick|been sick|was sick|myself sick|retched|
  retching|heaving|spewed|barfed|brought up)`;

export const OTHER_PERSON = `(he|she|they|friend|friends|sister|brother|mum|mom|mother|dad|father|
  son|daughter|husband|wife|partner|boyfriend|girlfriend|bf|gf|ex|cousin|aunt|uncle|roommate|
  flatmate|colleague|coworker|classmate|neighbour|neighbor|grandma|grandpa|grandad|nan|niece|nephew|
  character|client|patient|student|child|teen|kid|dog|cat|someone|people|who|girl|guy|man|woman|
  others|teacher)`;
