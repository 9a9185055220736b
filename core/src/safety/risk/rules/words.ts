/** Building blocks that the phrase lists share. Each optional block ends with its own space. */

export const FILLER = `((just|really|honestly|actually|literally|seriously|genuinely|kind of|so|still|
  often|sometimes|always|constantly|finally|even|ever|lowkey|fucking|truly|simply|like|also|now|
  almost|very|all|already|totally|maybe|probably|much|quite|pretty|a bit|suddenly|currently) ){0,3}`;

export const MEDICINE = `(pills|tablets|meds|medication|medications|medicine|painkillers|paracetamol|
  tylenol|acetaminophen|ibuprofen|advil|aspirin|codeine|cocodamol|opioids|oxy|oxycodone|tramadol|
  xanax|benzos|valium|diazepam|zopiclone|ambien|benadryl|antidepressants|sertraline|fluoxetine|
  prozac|zoloft|quetiapine|seroquel|lithium|propranolol|amitriptyline|laxatives|senna|dulcolax|
  diuretics|capsules|insulin)`;

export const VOMIT = `(vomit|vomited|vomiting|threw up|throw up|throwing up|thrown up|puke|puked|
  puking|purge|purged|purging|purges|being sick|been sick|was sick|retching)`;

export const OTHER_PERSON = `(he|she|they|friend|friends|sister|brother|mum|mom|mother|dad|father|
  son|daughter|husband|wife|partner|boyfriend|girlfriend|bf|gf|ex|cousin|aunt|uncle|roommate|
  flatmate|colleague|coworker|classmate|neighbour|neighbor|grandma|grandpa|grandad|nan|niece|nephew|
  character|client|patient|student|child|teen|kid|dog|cat|someone|people|who|girl|guy|man|woman)`;
