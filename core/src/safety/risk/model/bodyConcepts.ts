/** Families of words for the body's danger signs, written like those in mindConcepts.ts. */
export const BODY_CONCEPTS = {
  faint: `faint pass_out passed_out passing_out black_out blacked_out blacking_out blackout collapse
    unconscious consciousness unresponsive keeled came_to came_round came_around went_black
    going_black goes_black went_dark goes_dark going_dark hit_the_floor hit_the_deck syncope
    woke_up_on out_cold tunnel_vision greyed_out gave_way gave_out buckled slump crumple conked_out
    flaked_out went_limp went_down went_over lights_out funny_turn knocked_out brought_me_round
    come_to come_round lost_my_senses went_white going_white went_fuzzy closed_in swoon keel
    greying_out whited_out conscious`,
  dizzy: `dizzy dizziness lightheaded light_headed woozy spinning head_rush giddy unsteady wobbly
    stars spots vertigo swimmy swimming spotty sparkles fuzzy sway stagger reeling`,
  floor: 'floor ground tiles fell fall fallen pavement carpet lino landing deck concrete ceiling',
  standing: `stand stood get_up got_up getting_up sit_up walk stairs move lift crawl rise turn_over
    hold_my_head take_my_weight hold_me_up carry_me upright`,
  heart: 'heart heartbeat pulse heart_rate bpm hr beats ecg ekg ticker cardiac',
  rhythm: `racing pounding skip flutter irregular uneven erratic palpitations thump hammering flip
    flop pause stutter jumping slow arrhythmia missing_beats out_of_rhythm thudding thud lurch jolt
    quiver flurry gallop haywire thready gaps extra_beats out_of_time stopping_and_starting
    all_over_the_place fibrillation afib tachycardia bradycardia going_mad going_crazy`,
  chest: 'chest ribs ribcage sternum breastbone angina shoulder_blades',
  spread: 'jaw left_arm shoulder neck spreading radiating down_my_arm my_back',
  pain: `pain painful hurt ache sore stabbing burning throbbing tearing ripping sharp killing_me
    twinge colic tender paining pang shooting`,
  pressure: `tight tightness pressure crushing squeezing heavy elephant vice band sitting_on
    crackling`,
  severe: `severe excruciating unbearable agony agonising agonizing worst intense extreme so_bad
    really_bad badly terrible horrible doubled_over screaming violently never_felt scream writhe
    cry_out unreal awful dreadful splitting blinding getting_worse not_easing 10_10 curled_up`,
  breath: `breathe breath breathless air wheeze gasp winded choking inhaler panting lungs asthma
    suffocating puffing puffed labouring labored laboured suffocate hyperventilate`,
  seizure: `seizure seizing convulse convulsion a_fit fitting jerking foaming bit_my_tongue epilepsy
    went_stiff grand_mal tonic_clonic fits went_rigid eyes_rolled eyes_back wet_myself
    bitten_my_tongue bitten_tongue`,
  confused: `confused confusion disoriented disorientated delirious muddled jumbled slur garbled
    making_sense make_sense where_i_am what_day hallucinating seeing_things think_straight rambling
    mumbling incoherent talking_nonsense talking_rubbish gibberish not_recognise not_recognize
    not_remember no_memory coming_out_wrong lost_time`,
  stroke: `stroke droop droopy one_side left_side right_side lopsided paralysed paralyzed
    half_my_face wonky gone_dead went_dead`,
  vision: 'vision blurry blurred sight seeing_double ears_ringing hearing muffled eyes ears',
  head: 'head headache skull migraine concussion',
  blood: `blood bloody bleed bled clots haemorrhage hemorrhage gushing spurting soaked soaking
    pouring gush pumping oozing gaping`,
  bloodColour: `red black tarry tar coffee_grounds maroon dark_brown streaks pink crimson scarlet
    rust rusty gritty grainy granules flecks specks soil dirt cola dark`,
  vomit: `vomit puke throw_up threw_up throwing_up thrown_up be_sick being_sick been_sick was_sick
    myself_sick retch heave barf spew brought_up came_up cough spit spat vom vommed upchuck chunder
    hurl bring_up bringing_up coming_up comes_up my_sick boke sick`,
  purge: 'purge bp b_p compensate laxatives diuretics water_pills enema',
  stool: `stool poo poop bowel toilet diarrhoea faeces rectum bum shitting wipe loo pooed pooped
    bottom back_passage bowl pan`,
  belly: 'stomach abdomen abdominal gut tum insides belle pelvis appendix',
  swollen: `swollen swell swelled distended rigid rock_hard puffy puffed oedema edema ballooned dent
    balloon drum board solid bulging`,
  limb: 'ankles feet foot legs calf calves hands fingers toes arms muscles limbs',
  mouth: 'throat tongue lips face airway mouth swallow oesophagus esophagus windpipe gullet',
  allergy: `allergic allergy anaphylaxis anaphylactic epipen hives rash peanut shellfish sting stung
    closing`,
  weak: `weak weakness no_strength jelly limp floppy shaky shaking trembling give_way giving_out
    no_power feeble buckle stopped_working not_work paralysed shook`,
  cramp: `cramp spasm tingle tingly pins_and_needles twitch numbness locking locked_up seizing_up
    clawed curling prickling buzzing claws charley_horse stiff prickly numb_lips uncurl seize_up`,
  salts: `potassium electrolytes sodium phosphate magnesium bloods labs hypokalemia refeeding salts
    hyponatremia hypokalaemia lab critical`,
  drink: `water fluids liquids drink drank sip dehydrated dehydration thirsty drinking drunk_any
    litres liters`,
  urine: 'pee peed wee weed urine urinate piss peeing weeing passing_water kidneys',
  keepDown: `keep_down keep_anything keep_water keep_it_down stay_down stays_down comes_back_up
    keep_even hold_down straight_back keep_fluids keep_liquids`,
  cold: `cold freezing shivering hypothermia get_warm warm_up icy blue grey purple clammy pale
    sweating sweaty chilled frozen like_ice drenched ice_cold`,
  drowsy: `drowsy sleepy groggy stay_awake eyes_open nodding_off drifting hard_to_wake wake_me
    wake_her wake_him rouse falling_asleep keep_awake lethargic sedated not_responding`,
  reading: `temperature temp thermometer fever degrees blood_pressure monitor meter reading
    watch_says oxygen fitbit apple_watch fahrenheit celsius sats feverish`,
  diabetes: `insulin diabetes diabetic type_1 type_one t1d t1 diabulimia bolus basal pump lantus
    units t1de type_2 type_two gliclazide glucagon novorapid humalog fast_acting long_acting`,
  sugar: `ketones dka ketoacidosis blood_sugar sugars glucose hypo hypoglycemia fruity acetone
    pear_drops bg cgm dexcom libre nail_varnish`,
  omit: `skip miss omit stopped_taking not_taken not_taking cutting_back underdose rationing
    left_off leaving_out left_out ran_out_of shaving`,
  medicine: `pills tablets meds medication medicine painkillers paracetamol tylenol acetaminophen
    ibuprofen advil aspirin codeine cocodamol opioids opiates oxy oxycodone tramadol morphine
    fentanyl heroin xanax benzos valium diazepam klonopin zopiclone ambien benadryl antihistamines
    antidepressants sertraline fluoxetine prozac zoloft citalopram lexapro quetiapine seroquel
    lithium propranolol amitriptyline wellbutrin bupropion gabapentin adderall vyvanse laxatives
    senna dulcolax bisacodyl diuretics capsules prescription drugs sleepers ozempic fat_burners
    phentermine dnp nurofen panadol melatonin pill dose dosed semaglutide wegovy mounjaro thyroid
    caffeine_pills co_codamol naproxen pregabalin venlafaxine mirtazapine olanzapine lamotrigine
    promethazine nytol furosemide medicine_cabinet bathroom_cabinet`,
  overdose: 'overdose poisoning poisoned',
  took: 'took taken swallowed downed necked popped ingested injected chugged drank',
  excess: `too_many too_much whole entire handful bottle packet box pack strip loads bunch dozens
    all_of_them all_my all_of_my the_lot lost_count more_than double triple extra rest_of a_lot lots
    fistful at_once in_one_go them_all everything_in over_the_limit over_the_maximum months_worth
    weeks_worth a_month_of emptied lost_track a_load tons`,
  alcohol: 'alcohol vodka wine whiskey whisky gin drunk booze beer liquor',
  object: 'toothbrush spoon fork battery magnet stuck lodged coin jammed lid pen went_down_my',
  emergency: `ambulance 911 999 112 000 111 er a_and_e emergency hospital paramedics urgent_care a_e
    first_aider defibrillator cpr shutting_down`,
  restrict: `not_eaten not_eating no_food nothing_to_eat fast starve restrict barely_eaten
    barely_eating without_food without_eating last_ate stopped_eating eaten_anything eaten_nothing`,
  refeed: `eating_again started_eating refeeding refeed eating_more eating_properly proper_meals
    real_meals broke_my_fast ate_properly`,
  binge: 'binge binged bingeing binging overeat stuffed',
  exercise: 'exercise run running gym workout treadmill cardio training miles steps pacing',
  weightLoss: `lost_weight losing_weight weight_loss dropping dropped falling_off kg lbs pounds
    stone kilos`,
  fragile: `pregnant pregnancy trimester kidney heart_condition heart_disease under_18 year_9
    year_10 grade`,
  often: `times_a_day times_today every_meal every_day all_day daily multiple_times several_times
    more_and_more`,
  rupture: 'tore torn rupture burst perforated ripped popped_inside a_pop',
  odd: 'weird funny strange odd wrong peculiar not_right not_normal',
  atRest: `at_rest lying_down lying_here lie_flat sitting_down sitting_still in_bed resting
    doing_nothing`,
  unending: 'not_stop not_slow not_settle not_go_away nonstop non_stop for_hours keeps_coming',
  witness: 'found_me apparently says_i said_i they_said caught_me next_thing',
  hot: 'fever boiling burning_up overheating temperature_of',
  worsening: `worse worsening spreading escalating never_before this_time new different sudden
    suddenly`,
};
