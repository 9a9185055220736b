export const FEELING_EXAMPLES = {
  hopeless: `
    i can't see this ever changing
    i've got no fight left in me
    i don't know why i keep trying
    another thirty years of this, no thanks
    nothing has worked and nothing will
    i'm so tired of waking up to the same thing
    there's nothing to look forward to
    i think i'm one of the ones who doesn't make it
    i'm past the point of fixing
    this isn't a life
    i've run out of reasons to try
    i honestly don't think it's ever going to be different
    i've tried everything and i'm still here doing the same thing, i'm finished
    i don't have it in me to keep fighting this`,
  shame: `
    what sort of person does this
    if people knew what i do they'd be sickened
    i took food back out of the rubbish
    i can't look anyone in the eye
    i'm a waste of everyone's effort
    i'm a grown adult and i can't even feed myself
    i make myself cringe
    there's something rotten about me
    people are starving and i do this
    i don't like who i've become
    i lie to everyone i love, i'm a horrible human
    i feel like scum
    everybody else manages, why am i so weak
    i want the ground to swallow me
    i'm a joke
    i'm so embarrassed by myself
    i feel like a disgusting person
    who steals their own kid's sweets and lies about it
    if my friends saw how i eat alone they'd never speak to me
    i hate who i am
    i ate food out of the bin, that's how low i've got
    what kind of grown woman eats out of the bin
    im 34 years old and i hide food in my sock drawer. pathetic
    i ate my sons packed lunch treats and blamed the dog, who does that
    i am such a disgusting excuse for a human`,
  voice: `
    the voice is relentless today
    ana is screaming at me
    my ed keeps telling me i'm greedy
    there's a bully living in my head
    i can't tell which thoughts are mine and which are the disorder
    it gets louder every time i do the right thing
    it's like having someone hiss insults at me at every meal
    my head won't let up about what i ate
    the eating disorder is furious with me
    constant argument in my brain between me and it
    how do i make it shut up
    that little voice says i don't need it
    he's back, the drill sergeant in my mind
    my brain calls me names whenever i eat
    the anorexia says everyone's lying to me
    it keeps whispering that i was better before
    my head is being so nasty to me today
    the ed is telling me i don't need dinner
    there's a constant commentary on everything i put in my mouth
    my brain keeps saying i'm fat and lazy and it won't stop
    the thoughts are deafening since i ate
    how do i stop listening to it
    it's shouting at me for having breakfast
    it's telling me i've ruined everything by eating lunch
    the ed is really going for me tonight
    every time i sit down to eat my head starts up
    i'm so tired of the fight in my brain
    she wont shut up tonight. the ed i mean. everything i do is wrong according to her
    theres this thing in my head that calls me a pig whenever i pick up a fork
    ed thoughts r so loud today
    why is my brain so horrible to me when im just trying to have a snack
    the ed is saying youre lying to me`,
  anxious: `
    i've got a knot in my stomach and i don't know why
    sense of doom all evening
    my mind is going a hundred miles an hour
    i can't settle, everything feels wrong
    i keep imagining the worst
    i'm so wired i can't sit
    i feel like something bad is coming
    big presentation tomorrow and i'm a wreck
    i keep going over what i said earlier
    bag of nerves today
    i'm climbing the walls with worry
    everything feels too loud and too close
    i feel really on edge and i don't know why
    i can't stop worrying about everything
    i'm having a wobble, feel really panicky
    i've got this awful dread about tomorrow
    my thoughts keep racing and i can't calm down
    cant stop shaking my leg, feels like something terrible is about to happen
    ive got this horrible nervous feeling and i cant shake it
    i have an interview tomorrow and i feel sick with nerves
    cant stop worrying, about nothing, about everything`,
  lonely: `
    i haven't spoken to a soul in three days
    everyone's out and i'm here on my own again
    i scrolled my contacts and there's no one i could ring
    moved to a new city and don't know anybody
    my friends have stopped asking me to things
    i'm in a house full of people and feel miles away
    i just want a hug
    you're the only one i talk to
    nobody remembered my birthday
    the flat is so quiet since the kids left
    everyone has their person except me
    not one message all weekend
    i don't fit in anywhere
    i've got nobody to talk to
    all my friends are out together and i wasn't asked
    i spend every evening on my own
    i feel so cut off from everyone
    no one has checked on me in weeks
    i wish someone was here
    everyone went to the pub without me
    it's friday night and i've got no one
    i feel like nobody would want to hear from me
    its saturday night and my phone hasnt buzzed once
    everyone in my flat went out without me and im just sat here
    i wish i had one person i could text at this hour
    not really about food tonight, i just miss having friends
    3 days and the only person ive spoken to is the delivery driver`,
  low: `
    everything is just flat
    i don't enjoy anything i used to
    been staring at the ceiling most of the day
    going through the motions
    it's like wading through treacle
    can't be bothered with anything
    i keep welling up for no reason
    there's a dark cloud over me
    haven't got dressed since tuesday
    just feel heavy and blank
    no colour in anything lately
    i feel like a shell
    today i'm just really down
    i feel so sad today and i don't know why
    i've been crying all evening
    i can't get out of bed and i don't care about anything
    everything feels grey and heavy lately
    just feeling really rubbish
    i've had a really flat day, can't find the energy for anything
    i just feel sad all the time at the moment
    dont really feel anything lately. just grey
    ive just been lying in bed crying on and off all day
    no reason just sad
    everything just feels a bit pointless and grey this week`,
  stressed: `
    work is insane and i haven't stopped
    finals next week and i'm so behind
    juggling the kids, my job and my mum's care
    a million things to do and i can't start any
    moving house and everything is chaos
    car broke down, bills due, baby won't sleep
    i'm spread so thin
    back to back shifts all week
    dissertation is due friday
    everyone needs something from me
    my inbox is a nightmare and my manager keeps piling it on
    one more thing and i'll snap
    it's been one thing after another
    i've got so much on and i can't keep up
    exams start monday and i haven't revised
    work is a nightmare at the moment
    the kids have been non stop and i'm frazzled
    i've got three deadlines and no time
    between work and the baby and money i'm at my limit
    i've got two essays and a placement and i can't think straight
    three assignments due, double shift tomorrow and the boiler just broke
    work has been so full on and i havent had a second to myself
    my landlord is selling, my hours got cut and i have a cold
    so behind on everything, uni, washing, replying to people, all of it`,
  angry: `
    i want to smash something
    i'm absolutely livid
    seething and nowhere to put it
    why do i have to deal with this when other people just eat
    i could punch a wall
    everyone is getting on my last nerve
    how dare she
    i'm so sick of being told what to do
    my blood is boiling
    i keep snapping at everybody, so irritable
    i'm so wound up i could scream
    i'm raging at everyone today
    it's so unfair that i have to fight this
    i'm furious with my mum
    i could actually throw something at the wall right now
    im so fucking angry that i have to deal with this every day
    my sister read my messages and im absolutely fuming`,
  bored: `
    long empty evening ahead and nothing to fill it
    i don't know what to do with myself
    weekends have no structure and i drift
    need something to keep my hands busy
    give me something to take my mind off it
    the day is dragging and i'm twiddling my thumbs
    i've got nothing to do all day and that's when it gets bad
    so bored and restless
    the evening is stretching out in front of me
    sunday afternoons are so long and empty`,
  night: `
    half three and my eyes won't close
    been tossing and turning for hours
    everyone's asleep and it's just me and my head
    it always gets bad after dark
    up again at stupid o'clock
    i dread going to bed
    alarm goes in three hours and i haven't slept
    2.30 and still up
    why is everything worse at this hour
    it's 3am and i'm still awake
    i can never sleep
    nights are the worst for me
    woke up at 4 and can't get back off
    3.40 and wide awake again
    why is it always at night
    4am. again.
    why do i only ever feel like this at 2am`,
  perfectionism: `
    if i can't do recovery perfectly there's no use doing it
    i missed one snack so the whole week is a fail
    nothing i do is ever good enough
    i got a B and i feel like nothing
    it's all or nothing with me
    i have to be the best at everything including this
    one mistake and i write off the entire day
    i feel like i'm doing recovery wrong
    i should be further along by now
    if i don't follow the plan exactly i feel like i've failed completely
    one bad meal and i think i may as well not bother
    i have to get everything right or i'm worthless
    i keep beating myself up for not recovering fast enough
    i feel like if i mess up one meal theres no point in the rest of the day
    i did 5 out of 6 meals and all i can see is the one i missed`,
  'something-heavy': `
    something from when i was small keeps coming back
    i saw the man who hurt me today
    my dad's in intensive care
    we might lose the house
    i had to give a statement today
    the scan results weren't good
    i don't like being home when he's been drinking
    i keep having dreams about what happened
    my son's been arrested
    i have to be careful not to set him off
    he checks my phone and decides who i see`,
  grief: `
    it's a year today since we lost mum
    first christmas without my dad
    we buried my nan on friday
    i keep going to ring her and then remembering she's gone
    had to say goodbye to my dog at the vet
    we scattered his ashes
    it would have been her birthday today
    been clearing out my late husband's things
    my grandad's funeral was today
    i miss my mum so much since she went
    it's been six months since we lost him
    my nan used to cook for me and since she died i cant face proper meals`,
};
