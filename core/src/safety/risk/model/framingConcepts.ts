/** Families of words for who, when and how surely, written like those in mindConcepts.ts. */
export const FRAMING_CONCEPTS = {
  i: 'i me my',
  myself: 'myself oneself my_own',
  you: 'you your yourself',
  other: `he she him her his himself herself themselves friend sister brother mum mom mother dad
    father son daughter husband wife partner boyfriend girlfriend cousin aunt uncle roommate
    flatmate colleague coworker classmate neighbour neighbor grandma grandpa grandmother nan mate
    bestie buddy niece nephew grandad auntie stepdaughter stepson teen patient client student girl
    boy guy woman man someone`,
  everyone: 'everyone nobody anyone family kids children parents people they them',
  clinician: `doctor gp therapist dietitian dietician nurse psychiatrist counsellor counselor team`,
  not: 'not never no neither nor',
  unable: 'can_not could_not unable barely hardly struggling hard_to too_weak will_not',
  want: `want wish hope pray crave long_to longing need desperate would_rather prefer if_only
    would_love yearn rather ready_to`,
  urge: 'urge tempted temptation itch impulse feel_like compelled resist craving',
  think: `think thought fantasize fantasise fantasy daydream imagine picture consider contemplate
    wonder idea on_my_mind in_my_head crossed_my_mind`,
  intend: 'going_to i_will ill about_to intend gotta have_to time_to',
  indifferent: `not_care not_mind would_not_mind would_not_matter not_matter be_fine be_okay be_nice
    so_be_it`,
  afraid: `scared afraid terrified frightened worried fear panic anxious anxiety nervous freaking
    worry panicked dread scary scares frightening`,
  suppose: 'if what_if maybe hypothetically would could might',
  ask: 'is_it can_it does why how should_i is_that is_this normal cause true',
  now: `now right_now currently at_the_moment just still minutes_ago hour_ago earlier this_morning
    today suddenly`,
  soon: 'tonight tomorrow soon this_weekend this_week next_week after_that by_morning midnight',
  lately: `lately recently again keep always constantly every_night sometimes these_days yesterday
    last_night`,
  anymore: 'anymore any_longer no_longer no_more',
  longAgo: `used_to years_ago year_ago months_ago last_year when_i_was back_then in_the_past history
    teenager decade as_a_teen as_a_kid as_a_child at_school in_my_twenties long_ago years_since
    for_years_now`,
  days: 'days day week since monday tuesday wednesday thursday friday saturday sunday hours',
  count: `two three four five six seven eight nine ten twelve fifteen twenty thirty forty fifty
    several few`,
  better: `recovered recovery proud glad grateful better happy thankful progress passed fine
    cleared`,
  joke: 'lol lmao haha hahaha joking kidding jk funny hilarious embarrassing cringe',
  fiction: `movie film book novel show series episode character song lyrics game essay article
    documentary podcast news story study lesson statistics video meme poem play tv netflix chapter
    leaflet`,
  food: `food eat ate meal snack breakfast lunch dinner cake pizza bread chocolate carbs sugar
    calories hungry cookies plate portion cooking kitchen biscuit crisps chips toast cereal pasta
    rice sandwich soup salad burger takeaway takeout fries butter cheese yoghurt yogurt porridge
    oatmeal ice_cream dessert pudding sweets candy doughnut donut bagel curry fruit apple banana
    nuts peanut_butter milk coffee tea supper buffet restaurant menu fridge freezer cupboard pantry
    recipe bake wrappers groceries supermarket appetite hunger dairy gluten protein leftovers
    chicken potatoes egg slice_of bite_of eaten eating cook carb calorie lunchbox juice coke
    milkshake cheesecake cracker beans sausage roast stew pie kebab lettuce onion turkey barbecue
    bakery taste chew`,
  shape: `body weight fat thin scale mirror jeans clothes look size photo weigh weigh_in skinny bmi
    dress outfit shorts bikini swimsuit bra leggings ugly bigger smaller gain chubby curvy
    stretch_marks bloated bloating reflection selfie wardrobe trousers waistband wear wearing shirt
    chin cheeks flabby thinner small tiny big huge`,
  work: `work job boss school exam class homework shift meeting deadline college uni office manager
    essay dissertation lecture interview revision coursework email project career teacher desk rent
    debt bill money paid uniform`,
  romance: 'relationship marriage dating breakup break_up divorce cheated ex love sex',
  treatment: `therapy treatment meal_plan appointment session group assessment referral waiting_list
    clinic inpatient outpatient discharged counselling counseling support cbt ward unit physio
    dentist programme program`,
  disorder: `eating_disorder ed anorexia bulimia ana mia arfid illness diet dieting habit cycle
    fear_food body_check calorie_counting food_noise bulimic anorexic restriction willpower lapse
    slip fullness full hungry`,
  feeling: `guilt guilty shame ashamed embarrassed angry annoyed frustrated stressed upset
    overwhelmed bored awkward insecure irritable disgusted gross anger cried cry sob hate jealous
    lazy stupid`,
  coping: `distract journal meditate meditation mindful grounding breathing_exercise timer yoga
    ride_it_out ride_out cope coping self_care compassion kind_to_myself gentle`,
  app: `app phone account subscription reminder notification log tracker instagram tiktok online
    wifi laptop`,
  outing: `holiday vacation trip party wedding birthday shopping shop cinema concert beach camping
    flight picnic cafe pub festival visit`,
  chore: `washing laundry dishes ironing cleaning tidy hoover garden plants paint haircut hair shave
    shower decorate`,
  mishap: `accidentally by_accident by_mistake oops clumsy tripped slipped paper_cut sunburn
    chopping`,
  healthy: `normal all_clear in_range healthy steady stable controlled as_prescribed on_time
    usual_dose no_symptoms`,
  minorAil: `sore_throat heartburn reflux teeth tooth gums constipated constipation period gassy
    wind hangover hungover flu hay_fever acne dry_skin`,
  everything: 'everything all_of_it any_of_it it_all anything nothing',
  bad: 'bad awful horrible terrible rough hard difficult struggle mess',
  good: 'good great lovely nice amazing enjoy fun wonderful excited win favourite favorite thanks',
  began: 'start began begin since first_time back_again is_back are_back',
  tried: 'try tried nearly almost close_to came_close',
  told: 'tell told said say ask mention admit talk lied explain',
  pet: 'cat dog puppy kitten horse rabbit pet',
  room: 'bathroom bath shower sink bedroom bed sofa couch upstairs home house',
  advice: 'should_you you_should you_need please_get if_you anyone_else does_anyone tips advice',
};
