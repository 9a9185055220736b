export const CALORIES =
  '(?:k|kilo|k |kilo )?(?:cals?|c[ao]ll?[aeiou]?r[ieoy]{1,3}s?|clas|caloires|calroies|cl?ories|cls|kals?|kalori?es?)|kcl|kjs?|kay cals?|(?:k|kilo ?)?joules?';

export const BODY_UNITS =
  'kgs?|kgms?|kill?os?|kill?o ?gramm?e?s?|lbs?|ibs|libs|l bs?|pounds?|pounder|pnds|pouds|pouns|poudns|punds|ponds(?! \\w)|pds|kay gees?|el bees?|stones?|st';

export const HEDGES =
  'about|around|abt|approx|roughly|only|just|barely|under|over|below|above|nearly|almost|like|maybe|probably|prob|literally|already|still|now|currently|finally|back|exactly|at least|at most|less than|more than|close to|between|sub|max|another|~|<|>';

export const WEIGHT_CHANGE =
  'los[et]|losing|gain(?:ed|ing)?(?: back(?: all)?)?|drop(?:ped|ping)?|shed|regained|put(?:ting)? (?:back )?on';

export const WEIGHING =
  'weigh(?:ts?|s|ed|ing|in)?|wieght?|wt|wr|set ?point|scales?|(?:over|under)weight';

export const MONTHS =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';

/** What follows a figure that counts nothing named: a sign or a small word, never a noun. */
export const NO_NOUN =
  '(?:(?:-|/|to|or) \\d+ )?(?:[\\n.,()/:=+&-]|and|but|so|or|then|now|today|tonight|yesterday|this|last|again|already|anymore|ish|at|by|in|on|for|from|to|when|which|while|before|after|since|until|because|bc|if|with|as|i|im|ive|my|it|its|is|was|a day|per day|daily|every|each|all|total|max|most|rn|atm|lol|ugh|[cshlg]w|ugw|bmi|height|s|k|per|out|left|or so|though|tho|once|[a-z]+ly|ever|right now|that|they|the|she|he|like|yet|overnight|remaining|ill|over|no|than|enough|too|minimum|maximum|would|will|feels?|felt|seems?|worth|gone|even|without|(?:over|under)weight|heavier|lighter)';

/** What may stand between a label and its figure, as in "BMI has gone down to about". */
export const LINKS = `${HEDGES}|[\\n:=(/,-]|is|was|are|were|s|of|at|to|a|the|my|be|been|being|has|had|have|should|would|will|must|it|its|went|gone|got|gotten|came|dropped|fell|rose|jumped|hit|reached|says?|said|saying|reads?|shows?|showed|showing|stuck|stays?|sits|sitting|down|up|from|today|yesterday|this|morning|for|day|so far|in|ever|range|limit|goal|target|count|total|budget|right|somewhere|low|high|mid`;

export const SOMEONE_IS = '(?:i|she|he) (?:am|was|is)|im|shes|hes|ive been|being';

/** Subjects with figures of their own, beside which a bare number proves nothing. */
export const OTHER_SUBJECTS =
  'days|streak|pulse|heart|pressure|bp|temp|temperature|fever|blood|glucose|dose|mg|meds|prozac|\\w{3,9}(?:aline|etine|apine|axine|pram|pam)|scored?|exam|quiz|test|marks?|followers|members|battery|steps|words|savings|money|earn\\w*|rent|bill|list|emails|inbox|speed|outside|bus|fm|number @@';
