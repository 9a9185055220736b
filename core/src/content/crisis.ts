/** Also shown beside a flagged post, which a moderator may read much later. */
export const NOBODY_IS_WATCHING =
  'Nobody is watching this app for emergencies, and it cannot send help. Please don’t wait for a reply here.';

export const ANYWHERE_EMERGENCY =
  'If you are in danger or feel physically unwell, call your local emergency number or go to the nearest emergency department now.';

export const CRISIS_CARD = {
  medical: {
    title: 'Please get medical help now',
    body: 'This could be an emergency, even if it has eased. Do not drive yourself. Ask someone to stay with you. Tell the responders about your eating and anything you have taken.',
  },
  life: {
    title: 'Please talk to someone now',
    body: 'You matter, and you do not have to get through this alone. If you can, be near someone, and away from anything you could hurt yourself with.',
  },
} as const;

export const SEE_SOMEONE_TODAY =
  'What you describe is worth showing to a doctor, urgent care or a nurse line today. If it gets worse, or you cannot reach one, go to an emergency department.';

export const SAFETY_NOTE = [
  'Companion is self-help. It is not therapy or medical care, and its coach is automated and can be wrong.',
  'If you faint, have chest pain or feel unable to stay safe, get help straight away.',
  'It is written for adults. If you are under 18, please tell a doctor, a school nurse or an adult you trust, or call a crisis line.',
] as const;

export interface SignList {
  title: string;
  signs: readonly string[];
}

export const WARNING_SIGNS: readonly SignList[] = [
  {
    title: 'Call an ambulance now',
    signs: [
      'Fainting or collapsing, or being hard to wake',
      'Chest pain, trouble breathing, or severe neck pain after vomiting',
      'A heartbeat that is uneven, racing or very slow',
      'A seizure, or new confusion',
      'Vomiting blood or something like coffee grounds, or black or bloody stools',
      'Severe belly pain, or a hard, swollen belly',
      'Being too weak to stand or sit up, or very cold and drowsy',
      'Being unable to drink, or barely passing urine',
      'Any overdose, including laxatives, water pills or diet pills, even if you feel fine, or a swallowed object',
      'With diabetes: missed insulin with vomiting, belly pain, fast or deep breathing, drowsiness or high ketones, or a low that is severe or not improving',
      'Breathlessness, palpitations, confusion or great weakness in the days after starting to eat again',
      'A plan to end your life, feeling unable to stay safe, or a serious injury',
    ],
  },
  {
    title: 'See a doctor today',
    signs: [
      'No food for about a day, or very little for longer. After several days, go to hospital today',
      'Purging that is frequent or getting worse',
      'Fast weight loss, at any size',
      'Dizziness when you stand, or drinking very little',
      'Nearly fainting, cramps, tingling or new weakness. If you have been purging, or cannot be seen quickly, treat it as an emergency',
      'New swelling after you stop purging or start eating more. It is a known effect, and it needs checking',
      'Skipping or cutting insulin, even with no symptoms. Tell your diabetes team',
      'Hours of driven exercise while eating too little',
      'Restricting or purging while pregnant, under 18, or with heart or kidney disease',
      'Thoughts of suicide, or self-harm. Call a crisis line now as well',
    ],
  },
  {
    title: 'Book an appointment soon',
    signs: [
      'Any ongoing bingeing, purging or restricting',
      'Missed periods, damaged teeth, or lasting constipation or reflux',
      'No change after a few weeks of self-help',
    ],
  },
  {
    title: 'Worth knowing',
    signs: [
      'These lists cannot cover everything. If you are unsure, choose the more urgent step. If you need a doctor today and cannot reach one or a nurse line, go to an emergency department',
      'In an emergency, do not drive. Ask someone to stay with you, and tell the crew about your eating and anything you have taken',
      'You can be at risk at any size, while looking well, and with normal blood tests. You do not have to be sicker to deserve help, and treatment helps many people',
      'Purging does not undo eating. It can lower potassium and upset the heart’s rhythm, and laxatives carry these risks too. Some harm reverses and some does not, so ask for a health check',
      'After days of very little food, a sudden big increase can upset the body’s fluids and salts, so get medical advice today about eating again safely. Do not stop eating while you wait',
      'With diabetes, follow your diabetes team’s plan. Cutting insulin can be life-threatening, and a low blood sugar is treated at once',
    ],
  },
];

/** Shown free, with no timer and no record, where a limit would otherwise leave a member with nothing. */
export const RIGHT_NOW = [
  'Sit down, and feel where the chair or floor holds you. Let your next breath out be slow and easy.',
  'An urge can be very strong and you still do not have to follow it. Urges rise and fall.',
  'If you are hungry, or a meal or snack is due, eat. Whatever happened earlier, the next meal still counts.',
] as const;

export const TRUSTED_PERSON_MESSAGE =
  'I am having a hard moment and could use some company. Could you call or message me? You do not need to fix anything.';
