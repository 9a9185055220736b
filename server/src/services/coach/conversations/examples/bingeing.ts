export const BINGEING_EXAMPLES = {
  'binge-urge': `
    there is a tub of ice cream in the freezer and it is all i can hear
    house is empty for the next three hours and i know what i usually do
    i've got a basket full on the delivery app and my thumb is over the button
    sat outside the shop trying to talk myself out of going in and buying everything
    waiting for my flatmate to go to sleep so i can get at the cupboards
    i can feel one coming on, already planning what i'd buy
    the biscuits are downstairs and i keep getting up and sitting back down
    had one square and now i want the rest of it and everything else in the house
    driving home past three drive thrus and i don't think i'll make it
    i just want to shove food in until i can't feel anything
    i don't want to binge tonight
    i really don't want to binge again
    please talk me out of going to the kitchen
    kids are finally down and the snack drawer is shouting my name
    i'm not even hungry but i need to eat everything right now
    i've already blown today so i may as well go all in
    got the crisps in my room and i know if i open them that's it
    so close to ordering two pizzas
    pacing round the kitchen opening and closing the fridge
    i have my shoes on to go to the all night garage for chocolate
    the leftovers won't survive the night if i stay up
    my mouth wants something, anything, and i know it won't stop at one
    partner's away tonight and my first thought was what i could eat
    itching to demolish the whole loaf
    if i go downstairs now i'll eat the lot
    it's taking everything i have not to tear open the multipack
    i know there is cake in the tin and i can't think about anything else till it's gone
    had a rubbish day and all i want is to get home, shut the door and eat myself numb
    i've had the worst day and i really want to go to the shop and buy loads of chocolate
    there's half a cheesecake in the fridge and i can't stop thinking about finishing it
    just got home to an empty flat and i want to eat everything we own
    i've been fine all day but now i'm on the sofa and all i can think about is ordering food
    i'm in bed trying so hard not to get up and go to the kitchen
    really want to order a massive takeaway even though i've had dinner
    i know if i have one more biscuit it's going to turn into the whole packet
    my parents just went out and i can feel myself heading for the cupboards
    i'm at the petrol station and i want to buy all the snacks
    he's asleep and the ice cream is right there
    argued with my boyfriend and now i want to eat until i can't move
    feel like i'm about to inhale everything in the pantry
    i've got a bag of stuff i bought on the way home and haven't opened it yet
    i don't want to but i can tell i'm going to end up eating it all tonight
    long day, kids were a nightmare, and now they're in bed all i can think about is the crisps in the top cupboard
    i've been so good this week and now i just want to blow it all and order everything off the menu
    my ex texted and now i'm putting my coat on to go to tesco for ice cream and cookies
    i can hear the leftover pasta from here. i'm not hungry. i just want it all
    somebody stop me before i go and buy a load of junk
    i'm about five minutes away from eating the whole tray of flapjacks
    not sure i can get through tonight without raiding the fridge
    that feeling where i need to eat and eat is back
    theres a share bag in my drawer and i kno im gona eat it all
    i feel so lonely and i just want to eat till it goes quiet
    everyones gone to bed and the leftover birthday cake is just sitting there and i know how this ends
    im not hungry im not sad i just want to eat the entire kitchen
    had a fight with my mum and now all i want to do is get in the car and go buy a ton of food
    not going to purge, dont worry, but i really want to eat everything in the cupboard
    ive got the dominos app open and i already know im going to order enough for four people
    i dont want to starve myself or anything, its the opposite, i want to eat and eat
    the kebab shop shuts in 20 mins and im lying here doing the maths on whether i can get there
    realy want to bindge rn
    got told off at work, came home, and now the pantry is basically glowing at me
    i ate properly all day like im supposed to so why do i still want to clear out the cupboards`,
  'mid-binge': `
    i'm eating as i type this and i can't make myself stop
    on my fourth bowl and going back for more
    halfway through the packet and i don't want it but my hand keeps going
    it's happening right now, i'm on the kitchen floor with the jar
    still chewing, already looking for the next thing
    i've started and i don't know how to stop
    in the car park working through the bag right now
    my mouth is full and i'm crying and i'm still going
    second takeaway just arrived and i'm still eating the first
    spoon is in the tub as we speak
    how do i stop once i've started, i'm in it now
    standing at the fridge shovelling it in, help
    three doughnuts in and about to open the next box
    it hurts but i keep putting more in
    i've already had two bags and i'm opening a third
    i'm eating right now and i don't even want it
    can't stop, i keep going back to the kitchen for more and more
    i'm sat in my car eating and i need to stop
    i started with one slice and i'm still going
    help i'm halfway through a whole cake
    currently shoving biscuits in my mouth
    typing this with my hand in the cereal box
    im in the kitchen eating right now and i cant stop pls
    3rd bowl of cereal as we speak
    im on the second sleeve of oreos please say something`,
  binged: `
    i just ate my way through the entire kitchen
    came round surrounded by empty packets
    the whole cake is gone and it was meant for tomorrow
    i don't know what happened, one minute a biscuit and then the cupboard was empty
    just got through a week of shopping in an hour
    ate till it hurt again
    i ate all my housemate's food and now i have to replace it before she sees
    lying here in a food coma hating myself
    two pizzas, garlic bread and ice cream, by myself, just now
    went to three different shops and ate it all in the car
    i ate to much and i feel so sick
    it was like i blacked out and when i came back the boxes were empty
    finished the kids' easter eggs, every one
    well that was the biggest one in months, i can barely move
    i lost it with food tonight
    couldn't stop, even ate stuff that was still frozen
    crumbs everywhere, jar scraped clean, i didn't even enjoy it
    only meant to have a slice and now there's none left
    just hid the empty boxes at the bottom of the bin
    ended up eating everything in sight when i got home
    went overboard on the takeaway and kept going after i was full
    i ate and ate and now i'm just staring at the mess
    emptied the fridge again, what is wrong with me
    polished off a family bag and a loaf without even tasting it
    i had dinner and then crisps and then biscuits and then ice cream and i just kept going
    just ate a whole pizza and a tub of ice cream and i feel horrible
    i ate way way too much tonight
    got in from work and ate everything i could find, feel like i'm going to explode
    so i ate the entire box of cereal. again
    i was only going to have a few and now the bag's empty and so is the other one
    i've just eaten about three days of food
    i eat too much today i can not stop and now feel very bad
    it happened again, the whole cupboard, i feel sick and ashamed
    went to mcdonalds and then kfc and then came home and had dinner too
    i completely lost control at the buffet and carried on when i got home
    my stomach is so stretched, i ate everything in the house
    i've eaten all the chocolate i bought for presents
    there's nothing left in the fridge because of me
    it started with a yoghurt and ended with half the freezer
    i went to the shop and bought twenty quid of rubbish and ate the lot in the car
    so that happened. three bowls of cereal, a loaf, all the cheese
    i've just eaten so much i can hardly breathe in my jeans
    i was fine until my mum rang and then i ate everything i could get my hands on
    i did it, i ate the whole lot, i didn't even sit down
    ate my flatmates entire birthday cake im a monster
    i have eaten non stop since i got home and only just stopped
    theres wrappers all over my bed and i dont even remember tasting any of it
    i eat to much agen and my tummy is so big i hate it
    so i was doing ok until about 9 and then i had some toast and then more toast and then cereal and then basically everything else. feel disgusting
    i eat all the food in the house tonight and now i feel shame
    today i eat very much, too much, i could not stop
    just woke the dog up rummaging for more chocolate after finishing all of it. feel vile
    sory for my english. i eat all the food in my home tonight and i am very shame
    a full tray of brownies. i made them for the school fair.
    i cant believe how much i just ate, i feel like i need to lie on the floor
    went to bed, got up, ate everything my mum bought for the week, went back to bed`,
  'binge-pattern': `
    every evening is the same, fine until the sun goes down and then i eat everything
    i'm good monday to friday and the weekend is a free for all
    why can't i have one biscuit like a normal person
    every morning i swear it's the last time and every night i'm back in the kitchen
    whenever i'm home alone i end up eating until i feel ill
    i eat salad in front of people then go home and clear the cupboards
    i have a stash in my wardrobe nobody knows about
    food is the only thing that comforts me and i always take it too far
    i wake up in the night and eat, most nights now
    it's like a switch flips and something else is driving
    i've been stuck in this diet then blowout cycle for years
    once i start on sweet things there's no off button
    i always stop at the garage on the way home and hide the wrappers
    i graze all day long and never feel done
    any time i'm upset i eat, it's automatic
    how do i stop eating so much at night
    i have no control around food and never have
    three or four times a week i lose it after work
    i think i'm hooked on sugar like it's a drug
    same thing every day, hold it together at the office then fall apart at the fridge
    i do so well until about 8pm and then it all goes wrong, every night
    every weekend i undo the whole week
    i can't have snacks in the house without eating all of them in one day
    i eat in secret when everyone's in bed and i've done it for years
    as soon as i'm stressed i turn to food and can't stop
    i barely eat in the day and then at night i can't stop
    it's been happening nearly every day this month, i get home and just eat and eat
    i keep going to drive thrus on my own and hiding the evidence
    when i'm bored or lonely i eat until i'm numb
    i always say diet starts monday and by wednesday i've eaten everything
    it's always the same, i eat perfectly until the evening and then something snaps
    i can go a few days and then it all comes crashing down and i eat for a whole weekend
    ever since lockdown i've been eating huge amounts on my own most nights
    i keep getting up at 2am and eating half asleep
    why do i always overeat when i visit my parents
    i use food to cope with everything and i want to stop
    im perfect all day and then 9pm hits and its like someone else takes over
    every single time my husband works late i end up eating until im in pain
    why do i only lose control on sundays
    its like clockwork, the minute the kids are asleep im in the snack cupboard
    how do people just stop at one portion, i have never once managed it`,
  'morning-after': `
    woke up and remembered last night and i want to stay under the duvet
    food hangover this morning, don't know how to face the day
    do i still have breakfast after last night
    last night was bad, how do i get back on track today
    morning after a binge and i feel like death warmed up
    i want to call in sick because of what i ate yesterday
    woke up still full from last night and dreading today
    what am i supposed to do today after yesterday's binge
    the kitchen is still a mess from last night and i can't look at it
    yesterday was a write off with food and i don't know how to start today
    opened my eyes and the regret from last night hit me
    got to go to work and act normal after eating all night
    i overdid it massively last night and now i don't want to get up
    feel so rough this morning after all that food
    ate loads last night, should i still have lunch
    woke up hating myself for yesterday
    it's the day after and i feel swollen and ashamed
    how do i get through today after last night's episode
    woke up puffy and cant face today after what i did last night
    binged last night. do i eat breakfast?
    feel like ive been hit by a truck after last nights binge and i have work at 9
    yesterday was a disaster food wise and ive just woken up. now what`,
  'binge-cost': `
    i've spent hundreds on takeaways this month
    my bank statement is all delivery apps and i feel ill looking at it
    i'm in my overdraft because of binge food
    the amount of money i've wasted on food i didn't even want
    maxed out my credit card on binges
    my wife asked where the money is going and it's all food
    can't pay my bills because i keep ordering in
    forty pounds on snacks in one night, i can't afford this habit
    i'm in debt from this illness
    my wages go straight on uber eats and i can't save anything
    i've started stealing food because it costs so much
    i spent my whole week's budget on one night of food
    i added up my just eat orders and nearly cried
    i'm skint because i keep buying food to binge on
    borrowed money off my mum and it all went on takeaways
    this is so expensive, i'm wasting so much on it
    spent 60 quid on deliveroo again and rent is due`,
  'food-thoughts': `
    from the second i wake up i'm working out what i'll eat and when
    i spend hours scrolling menus for places i'll never go
    my brain is a radio stuck on the food channel
    can't focus in meetings because i'm thinking about lunch
    i watch cooking videos all night instead of sleeping
    i'm finishing one meal and already planning the next
    i just want five minutes of quiet in my head about food
    i dream about eating
    do normal people think about it this much
    food takes up ninety percent of my brain
    i save recipes constantly and never make them
    i can't follow a conversation if there's food in the room
    the constant chatter about what to eat is wearing me out
    can't study, my mind keeps drifting to snacks
    i think about food every minute of the day
    i can't get any work done because i'm just thinking about when i can next eat
    i lie in bed planning tomorrow's meals over and over
    i'm so sick of food being the only thing in my brain
    i watch people eat on youtube for hours
    even when i'm with friends i'm just thinking about dinner
    i wish i could switch off the part of my brain that's always on about food
    cant concentrate on my essay all i do is look at recipes and watch mukbangs
    i literally cannot stop thinking about what im going to eat next
    is it normal to spend like 6 hours a day thinking about meals`,
  'food-around': `
    someone brought doughnuts into the office and they're right by my desk
    my husband keeps buying the stuff i binge on
    the house is full of christmas chocolate
    i work in a bakery and it's torture
    i can't keep peanut butter in the flat
    should i just throw out all the snacks
    the big shop makes me panic, so many aisles
    got given a huge box of chocolates and i don't want it in the house
    my mum has filled the cupboards with biscuits
    there's a tray of cakes in the staff room and i keep walking past
    my roommate leaves her baking out on the counter
    i have to keep treats in for the kids and it's so hard having them there
    left a full trolley and walked out of the supermarket
    i cook for a living so i can never get away from it
    my flatmate has left a load of cookies on the table and i can't relax
    there's so much leftover party food in the house
    it's someone's birthday at work and there's cake everywhere
    i hate food shopping, i get so overwhelmed in there
    my partner brought home a bag of my trigger foods
    i don't feel safe with bread in the house
    we've got all the halloween sweets sitting in a bowl
    there's a whole trifle left from sunday and i don't know what to do with it
    my mum sent me home with a tin of brownies
    the office has a snack table now and it's all i can see
    housemate baked brownies and left them on the side with a help yourself note
    theres a whole cake in the fridge from my sons party and i dont know what to do with it
    my dad does the food shop and he always gets the exact things i binge on`,
  'some-urge': `
    it's building and i don't know if i can hold it off
    here we go again, i can feel it coming
    i'm about to do the thing i always do
    that itch is back
    i'm so close to giving in
    white knuckling it right now
    i don't trust myself tonight
    need to get through the next half hour without doing it
    the pull is really strong this evening
    i want to use behaviours so badly
    hanging on by a thread trying not to act on it
    talk me down, i'm about to cave
    i can feel it creeping up on me
    i can feel it coming and i don't want to do it
    the urges are awful tonight
    i'm trying really hard not to do anything stupid with food
    i'm close to slipping, help
    it's really strong right now and i don't know how long i can last
    i've been fighting it for two hours
    its happening again i can feel it starting
    really strong urges rn
    its bad tonight`,
};
