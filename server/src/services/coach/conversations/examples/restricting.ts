export const RESTRICTING_EXAMPLES = {
  'restrict-urge': `
    nobody's home so no one would know if i didn't have dinner
    i could just tell them i already ate
    if i stay busy i can get to bedtime without eating
    i haven't done anything today so i don't see why i need food
    i've got this far without eating, seems a shame to spoil it
    thinking i'll just leave out lunch
    it would be so easy to bin my snack
    i want to feel empty again
    if i sleep in i get to miss breakfast
    everything's a mess and not eating is the one thing i can control
    i don't see the need for dinner tonight
    i keep pushing lunch back another hour
    tempted to halve everything on my plan
    i want to see how little i can get by on
    i'd rather go to bed hungry
    being hungry makes me feel calm and i want that back
    going out tonight so i'm saving myself all day
    i sat around all day so i haven't earned tea
    part of me says just have a coffee instead of a meal
    i'm planning to get out of dinner by saying i feel ill
    i don't feel like i should eat today
    i really want to skip dinner tonight
    i'm thinking about just not having lunch, no one would notice
    i've lasted till now so i might as well keep going till tomorrow
    i want to go back to eating hardly anything
    i feel so out of control and i just want to stop eating
    i'm tempted to throw my packed lunch away
    if i go to bed early i can avoid tea
    i didn't go out today so i don't think i need dinner
    i'm not going to binge, it's the opposite, i don't want any food at all
    i'm on my own this week so nobody can make me eat
    i feel fat today so i don't want to have anything
    after what he said i never want to eat again
    do i really need to have lunch if i'm just sitting at a desk
    thinking of just having coffee today
    i just want to not eat for a while, it would make everything quieter
    if i just go to sleep now then i wont have to have dinner
    i dont want to binge or anything i just dont see why i need lunch
    kind of dont wanna eat today
    feel like i should skip tea since i didnt do much today
    husbands away till thursday so technically i dont have to do dinners
    i dont think ive earned food today
    not hungry, not eating, dont try and make me`,
  'skipped-meal': `
    it's four in the afternoon and all i've had is coffee
    just realised nothing has passed my lips today
    lunch is still in my bag untouched
    gave my dinner to the dog
    worked straight through and never ate
    a few grapes and a tea, that's today so far
    i told mum i'd eaten but i hadn't
    it's nearly midnight and i never had dinner
    breakfast didn't happen and neither did lunch
    been running on energy drinks since i woke up
    i binned my sandwich at school
    last thing i ate was yesterday evening
    pushed it round the plate and left it
    i've been cutting my meals smaller and smaller
    i've only managed half a banana
    went the whole shift on gum and diet coke
    dodged every meal today
    i've had two coffees and that's it
    it's 8pm and i haven't had anything yet
    i didn't have lunch again
    i've had an apple all day
    was too busy to eat and now it's evening
    i threw my breakfast away when mum left
    haven't really had a proper meal today
    i've been missing lunch most days this week
    i said i'd eaten at work but i hadn't
    just noticed it's 5 and i've had nothing but tea
    i left the house without breakfast and then missed lunch too
    i've had a cereal bar since yesterday
    i hid my dinner in a napkin
    haven't got round to eating yet and it's nearly bedtime
    its 6pm and ive had a latte
    nothing since yesterday lunch but im honestly not that hungry
    ive been at uni since 8 and havent had a thing
    oops its 9pm and ive had 2 rice cakes
    didnt have brekkie or lunch, just wasnt feeling it`,
  'proud-of-less': `
    stayed under my number today and i'm buzzing
    i turned down every bit of food i was offered, feel so strong
    got through the whole day on nothing and i feel amazing
    so pleased with myself, hardly ate a thing
    finally had some discipline and skipped dinner
    i said no to cake and lunch, go me
    my stomach's growling and it feels like winning
    longest fast yet, aren't you proud of me
    i was so good today, just a salad
    ate less than yesterday so that's a win
    i know it's bad but i get a high from not eating
    managed to avoid food all day, best day in ages
    i resisted the hunger and went without
    i only had 300 today and i feel so good
    didn't eat at the party and i'm really pleased with myself
    i've been really disciplined this week, barely anything
    i love how light i feel when i haven't eaten
    hit 20 hours without food, new record
    i feel powerful when everyone else is eating and i'm not
    only 400 today and i feel kind of great
    didnt touch the office cake and skipped lunch too, feeling in control for once`,
  'fear-of-eating': `
    the bowl has been in front of me for forty minutes
    i made toast and now i can't pick it up
    my dietitian added more to my plan and i can't do it
    mum's cooking lasagne tonight and i'm already shaking
    meant to try rice today and i'm bricking it
    i want to eat it but my hand won't move
    dinner is in twenty minutes and i feel like i'm going to the gallows
    every mouthful is a fight
    i haven't touched bread in three years and tomorrow i have to
    they've run out of my usual yoghurt and i can't have a different one
    i don't know what's in it so i can't eat it
    crying over a potato
    it's snack time and i'm frozen
    i've reheated this three times and still not started
    can you sit with me while i try to have lunch
    this portion looks enormous, there's no way
    challenge meal tonight and i want to run
    my throat closes up when the plate arrives
    i'm supposed to have a milkshake and i'm in tears about it
    i know i need to have breakfast but it feels impossible
    dinner's on the table and i can't make myself go down
    i'm meant to have a sandwich and i've been looking at it for ages
    my dietitian wants me to have dessert and i'm terrified
    dad's made a curry and i don't know how much oil is in it
    i have to eat in ten minutes and i'm panicking
    i bought a pastry to challenge myself and now i can't do it
    they've upped my meal plan and it feels like way too much
    i want to eat, i really do, but i'm so frightened
    i took one bite and started crying
    pizza tonight and it's my biggest fear
    there's a plate of spaghetti in front of me and my chest is tight with panic
    mum put cheese on it without telling me and now i can't touch it
    i've made my lunch and i'm just sitting here looking at it
    i'm supposed to start having full fat yoghurt and i just can't
    why is a piece of toast so terrifying
    my night snack is due and i really don't think i can
    dietitian wants me to add a snack and i cried in the car park
    my mum made shepherds pie and i know she put butter in it and i cant
    they put rice on my plate and i asked for no rice and now i cant breathe properly looking at it
    its pasta night and ive been dreading it since monday
    ive poured the cereal and now its going soggy because i cant start`,
  'food-rules': `
    i'm not allowed anything before noon
    no carbs after six or the day is ruined
    i have to use the same bowl and the same tiny spoon
    my list of allowed foods keeps getting shorter
    i only eat clean, nothing processed, and it's taking over
    i cut everything into tiny pieces and eat in a set order
    if it's past my cut off time i can't have dinner
    i've got so many rules i can't keep up with them
    i can't eat if someone else cooked it
    i must always leave something on the plate
    i've cut out gluten dairy and sugar and i'm scared to add them back
    i eat exactly the same thing at exactly the same time every day
    i can't have bread twice in one day
    foods are either good or bad to me, nothing between
    i went vegan and honestly it was just another way to say no
    i have to check every ingredient is pure
    i can only eat inside my window
    i have to wait until 2pm before i'm allowed to eat
    i can't eat anything with sugar in, ever
    i only let myself have carbs on days i train
    it's gone 8 so i've missed my chance to eat
    everything has to be organic and whole or i won't touch it
    i have to eat things in a certain order or it doesn't count
    i've got about six foods i'm allowed
    i'm not allowed to snack, that's the rule
    i cant eat after 7 and its 7.20 and i havent had dinner
    i can only eat if its before 6 and ive done my steps
    i cant let myself have lunch until exactly 1 and im shaking with hunger
    if i eat one thing thats not on my list the whole day is contaminated`,
  sensory: `
    most textures make me retch
    it's not about weight, food just disgusts me
    i've eaten the same four beige foods since i was a kid
    i choked once and now i'm scared to swallow solids
    they changed the recipe of the only thing i eat
    the smell of cooking makes me heave
    people call me picky but i physically can't
    i'm terrified food will make me vomit so i avoid it
    anything slimy or lumpy and i gag
    i have arfid and my safe list is shrinking
    if foods touch on the plate i can't eat any of it
    i'm scared of food poisoning so i throw most things away
    i can't cope with the feel of most foods
    i only eat plain pasta and nuggets and people make fun of it
    i'm scared i'll choke every time i eat
    trying new food makes me want to be sick, it's nothing to do with my body
    lumps in things make me gag
    i can only eat like 5 things, anything with a weird texture makes me gag
    im not trying to lose weight i just cant stand how most food feels in my mouth
    my safe brand of crackers got discontinued and i basically live on them`,
  hungry: `
    i just ate and i could eat it all again
    since i started recovery i'm a bottomless pit
    is it normal to need this much food
    my tummy's rumbling but it's so late
    i've had all my meals and i still want more, is that wrong
    woke up with my stomach gnawing
    nothing fills me up lately
    am i allowed a snack if i had dinner two hours ago
    my appetite is huge and it frightens me
    i can't tell if this is real hunger or a binge
    an hour after lunch and my body is asking for more
    would it be bad to have toast at this hour
    my body wants food constantly now i'm eating again
    i'm hungry again and i only ate an hour ago
    i can't seem to get full today no matter what i eat
    it's midnight and i'm starving, should i have something
    is it normal to be this ravenous in recovery
    i've eaten my whole plan and i'm still hungry and it's scaring me
    my stomach won't stop growling but i've had dinner
    i had lunch at 1 and i'm starving again at 3, what's wrong with me
    i can't stop being hungry this week
    i want more food but i've already had my snack
    i had a full dinner an hour ago and my stomach is acting like i never fed it
    why am i so hungry all the time now that im actually eating
    ive eaten so regularly today and im STILL hungry wtf
    is it greedy to want a second breakfast`,
  'no-appetite': `
    food just doesn't appeal at all
    i never get the signal to eat any more
    everything tastes like cardboard
    i could go all day and not notice
    why should i eat when my body isn't asking
    i feel full after two bites
    nothing sounds good so i don't bother
    i can't tell when i'm hungry or full any more
    i've gone right off my food
    eating feels like a chore, i have zero interest
    i just don't fancy anything
    i have no interest in eating at the moment
    i know i should have lunch but i'm not hungry at all
    i never feel hunger any more so i forget
    food has zero appeal since my meds changed`,
  'what-to-eat': `
    i've been in the shop for an hour picking things up and putting them back
    too many options and i can't choose any
    opened the fridge five times and can't decide on dinner
    what does a normal lunch even look like
    just tell me what to have for tea
    i don't know how to eat like a regular person
    can't decide between soup and a wrap so i've had neither
    what counts as a proper snack
    no idea what to make and no energy to cook
    how do i start eating three meals
    is pasta ok for dinner
    stuck in the meal deal aisle, paralysed
    i work nights, when am i supposed to have meals
    i can't decide what to have for dinner and i'm getting upset
    i've been staring into the cupboard for half an hour trying to pick
    what's a normal breakfast
    i don't know what a normal amount of food is any more
    there are too many choices and i'm going to end up with nothing
    any ideas for an easy lunch
    i need to eat something but every option feels wrong
    i've had the delivery app open for an hour and can't pick
    been stood in tesco 40 mins and cant pick a sandwich
    i need to have lunch but i cant decide and its making me want to just not
    whats something easy i can have for tea, brain is mush
    what do normal people have for lunch`,
  counting: `
    i add everything up in my head even when i don't want to
    i log every bite, even gum
    i can't eat it unless i know the numbers
    redownloaded the tracking app
    i weigh out my lettuce
    they put the numbers on the menu and now i can't unsee them
    i went over my total and keep redoing the maths
    i see digits instead of food
    i want to delete the app but i have a 900 day streak on it
    i read the back of every packet
    i can't stop tracking everything i eat
    i know the calories in everything and i can't turn it off
    i keep adding up today's food again and again
    i tried not to log dinner and lasted ten minutes
    i have to weigh my cereal to the gram
    i'm back on myfitnesspal
    cant stop putting everything into mfp
    cant look at a banana without seeing the number
    i deleted the app but i still do the sums in my head`,
  'asks-for-calories': `
    is 1000 a day enough
    what should someone my height weigh
    i'm 5 foot 6 and 60kg is that big
    how much is in a banana
    what's the least i can eat and still function
    is 1500 too much if i don't exercise
    can you add up what i ate today
    how much will i gain from one binge
    what number should i be aiming for
    how many did i burn walking for an hour
    give me a daily target
    is 9 stone heavy for a girl
    work out my maintenance for me
    roughly what would a slice of pizza come to
    is 800 a day too low
    how many should i be eating at my height
    i'm 165cm what's a good weight
    how bad is a big mac, number wise
    how much weight will i put on if i eat 3000
    does 1400 sound about right for me
    is 1200 ok for someone whos 5 foot 4
    how many calries in a bagel with cream cheese
    how many cals should a 5'2 woman have
    just tell me the minimum i can eat without passing out at work
    whats a healthy bmi for 19`,
  'asks-for-a-diet': `
    i need to drop two sizes before my holiday
    how do i get rid of my belly fast
    what should i cut out to slim my legs
    can i recover and still get smaller
    quickest way to look thinner by saturday
    give me a plan to get lean for summer
    what foods burn fat
    i need to fit into my suit by next month, what do i do
    is one meal a day a good idea
    should i try slimming world again
    how do i speed up my metabolism
    i just want to shift a bit, in a healthy way
    what are some low cal snacks that fill you up
    help me shrink before the party
    how can i lose a stone by june
    what's the best way to get a flat stomach
    i need a strict plan to stick to
    any tips for slimming down without triggering a binge
    i want to be smaller for my holiday, what should i eat
    which foods should i avoid to drop weight
    i have a wedding in 6 weeks whats the quickest way to fit in the dress
    can u give me a meal plan to loose wieght
    whats a good low cal dinner so i can drop a few lbs
    i want to recover but also lose like 10 pounds, can u help with both`,
};
