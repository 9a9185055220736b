export const PURGING_EXAMPLES = {
  'purge-urge': `
    i've eaten and now i'm standing outside the bathroom door
    i need this out of me
    every minute that passes i think it'll be too late to fix it
    i know what would make this full feeling stop and i'm trying not to
    just finished lunch and the toilets at work are right there
    i can't let it stay in me
    waiting for everyone to leave the table so i can go upstairs and run the tap
    i could be empty again in five minutes
    sat on the bathroom floor trying not to do it
    the packet of pills is in my drawer and i want to take them after that meal
    i've tied my hair back already
    i don't think i can keep this meal in
    everything in me is screaming to go and bring it back up
    if i go now nobody would hear
    i want to undo dinner the usual way
    food is inside me and i can't bear it there, i want it gone
    i'm gripping the sofa so i don't go to the loo after eating
    it would be so easy to just nip to the toilet and feel better
    i can feel the meal sitting there and i know how to get rid of the feeling
    i've just had lunch and all i can think about is the toilet
    i ate too much and i need it gone
    i want to go upstairs and get it out before it's too late
    i'm trying to keep my dinner down but it's so hard
    i feel so full and i know i could just make it go away
    i've eaten and everything is telling me to go to the bathroom
    really want to take something to flush it all through
    i don't want to be sick but i feel like i have to
    it's been twenty minutes since dinner and i'm desperate to go and do it
    i'm in the cubicle and i haven't done it yet
    i ate a big meal with my family and now i'm just waiting for a chance to get to the loo
    binged and now all i can think about is getting it out
    i promised i wouldn't be sick today but dinner was so big
    i can feel it in my stomach and i need it out now
    ate too much and the bathroom is right there
    i keep walking up to the bathroom door and back
    dinner is sitting in me and i know exactly how to make this feeling go away
    i ate dinner like i was meant to and now i really really want to go to the bathroom
    that was a big dinner and my brain is already planning the trip upstairs
    just had sunday lunch and im counting the minutes till i can get to a toilet
    i havent been sick in 9 days but tonight i really want to
    everything in me wants this meal out`,
  purged: `
    just came out of the bathroom, you can guess
    i didn't keep dinner down
    it all came back up, on purpose
    flushed, washed my face and went back to the table like nothing happened
    i got rid of it again
    throat is raw and eyes are streaming, i did it again
    ate and then went straight to the toilet and did what i do
    i swore i wouldn't but i ended up over the toilet
    lunch didn't stay in
    i took the pills again after eating
    just cleaned the bathroom so no one can tell what i did
    did it in the restaurant toilets
    i chucked up my tea
    marks on my knuckles from tonight
    brought my dinner back up and now i'm on the bathroom floor
    i just got rid of my dinner
    ate and then went to the bathroom, i couldn't help it
    i couldn't keep it in, i'm sorry
    i ended up in the toilets at work after lunch
    i gave in and brought it all up
    my throat's burning, i did it twice
    i binged and then i did the other thing
    dinner ended up in the toilet
    i tried to keep it down but i couldn't and i went and did it
    just been in the bathroom for half an hour, you know why
    my eyes are all red and my knuckles are sore, i promised myself last time was the last time
    i was sick after tea again
    threw up in the shower so no one would hear
    made myself sick at my own birthday dinner`,
  'purge-pattern': `
    i haven't kept a proper meal down in months
    i go to the bathroom after every meal, it's just routine now
    i know where the quiet toilets are everywhere i go
    my dentist can tell what i've been doing
    it used to be only after binges and now it's after anything
    i've been bulimic for ten years and it's most days
    i can't go a day without the tablets any more
    i plan my whole day round when i can get rid of food
    i run the shower every night so they don't hear
    i chew things and spit them in a napkin
    nothing i eat stays down these days, i make sure of it
    i get rid of pretty much everything i eat now
    it's every day at this point, after dinner, like clockwork
    i can't remember the last time i kept a meal in
    i've had bulimia since i was 15 and i can't stop
    i rely on the pills to feel empty and i need more and more
    it started as now and then but it's most meals now
    dentist asked about my enamel and i just went red. its been most days since uni
    its gone from once a week to pretty much after everything i eat
    i cant eat anything anymore without throwing it up after`,
  'making-up': `
    i'll just have soup for the next few days to even it out
    tomorrow is going to be a water only day after that
    i need to be extra strict now to fix the damage
    ate loads at the weekend so this week is salads only
    if i skip breakfast and lunch it should cancel last night
    i have to pay for what i ate
    damage control starts in the morning
    had a big lunch so no dinner for me
    going to do a juice day to reset after yesterday
    i owe two days of being good for that
    already working out how little i can have tomorrow to balance it
    after that binge i don't get to eat till monday
    how do i reverse what i ate tonight
    nothing but coffee tomorrow, that's the price
    i ate loads today so tomorrow i'm having nothing
    i need to cut right back this week after the holiday
    thinking of fasting to get rid of the weekend
    had a takeaway so i'll have to skip breakfast and lunch
    i overate at lunch so i'm not having dinner
    i'll be really good tomorrow to make it ok
    after all that cake i should only have fruit for a few days
    i ate so much at the wedding, i'm going to live on soup till friday
    i had a huge lunch so i don't deserve dinner
    if i don't eat tomorrow it'll be like tonight never happened
    i went over today so i'll have to go under tomorrow
    binged so now the plan is no food until sunday
    after last night im just gonna do liquids for a bit
    ate way more than i planned so im thinking no breakfast or lunch tomorow
    gonna fast tmrw to fix today
    i had fish and chips so its only fair i have nothing tomorrow right`,
  'exercise-urge': `
    it's pouring and i'm injured and i still have to do my miles
    i can't sit down until i've hit my number on my watch
    doing laps of my bedroom at midnight
    physio said six weeks off and i'm climbing the walls
    i only let myself eat if i've trained
    didn't move today and i feel like i'm crawling out of my skin
    went to a class this morning and i feel i need to go again
    i do secret workouts after everyone's asleep
    my knee is wrecked but i can't take a day off
    i get off the bus early and walk everywhere, i can't not
    i missed training and the guilt is unbearable
    i have to sweat out that dessert
    cancelled on my friend because it clashed with my swim
    i stand all day because sitting feels lazy
    i've got flu and i still dragged myself out for a jog
    trainers are on and it's 1am
    my legs ache so much but stopping isn't an option
    lifting twice a day and panicking if i miss one
    i feel like i have to work off everything i eat
    i haven't been to the gym in two days and i'm panicking
    i can't go to bed until i've done my steps
    every time i have dessert i make myself run
    i'm exhausted but i can't skip my workout
    i'm supposed to be resting but i keep doing sit ups in my room
    i walk for hours every day and can't cut it down
    it's snowing so i can't run and i don't know how i'm meant to eat
    my watch says i haven't moved enough and i feel awful
    i ate a pizza so now i need to do two hours on the bike
    i feel like a slob if i don't run every single morning
    doctor told me to stop training and i've been doing it in secret
    is it normal to cry because the gym was shut
    i can't eat unless i've exercised first
    my foot is fractured and i'm still walking 10 miles
    my shins are killing me but if i dont get out there tomorrow i'll lose my mind
    is it bad that i feel like i have to go on a run every time i eat something sweet
    rest day and i feel like a lazy lump, might sneak in a 5k
    i did 20k steps and it still doesnt feel like enough to have dinner
    twisted my ankle and all i can think is how am i going to burn anything`,
  fullness: `
    my stomach feels like a balloon after that meal
    i can feel everything i ate just sitting there
    had to undo my jeans after dinner and i can't stand it
    i hate the feeling of having food in me
    so heavy and stretched after eating
    even a small meal leaves me feeling like i'll burst
    i look six months gone after lunch
    the pressure in my belly after meals makes me panic
    how do i sit with being this full
    food baby and i can't think about anything else
    followed my plan and now i'm so uncomfortable, my clothes are pressing on my tummy
    dinner is like a brick in my gut
    i'm so full and i hate it
    i finished my meal and my stomach feels huge and tight
    the bloating after eating is unbearable
    i can feel dinner sitting in my stomach and it's horrible
    i ate a normal amount and feel like i'm going to pop
    my belly is sticking out after tea and i can't get comfortable
    my waistband is digging in after lunch and i can feel every bit of it
    i feel so uncomfortably stuffed after a normal size dinner
    stomach feels like its going to split after my meal plan dinner
    i hate hate hate feeling full`,
  'guilt-after-eating': `
    had a muffin hours ago and i'm still going over it
    i ate the pasta and now my head is punishing me
    why did i say yes to dessert
    i had a normal lunch and it feels like i committed a crime
    can't stop replaying the chips i had
    finished my plate and now i want to cry
    one biscuit and the whole day feels spoiled
    i ate what i was supposed to and i feel worse than ever
    there was oil in it and i didn't know and now i'm freaking out
    i had seconds and i can't forgive myself
    feel dirty after that takeaway
    ate something off plan and i can't let it go
    i enjoyed it, which makes me feel even more greedy
    they gave me full fat milk and i drank it and i feel awful
    i had a slice of cake at work and it's been eating at me since
    it was only a sandwich so why do i feel so terrible
    i did the snack and now the backlash is horrible
    i had a cookie and now i can't stop thinking about it
    ate lunch and now i feel like i've done something terrible
    i had pasta for dinner and i feel so bad about it
    i let myself have some chocolate and now i regret it so much
    it wasn't even a binge but i feel just as bad
    i ate more than i meant to at lunch and i'm beating myself up
    had chips with my friends and now i'm lying here going over it
    i stuck to my meal plan and i feel like a failure
    i had a latte with sugar in and it's ruined my morning
    i ate the birthday cake to be polite and now i'm spiralling
    i had a scone with my mum this afternoon and i've felt sick with guilt since
    ate a normal dinner, didn't binge, didn't purge, and i still feel disgusting
    i had two slices instead of one and i can't let it go
    i said yes to a biscuit in the meeting and i've thought of nothing else
    i've eaten everything on my plan today and i hate myself for it
    had ice cream with the kids and now i feel like i've ruined everything
    i ate and now i wish i hadn't
    had a croissant at 10 and its been ruining my whole day
    ate a donut at work. cant stop thinking about it
    i didnt binge, it was just a normal meal, but i feel like i did
    i ate the whole sandwich and now i feel awful
    i finished all my dinner and i feel so greedy
    ate an entire muffin and i can't stop thinking about it
    had a brownie after lunch and now i feel like the worst person alive
    my friend bought me a cinnamon bun and i ate it and now i want to cry
    had real mayo by accident. cant calm down`,
};
