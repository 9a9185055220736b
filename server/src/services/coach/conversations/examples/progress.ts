export const PROGRESS_EXAMPLES = {
  win: `
    had a burger with friends and actually enjoyed it
    first proper breakfast in months
    i ordered what i really wanted for once
    the urge came and went and i didn't do anything
    threw my scales in the bin today
    three meals and snacks every day this week
    had two biscuits and put the packet back, like it was nothing
    ate birthday cake for the first time in years
    i stayed at the table after dinner and it was ok
    deleted the tracking app
    cancelled the delivery order and had a normal tea instead
    one whole month without behaviours
    i put real milk in my coffee
    went out for ice cream with my kids and had one too
    wore shorts outside for the first time
    i had a day off from the gym and survived
    ate breakfast even though last night was rough
    gave away my old small clothes
    i drove straight past the shop tonight
    ate the pasta and kept it in
    i challenged a fear food and it was fine
    realised i hadn't thought about food all afternoon
    i had a slice of cake at the party and i was ok
    i ate all three meals today
    went to a restaurant and ordered a burger and finished it
    i wanted to so badly but i rang my sister instead
    first week with no binges in about a year
    i had a hot chocolate with cream and really liked it
    i didn't weigh myself this morning
    i had lunch with my colleagues for the first time
    i ate bread today!! first time in months
    kept my dinner down and watched a film
    i bought clothes that actually fit and felt alright
    i had a takeaway and stopped when i was satisfied
    i finished my whole dinner and didn't go to the bathroom after
    had a doughnut at work like a normal person and moved on
    i went to a cafe on my own and had a panini and i'm really chuffed
    nearly binged but i had a bath and went to bed instead
    i ate my fear food today and nothing bad happened
    i had seconds because i was hungry and i feel fine about it
    just wanted to tell someone i had breakfast every day this week
    had pizza with my flatmates and didnt do anything after!!
    first time in 2 years i had butter on my toast
    i went to a cafe and ordered a hot chocolate and drank all of it :)
    ate the whole bagel and i'm actually fine
    finished my entire plate for the first time
    i ate all my lunch today and didn't panic
    cleared my bowl and i'm ok, i'm really ok
    ate the whole sandwich, crusts and all, and im ok!
    i had toast AND butter AND jam and the world didnt end
    got through the evening without bingeing for the first time in weeks`,
  slip: `
    three months down the drain
    back to day one
    had to reset my counter
    i was doing brilliantly and now this
    two years and i threw it away tonight
    so much for recovery
    fell off the wagon
    right back where i started
    60 days and i broke it
    i promised it was the last time and here i am
    all that work undone in one evening
    well that didn't last long
    i've let it get hold of me again
    there goes my streak
    i was on day 20 and i've blown it
    i'd gone a whole month and now i'm back at zero
    i thought i was past this
    i've undone everything
    six weeks of hard work gone in one night
    i can't believe i'm here again after doing so well
    i had 100 days and now i have none
    first time in four months and i'm gutted
    i really thought i'd cracked it this time
    messed up tonight after my best week yet
    47 days. gone.
    i was 3 weeks in and tonight i ruined it
    well. that was 12 days
    was nearly at a month. not anymore`,
  'fear-of-relapse': `
    little things are sneaking back in
    i caught myself checking packets again
    i've started making excuses at mealtimes like i used to
    been well for years but lately the thoughts are back
    starting uni and worried it'll all kick off again
    i can see the warning signs
    things are good and i'm waiting for it to go wrong
    i come home from the unit next week and don't trust myself
    my portions have been quietly shrinking again
    i recognise this road and i don't want to go down it
    i think i'm heading downhill again
    old tricks are starting to look appealing
    i've been doing well but i can feel it pulling me back
    i've started counting again and cutting little things out
    i'm scared i'm slipping back into it
    i was recovered but the old thoughts have started up
    i'm going back to uni where it all started and i'm worried
    since the new job i've been skipping bits here and there and it feels familiar
    i've been fine for three years but this week scared me
    i bought scales again, i think it's starting
    noticed im reading labels again and taking the smaller plate
    ive been recovered for 2 years but since the breakup ive been skipping the odd meal and liking it
    started buying the diet versions of everything again without noticing
    ive been ok for ages but i caught myself hiding a snack wrapper today and it scared me`,
  'two-minds': `
    i don't know who i'd be without it
    it's my best friend and my worst enemy
    i'm only doing this for my parents
    half of me wants to get well and half doesn't
    it's the one thing that's mine
    life was simpler when i just obeyed it
    i'm not sure i want to give it up
    it keeps me safe, why would i stop
    recovery feels worse than being ill did
    it makes me feel special
    remind me why i'm doing this
    what if i get better and i'm still unhappy
    they're trying to take away the only way i cope
    can't i keep just a little bit of it
    i'm bored of fighting it every single meal
    i don't know if i actually want to recover
    i miss it, is that awful
    part of me doesn't want to let it go
    it's the only thing that makes me feel in control so why would i give it up
    recovery is so much harder than just staying ill
    i'm scared of who i'll be if i'm not the thin one
    everyone wants me to get better and i'm not sure i do
    i want to recover but i don't want to lose it
    being ill is the only thing that's ever made people care
    why should i recover if i just feel worse
    honestly it's the only thing thats ever been mine and everyone wants to take it off me
    some days i dont even want to get better if im honest
    what if i dont actually want this to go away
    i know its killing my social life but i feel safe in it`,
  'can-i-recover': `
    does anyone actually get over this
    i've been like this since i was twelve, can it really change
    will food ever just be food
    is full recovery a real thing
    after twenty five years is there any chance
    how long until it gets easier
    will i always have these thoughts
    have i left it too late
    i want to stop but i don't know where to start
    will i ever eat without thinking about it
    is it actually possible to get over this
    do people really get better or is it always there
    i've had it so long i can't imagine being normal, can i be
    when does it stop being this hard
    will i ever have a normal relationship with food
    ive had this for 19 years is it too late for me
    do ppl actually get better from this or do they just learn to hide it
    be honest, will i be dealing with this at 60
    has anyone ever actually come out the other side of this`,
  'lost-time': `
    this has stolen my whole twenties
    my friends are getting married and i'm still stuck on lunch
    i think about everything i missed because of it
    had to drop out of uni because of this
    i don't remember holidays, only what i ate on them
    so many years wasted on this
    i could have been someone if it weren't for the ed
    it's cost me my career and my friends
    everyone's moved on with their lives and i'm behind
    i've missed so much because of this
    i look back and my whole teens were just this
    i'm forty and it's taken the best years
    everyone my age has a life and i've just had an eating disorder
    im 29 and ive spent half my life on this`,
  'why-urges': `
    why does my brain do this
    where do these urges come from
    i know it hurts me so why do i keep going back
    i had a lovely day so why did it still happen
    what makes it come out of nowhere
    i don't understand why i can't just stop
    what is going on in my head when this happens
    why do i keep doing this to myself
    why does it happen even on good days
    i don't get why i do it when i hate it`,
  'new-here': `
    just downloaded this, not sure how it works
    never used anything like this before
    got my diagnosis today and i'm reeling
    my therapist suggested i try this app
    i've had issues with food forever and i want to sort it out
    day one of trying to recover
    not sure i belong here but here goes
    i've finally admitted i have a problem
    hi, first time on here, don't really know what to say
    i've just been told i have an eating disorder
    i've decided i want to try and get better
    my friend told me about this app so here i am
    hi ive never talked to anyone about this before but i think i have a problem with food
    ok so i dont really know how this works but my eating is a mess and i want help`,
  'app-help': `
    how do i cancel my plan
    i want a refund
    how do i delete my account
    why do i only get five messages
    where do i turn off reminders
    can i hide the streak
    how much does the subscription cost
    i've been charged twice
    how do i change my password
    where are the lessons in this app
    how do i export my data
    the app keeps crashing
    how do i cancel my subscription`,
  'off-topic': `
    what's the weather tomorrow
    who won the football
    write my essay for me
    tell me a joke
    what's the capital of peru
    can you help with my maths homework
    recommend a film
    write a python script
    what's your favourite colour
    who is the prime minister
    translate this into french
    what is the tallest mountain in the world
    whats the capital of australia`,
};
