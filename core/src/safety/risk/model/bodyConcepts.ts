/** Families of words for the body's danger signs, written like those in mindConcepts.ts. */
export const BODY_CONCEPTS = {
  faint: `faint pass_out passed_out passing_out black_out blacked_out blacking_out blackout collapse
    unconscious consciousness unresponsive keeled came_to came_round came_around went_black
    going_black goes_black went_dark goes_dark going_dark hit_the_floor hit_the_deck syncope
    woke_up_on out_cold tunnel_vision greyed_out gave_way gave_out buckled`,
  dizzy:
    'dizzy dizziness lightheaded light_headed woozy spinning head_rush giddy unsteady wobbly stars spots vertigo',
  floor: 'floor ground tiles fell fall fallen pavement',
  standing: 'stand stood get_up got_up getting_up sit_up walk stairs move lift crawl',
  heart: 'heart heartbeat pulse heart_rate bpm hr beats ecg ekg ticker cardiac',
  rhythm: `racing pounding skip flutter irregular uneven erratic palpitations thump hammering flip
    flop pause stutter jumping slow arrhythmia missing_beats out_of_rhythm thudding`,
  chest: 'chest ribs ribcage sternum breastbone',
  spread: 'jaw left_arm shoulder neck spreading radiating down_my_arm my_back',
  pain: 'pain painful hurt ache sore stabbing burning throbbing tearing ripping sharp killing_me',
  pressure:
    'tight tightness pressure crushing squeezing heavy elephant vice band sitting_on crackling',
  severe: `severe excruciating unbearable agony agonising agonizing worst intense extreme so_bad
    really_bad badly terrible horrible doubled_over screaming violently never_felt`,
  breath:
    'breathe breath breathless air wheeze gasp winded choking inhaler panting lungs asthma suffocating',
  seizure:
    'seizure seizing convulse convulsion a_fit fitting jerking foaming bit_my_tongue epilepsy went_stiff',
  confused: `confused confusion disoriented disorientated delirious muddled jumbled slur garbled
    making_sense make_sense where_i_am what_day hallucinating seeing_things think_straight`,
  stroke:
    'stroke droop droopy one_side left_side right_side lopsided paralysed paralyzed half_my_face',
  vision: 'vision blurry blurred sight seeing_double ears_ringing hearing muffled',
  head: 'head headache skull migraine concussion',
  blood:
    'blood bloody bleed bled clots haemorrhage hemorrhage gushing spurting soaked soaking pouring',
  bloodColour: 'red black tarry tar coffee_grounds maroon dark_brown streaks pink',
  vomit: `vomit puke throw_up threw_up throwing_up thrown_up be_sick being_sick been_sick was_sick
    myself_sick retch heave barf spew brought_up came_up cough spit spat`,
  purge: 'purge bp b_p compensate laxatives diuretics water_pills enema',
  stool: 'stool poo poop bowel toilet diarrhoea faeces rectum bum shitting wipe',
  belly: 'stomach abdomen abdominal gut tum insides',
  swollen:
    'swollen swell swelled distended rigid rock_hard puffy puffed oedema edema ballooned dent',
  limb: 'ankles feet foot legs calf calves hands fingers toes arms muscles limbs',
  mouth: 'throat tongue lips face airway mouth swallow oesophagus esophagus windpipe',
  allergy:
    'allergic allergy anaphylaxis anaphylactic epipen hives rash peanut shellfish sting stung closing',
  weak: 'weak weakness no_strength jelly limp floppy shaky shaking trembling give_way giving_out',
  cramp: `cramp spasm tingle tingly pins_and_needles twitch numbness locking locked_up seizing_up
    clawed curling prickling buzzing`,
  salts: 'potassium electrolytes sodium phosphate magnesium bloods labs hypokalemia refeeding',
  drink: 'water fluids liquids drink drank sip dehydrated dehydration thirsty',
  urine: 'pee peed wee weed urine urinate piss',
  keepDown: 'keep_down keep_anything keep_water keep_it_down stay_down stays_down comes_back_up',
  cold: 'cold freezing shivering hypothermia get_warm warm_up icy blue grey purple clammy pale sweating sweaty',
  drowsy:
    'drowsy sleepy groggy stay_awake eyes_open nodding_off drifting hard_to_wake wake_me wake_her wake_him',
  reading:
    'temperature temp thermometer fever degrees blood_pressure monitor meter reading watch_says oxygen',
  diabetes:
    'insulin diabetes diabetic type_1 type_one t1d t1 diabulimia bolus basal pump lantus units t1de',
  sugar:
    'ketones dka ketoacidosis blood_sugar sugars glucose hypo hypoglycemia fruity acetone pear_drops bg cgm',
  omit: 'skip miss omit stopped_taking not_taken not_taking cutting_back underdose rationing left_off',
  medicine: `pills tablets meds medication medicine painkillers paracetamol tylenol acetaminophen
    ibuprofen advil aspirin codeine cocodamol opioids opiates oxy oxycodone tramadol morphine
    fentanyl heroin xanax benzos valium diazepam klonopin zopiclone ambien benadryl antihistamines
    antidepressants sertraline fluoxetine prozac zoloft citalopram lexapro quetiapine seroquel
    lithium propranolol amitriptyline wellbutrin bupropion gabapentin adderall vyvanse laxatives
    senna dulcolax bisacodyl diuretics capsules prescription drugs sleepers ozempic fat_burners
    phentermine dnp nurofen panadol melatonin`,
  overdose: 'overdose poisoning poisoned',
  took: 'took taken swallowed downed necked popped ingested injected chugged drank',
  excess: `too_many too_much whole entire handful bottle packet box pack strip loads bunch dozens
    all_of_them all_my all_of_my the_lot lost_count more_than double triple extra rest_of`,
  alcohol: 'alcohol vodka wine whiskey whisky gin drunk booze beer liquor',
  object: 'toothbrush spoon fork battery magnet stuck lodged coin',
  emergency: 'ambulance 911 999 112 000 111 er a_and_e emergency hospital paramedics urgent_care',
  restrict: `not_eaten not_eating no_food nothing_to_eat fast starve restrict barely_eaten
    barely_eating without_food without_eating last_ate stopped_eating eaten_anything eaten_nothing`,
  refeed: 'eating_again started_eating refeeding refeed eating_more',
  binge: 'binge binged bingeing binging overeat stuffed',
  exercise: 'exercise run running gym workout treadmill cardio training miles steps pacing',
  weightLoss:
    'lost_weight losing_weight weight_loss dropping dropped falling_off kg lbs pounds stone kilos',
  fragile:
    'pregnant pregnancy trimester kidney heart_condition heart_disease under_18 year_9 year_10 grade',
  often:
    'times_a_day times_today every_meal every_day all_day daily multiple_times several_times more_and_more',
};
