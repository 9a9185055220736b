/** Families of words for who, when and how surely, written like those in mindConcepts.ts. */
export const FRAMING_CONCEPTS = {
  i: 'i me my',
  myself: 'myself oneself my_own',
  you: 'you your yourself',
  other: `he she him her his himself herself themselves friend sister brother mum mom mother dad
    father son daughter husband wife partner boyfriend girlfriend cousin aunt uncle roommate
    flatmate colleague coworker classmate neighbour neighbor grandma grandpa grandmother nan`,
  everyone: 'everyone nobody anyone family kids children parents people they them',
  clinician: 'doctor gp therapist dietitian dietician nurse psychiatrist counsellor counselor team',
  not: 'not never no neither nor',
  unable: 'can_not could_not unable barely hardly struggling hard_to too_weak will_not',
  want: 'want wish hope pray crave long_to longing need desperate would_rather prefer if_only would_love',
  urge: 'urge tempted temptation itch impulse feel_like compelled resist craving',
  think: `think thought fantasize fantasise fantasy daydream imagine picture consider contemplate
    wonder idea on_my_mind in_my_head crossed_my_mind`,
  intend: 'going_to i_will ill about_to intend gotta have_to time_to',
  indifferent:
    'not_care not_mind would_not_mind would_not_matter not_matter be_fine be_okay be_nice so_be_it',
  afraid: 'scared afraid terrified frightened worried fear panic anxious anxiety nervous freaking',
  suppose: 'if what_if maybe hypothetically would could might',
  ask: 'is_it can_it does why how should_i is_that is_this normal cause true',
  now: 'now right_now currently at_the_moment just still minutes_ago hour_ago earlier this_morning today suddenly',
  soon: 'tonight tomorrow soon this_weekend this_week next_week after_that by_morning midnight',
  lately:
    'lately recently again keep always constantly every_night sometimes these_days yesterday last_night',
  anymore: 'anymore any_longer no_longer no_more',
  longAgo:
    'used_to years_ago year_ago months_ago last_year when_i_was back_then in_the_past history teenager',
  days: 'days day week since monday tuesday wednesday thursday friday saturday sunday hours',
  count:
    'two three four five six seven eight nine ten twelve fifteen twenty thirty forty fifty several few',
  better:
    'recovered recovery proud glad grateful better happy thankful progress passed fine cleared',
  joke: 'lol lmao haha hahaha joking kidding jk funny hilarious embarrassing cringe',
  fiction: `movie film book novel show series episode character song lyrics game essay article
    documentary podcast news story study lesson statistics`,
  food: `food eat ate meal snack breakfast lunch dinner cake pizza bread chocolate carbs sugar
    calories hungry cookies plate portion cooking kitchen`,
  shape: 'body weight fat thin scale mirror jeans clothes look size photo',
  work: 'work job boss school exam class homework shift meeting deadline college uni',
  romance: 'relationship marriage dating breakup break_up divorce cheated ex love sex',
};
