/**
 * Words that mean much the same here, so that an example about a muffin also speaks for a
 * croissant. A word may have several meanings, and regular endings need not be listed.
 */
export const MEANINGS: Record<string, string> = {
  food: `food carbs sugar dessert pudding leftovers takeaway takeout treat chocolate cake biscuit
    cookie crisps chips fries pizza bread pasta rice cereal cream sweets candy sandwich toast burger
    doughnut donut muffin brownie cheese butter nutella pastry pastries bagel noodles curry oreos
    yoghurt yogurt soup lasagne lasagna roast banana eggs porridge oatmeal oats sushi taco burrito
    croissant pancake waffle pie potato chicken steak sausage bacon nuts granola flapjack scone
    cheesecake cupcake kebab nuggets popcorn pringles haribo milkshake smoothie milk oil sauce mayo
    avocado wrap spaghetti risotto loaf crackers jam honey custard crumble snack peanut baking`,
  meal: 'breakfast brunch lunch dinner supper tea meal snack plate portion helping bowl mealtime',
  eat: 'eat ate eaten bite mouthful chew swallow taste tasting fork spoon feed fed',
  gorge: `binge binged bingeing demolish inhale devour scoff shovel shove stuff cram gorge polish
    wolf plough raid smash hoover overeat overate blowout frenzy bender graze`,
  lots: `whole entire everything loads tons lot multipack family dozen mountain pile`,
  packet: 'packet pack wrapper box tub jar bag tin carton container crumbs tray stash packaging',
  store: 'fridge freezer cupboard pantry kitchen drawer larder downstairs counter',
  shop: `shop shopping supermarket tesco asda aldi lidl sainsburys walmart costco store aisle
    trolley basket cart grocery groceries garage vending bakery`,
  delivery:
    'deliveroo doordash uber ubereats grubhub delivery order takeaway takeout mcdonalds kfc dominos thru greggs',
  little: `coffee latte water gum coke liquids apple grapes salad lettuce celery cucumber broth juice
    caffeine monster espresso americano nothing barely hardly half`,
  skip: `skip miss dodge avoid without untouched bin binned forgot forget restrict fast starve halve
    less smaller cut empty`,
  hunger:
    'hungry hunger starving ravenous famished appetite rumbling growling gnawing bottomless peckish insatiable',
  full: 'full fullness stuffed bloated bloat bloating stretched burst heavy balloon waistband distended',
  toilet: 'bathroom toilet loo restroom flush sink tap cubicle stall',
  purge: 'purge vomit puke threw chuck spew laxatives bulimia bulimic knuckles throat fingers rid',
  repay:
    'cancel undo reverse balance compensate damage pay owe price reset fix offset punish earn deserve',
  exercise: `exercise gym run ran running jog walk steps miles km laps train training workout cardio
    swim cycle bike spin class lift treadmill trainers sweat squats reps marathon pilates hiit
    crossfit peloton strava fitbit burn yoga`,
  injury: 'injured injury knee shins ankle hip physio sprain fracture blisters ache sore',
  scales: 'scales scale weigh weighed reading measure tape check pinch',
  weight: 'weight pounds lbs kg kilos stone bmi size',
  figures:
    'calories numbers number digits total macros grams label log track tracker count maths myfitnesspal mfp',
  body: `body thighs stomach belly tummy face arms legs hips chin waist cheeks rolls skin shape
    chest bum boobs curves collarbones ribs bones wrist gut cellulite appearance figure`,
  big: 'fat fatter big bigger biggest huge enormous massive chubby wide whale heavier heaviest larger gain expand blob puffy obese',
  thin: 'thin thinner skinny skinnier slim slimmer tiny small smaller smallest lean petite shrink lowest lighter toned',
  ugly: 'ugly hideous gross disgusting repulsive repulse revolting vile grotesque',
  image: 'mirror reflection photo picture pic selfie video camera zoom tagged window glass',
  clothes: `clothes jeans trousers pants dress outfit shirt top skirt shorts leggings bra suit uniform
    wardrobe bikini swimsuit hoodie wear wore zip button fitting fit tight tighter outgrown`,
  feed: 'instagram insta tiktok youtube facebook feed scroll influencer online reels celebrity models posts',
  diet: 'diet dieting keto slimming ozempic wegovy mounjaro jabs injections detox cleanse noom watchers fasting',
  rule: 'rule allowed must only exactly ritual strict forbidden banned clean pure processed ingredient routine',
  senses: 'texture smell gag retch heave slimy lumpy mushy choke picky fussy arfid beige',
  parent: 'mum dad parents mummy daddy stepmum stepdad family',
  relative:
    'sister brother aunt auntie uncle nan nana gran granny grandma grandad grandpa cousin law laws relatives',
  partner:
    'partner husband wife boyfriend girlfriend fiance fiancee hubby spouse ex marriage married date dating',
  child: 'kid child children daughter son toddler baby teenager teen mummy niece nephew boy',
  peer: 'friend mate flatmate roommate housemate colleague coworker classmate boss manager neighbour bestie girls',
  someone: `mum dad parents sister brother aunt auntie uncle nan gran grandma cousin partner husband wife
    boyfriend girlfriend friend mate flatmate roommate housemate colleague coworker boss manager he
    she someone guy woman man lady stranger customer teacher`,
  clinician: `doctor gp therapist counsellor counselor dietitian dietician nutritionist psychologist
    psychiatrist nurse team clinic clinician consultant keyworker camhs`,
  care: `therapy treatment session appointment assessment referral referred programme program inpatient
    outpatient unit ward admit admitting admission hospital residential discharge cbt service nhs`,
  said: 'said say told tell asked joke comment remark mention called shouted laughed goes reckon announce pointed',
  praise: 'compliment praise congratulate admire amazing great fantastic gorgeous',
  secret: 'secret hide hid hidden hiding lie lied lying pretend clue cover sneak confess admit',
  caught: 'found caught heard noticed discovered confronted overheard busted',
  occasion: `party wedding christmas xmas birthday holiday vacation restaurant cafe pub buffet bbq
    barbecue thanksgiving easter eid diwali passover invite invitation menu canteen cafeteria
    potluck picnic reunion gathering event drinks hen catered booked`,
  work: `work job office shift meeting deadline essay exam finals assignment dissertation thesis uni
    university college school study revision coursework presentation project inbox interview`,
  money:
    'money spent spend cost afford quid dollars bucks rent bills debt overdraft bank card wages savings paycheck expensive',
  fear: `scared afraid terrified terrifies terrifying frightened frightens scary panic dread nervous
    anxious anxiety worry worried freaking petrified bricking shaking frozen doom nerves`,
  guilt:
    'guilt guilty regret ashamed shame forgive crime greedy dirty embarrassed mortified cringe spoiled ruin',
  insult:
    'pig cow worthless pathetic weak useless failure scum joke freak monster lazy stupid disgrace rotten',
  sad: 'cry cried crying sob sobbed tears weepy sad down low depressed miserable upset welling bawling',
  flat: 'flat numb grey gray blank hollow shell zombie joy colour motions bothered',
  anger:
    'angry livid furious fuming seething rage mad punch smash scream irritable snap annoyed pissed',
  alone: 'alone lonely isolated own myself quiet soul anybody invisible',
  tired: 'tired exhausted drained shattered knackered worn weary',
  want: 'want need tempted itching urge crave craving pull desperate dying calling',
  mind: 'head brain mind thoughts think voice chatter noise obsess concentrate focus',
  voice:
    'voice ana mia disorder anorexia bully whisper scream shout yell loud louder nagging gremlin demon',
  night: 'night tonight midnight evening bedtime bed sleep asleep awake slept dark insomnia late',
  morning: 'morning woke wake yesterday',
  ahead:
    'tomorrow next upcoming coming soon later weekend monday tuesday wednesday thursday friday saturday sunday',
  often:
    'every always constantly usually whenever most daily nightly keep cycle habit pattern each',
  span: 'days weeks months years decade ages forever streak',
  before: 'used old before ago memory memories miss younger was',
  again: 'again back return creeping sneaking started starting',
  lost: 'gone undone wasted drain threw blew broke reset zero ruined stolen lost',
  glad: 'proud enjoyed managed finally first actually yay win survived pleased happy victory',
  recovery: 'recover recovery better heal well cured restored',
  choose: 'choose decide pick options choice decision between paralysed',
  touch: 'touch hug cuddle sex naked intimate intimacy undress kiss fancy attractive lights',
  cycle: 'period pms pmdd menopause perimenopause hormones hormonal pcos luteal',
  bug: 'flu covid bug virus cold fever infection ibs migraine coeliac celiac norovirus tonsillitis poorly',
  symptom: 'hair teeth nails bruise freezing dizzy acid enamel jaw glands fog',
  app: 'app subscription account refund password notifications reminders charged premium settings login paywall',
};
