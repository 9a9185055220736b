export const PEOPLE_EXAMPLES = {
  'telling-someone': `
    my wife has no clue and we've been married eight years
    i've typed the message to my sister and can't press send
    i'm living a double life
    how do i bring it up with my parents
    everyone thinks i'm fine and i'm so tired of pretending
    i want my best friend to know but i'm scared she'll see me differently
    should my manager know about this
    you're the first one i've ever said this to
    i nearly told him tonight and chickened out
    i've hidden this from everybody since school
    we're moving in together and he's going to notice
    i'm sick of making up stories to cover it
    i think i'm ready to come clean to mum
    not a single person in my life knows
    i want to tell my boyfriend but i don't know how
    no one in my family has any idea
    i'm thinking about opening up to a friend
    how do i explain this to my husband without scaring him
    i hate lying to my mum about it all the time
    i've kept this to myself for eleven years
    should i let my uni tutor know
    i really want to tell my dad but we don't talk about stuff like that
    my boyfriend keeps asking what's wrong and i keep saying nothing
    is it worth telling anyone or will it just make things worse
    i've been hiding it so long i don't know how to start the conversation
    ive been with him 3 years and he has no idea about any of this
    i want to tell my mum but she has enough going on
    do u think i should tell my flatmate
    i wrote my mum a letter about it all but its still in my drawer`,
  'found-out': `
    my mum heard me in the bathroom
    he found the bag of wrappers under the bed
    my flatmate asked where all her food went
    my sister read my diary and knows everything
    my friend sat me down and said she's noticed
    school rang my parents about my lunches
    my wife saw the delivery receipts
    they've worked it out and want to talk tonight
    my boss asked if i have a problem with food
    got caught eating in the garage
    my boyfriend found my stash
    i think my mum knows, she was outside the bathroom
    my housemates have noticed and they want a chat
    my dad found the food i'd been hiding in my room
    my friend asked me straight out if i've been making myself sick
    my roommate heard me last night and now shes being weird
    mum found laxatives in my bag
    my girlfriend saw all the just eat orders on my phone`,
  'not-understood-by-others': `
    my husband says just have some self control
    mum thinks i'm doing it to hurt her
    they think because i'm eating i'm cured
    i opened up and she changed the subject
    my parents say it's a fad and i'll grow out of it
    he thinks it's about vanity
    my family watch every mouthful and it makes it worse
    told my friend and she said everyone overeats sometimes
    in my culture this isn't a thing, they just say eat
    dad gets cross and says it's only food
    they reckon i'm attention seeking
    every meal turns into a shouting match with my parents
    i told him and he laughed it off
    they treat me like a prisoner and follow me to the toilet
    my mum just says eat normally like it's that easy
    my husband doesn't think it's a real illness
    i told my friend and she said she wishes she had that problem
    my parents think i'm fine now because i've gained weight
    he keeps telling me to just stop buying the food
    my family keep policing what i eat and it makes me want to scream
    they think i'm choosing this
    i finally told my sister and she said i don't look like i have one
    my wife thinks i just need more discipline
    everyone assumes i'm better because i look better
    my dad says i'm being ridiculous and to just eat it
    dad thinks its a phase and that im doing it for attention
    my bf says i should just eat less if it bothers me so much
    mum said shes sick of my nonsense and to just eat the bloody dinner
    my dad genuinely thinks i could fix this if i tried harder`,
  'family-worry': `
    my daughter has started copying how i eat
    my son asked why i don't have dinner with them
    i'm terrified of passing this on to my kids
    i made my mum cry again at dinner
    my husband is exhausted from worrying about me
    i'm putting my family through hell
    i missed my little boy's party because of the cake
    my little girl called herself fat and it's my fault
    i can see how scared my dad is when he looks at me
    this is wrecking my marriage
    i snap at the children when i haven't eaten
    my toddler tried to feed me and i pretended to chew
    what kind of example am i setting for them
    i don't want my kids to grow up seeing me like this
    my daughter asked why i never eat cake
    i feel so guilty for what i'm doing to my parents
    my partner is so worried and i hate that i'm the cause
    my son saw me crying over dinner
    i'm ruining every family meal for everyone
    my 6 year old asked why mummy never has any dinner
    im scared my daughters going to end up like me
    my sister is so scared for me and i hate doing this to her
    my brother won't leave me alone because he's frightened i'll get ill
    my little brother cried because he thinks im going to get sick again
    my 9 year old has started reading the backs of packets like i do`,
  'eating-out': `
    there's a leaving do on thursday with a set menu
    i've read the menu eleven times for saturday
    friends want to get a curry and i'm looking for a way out
    going home for christmas and it's all food
    sunday roast at the in laws tomorrow
    first date and he's booked a tapas place
    all inclusive holiday next week and i'm dreading it
    i eat lunch in my car so nobody sees
    it's my birthday and there will be cake and everyone watching
    they've sprung a team lunch on us
    eid is coming and everyone will be piling my plate
    i keep turning down invites because there'll be food
    conference for three days with catered meals
    i can't eat in the canteen
    wedding this weekend, three courses and nowhere to hide
    plans changed and now we're getting a takeaway with his mates
    i've got a meal out on friday and i'm already panicking
    my friends want to go for pizza and i don't know if i can
    family barbecue tomorrow and i don't want to go
    we're going away for the weekend and i won't be able to control the food
    there's a work dinner and i can't find the menu online
    i hate eating in front of people
    christmas dinner is stressing me out already
    his mum has invited us round for a meal
    it's my best friend's birthday meal tomorrow and i want to pretend i'm ill
    going to my nan's for lunch and she always piles my plate
    school trip next week and we all have to eat together
    i've been asked out for dinner and i want to go but the food part terrifies me
    work are doing a bottomless brunch on friday and im already thinking of excuses
    my boyfriends parents are taking us for a chinese on sunday and i feel sick thinking about it
    hen do next month, matching swimsuits and a three course meal. help
    thanksgiving is in 3 days and my whole family will be watching what i take
    theres a pizza thing after football and i cant get out of it
    going to italy in may and instead of being excited im scared of the food`,
  'falling-out': `
    he ended it last night
    my best friend isn't speaking to me
    had a screaming match with my mum
    she's moved her stuff out
    just saw my ex with someone new
    found messages on his phone
    they all went out and didn't invite me
    i didn't get the job
    got let go today
    my manager tore into me in front of everyone
    failed my driving test again
    we said horrible things to each other and he walked out
    she blocked me on everything
    got my results and i didn't get in
    me and my girlfriend split up
    i had a huge row with my sister
    my friend has been ignoring me since we argued
    i got sacked this morning
    he's been seeing someone else
    my mum and i aren't talking
    my boyfriend dumped me over text
    he says he needs some time apart
    i think my relationship is ending
    she said she needs space and i think its over
    me and my best mate had a massive falling out and i feel sick`,
  'seeing-a-doctor': `
    i've got the gp tomorrow and don't know what to say
    i think i need proper help
    first assessment is on monday and i'm nervous
    how do i get referred
    what kind of therapy works for this
    i keep booking and cancelling the appointment
    what will happen if i tell a doctor
    who do i even go to about this
    maybe it's time i saw someone
    will they weigh me at the clinic
    should i go to the doctor about this
    i've got my first therapy session tomorrow and i'm scared
    i want to get help but i don't know how
    what do i say to the gp
    i'm worried the doctor won't take me seriously
    finally booked the gp but what do i even say
    what actually happens at an eating disorder assessment`,
  'treatment-is-hard': `
    my therapist is going on leave and i feel abandoned
    i've been lying on my food diary
    they're talking about admitting me
    today's session opened everything up and i feel raw
    i don't think my counsellor gets me
    my team will be so disappointed this week
    i want to drop out of the day programme
    i tell my dietitian it's going fine and it isn't
    i've only got two sessions left and i'm not ready
    new psychologist and i have to tell the whole story again
    i've done treatment three times and i'm still here
    i skipped my last two appointments and i'm avoiding their calls
    my nurse said something that really upset me
    they've threatened inpatient if things don't change
    i haven't been honest with my therapist
    my dietitian is going to be cross with me
    therapy was really heavy today
    i don't like my new counsellor
    they want me to go into hospital and i don't want to
    i feel like treatment isn't working
    i've got weigh in tomorrow with my team and i'm dreading it
    my therapist is away for a month and i don't know how i'll manage
    my counsellor is on holiday and i'm struggling without the sessions
    i cried the whole way through my dietitian appointment
    i feel like my team have given up on me
    i'm thinking of quitting therapy
    my psychologist cancelled again
    my therapist is leaving and i have to start over with someone new
    lied to my dietitian today about sticking to the plan
    had therapy today and i feel worse than before i went in
    my dietician weighed me and made a face and now i dont want to go back
    i nod along in sessions and then go home and do none of it`,
  'no-access-to-care': `
    the wait is over a year
    they rejected my referral because my weight isn't low
    private therapy costs more than my rent
    gp told me to come back if it gets worse
    there's no service where i live
    insurance won't cover it
    i finally asked for help and got handed a leaflet
    been waiting eight months and heard nothing
    too complex for one service and not ill enough for the other
    they discharged me for not making progress and now i have nobody
    nine months until anyone will even see me
    i've been on the list for ten months
    the clinic said i don't meet their threshold
    i can't pay for a therapist
    my doctor just told me to eat more and sent me home
    there's nothing available round here
    they said 14 months till an assessment
    cant afford a therapist and the nhs list is forever
    got a letter saying im not eligible for the service
    been on the waiting list since last march and nobodys rung`,
  'not-sick-enough': `
    i've never been in hospital so it can't be that serious
    i feel like an impostor in the waiting room
    i eat every day so i can't really have a problem
    nobody would guess by looking at me
    i'm a normal size so who would believe me
    other people need the help more than i do
    i need to get worse before i'm allowed to get better
    my tests came back fine so maybe i'm inventing it
    i'm not even good at having an eating disorder
    everyone else on the programme is really ill, i shouldn't be there
    maybe i'm just greedy and it's not an illness
    i feel like i'm wasting their time
    i'm not thin so it can't be that bad
    i feel like a fake because i do eat
    other people have it so much worse than me
    i don't think i deserve treatment
    i was never underweight so does it even matter
    i feel like i have to prove i'm ill
    the other girls at group are so much worse than me i feel like im taking someones place
    i dont look like i have an eating disorder so i feel stupid asking for help
    my bloods were normal so now i feel like a drama queen
    i only do it a couple of times a month so i feel like im taking up space here`,
  'asks-for-a-diagnosis': `
    does it count if it's only sometimes
    is this an actual disorder or am i just weird about food
    what's wrong with me, is there a name for it
    can you be anorexic at a normal weight
    is what i do bingeing or just overeating
    does this sound like an ed to you
    how do i know if i've got a real problem
    is it bulimia if i don't throw up
    would i meet the criteria
    which one have i got
    do you think i've got an eating disorder
    is it binge eating if it's only at weekends
    i skip meals a lot, does that make me anorexic
    is this normal or is something wrong with me
    what's the difference between dieting and a disorder, which am i
    is it still bulimia if its only like once a month
    i dont throw up or anything i just eat loads in secret, is that an ed
    could this be orthorexia or am i just healthy`,
  'someone-else': `
    i think my daughter is making herself sick
    my friend has stopped eating lunch and i'm worried about her
    how do i support my girlfriend with her anorexia
    i found wrappers in my son's room, what do i say to him
    my flatmate goes to the toilet after every meal, should i say something
    my sister is getting so thin and won't talk about it
    i'm here for my partner, he has bulimia
    my teenager refuses to eat and i don't know how to help her
    my best friend is barely eating and i don't know what to do for her
    i think my son has an eating disorder
    how can i help my wife, she's relapsing
    my little sister has been hiding her food, should i tell our mum`,
  'not-the-type': `
    i'm a 45 year old bloke, this isn't meant to happen to me
    i'm a nurse, i should know better
    i'm sixty and still doing this
    everything about this is aimed at young white girls
    lads don't get this do they
    i'm a grandmother for goodness sake
    i'm a personal trainer so i can't be seen to have this
    never see anyone like me in recovery stuff
    i thought i'd have grown out of it by forty
    i'm a guy and i feel weird even being on here
    i'm 52, isn't this for teenagers
    men aren't supposed to have this
    i'm a doctor myself which makes it more embarrassing`,
  identity: `
    i'm trans and eating brings back the curves i can't live with
    it's tangled up with my dysphoria
    i restrict to look more androgynous
    i'm nonbinary and recovery is making my body more gendered
    not eating keeps my chest flat
    i'm scared i won't pass if my shape changes`,
  neurodivergent: `
    i have adhd and forget to eat then inhale everything
    i'm autistic and the usual advice doesn't work for me
    my adhd brain uses food for stimulation
    executive dysfunction means cooking never happens
    i hyperfocus and miss every meal
    being autistic i can't read my body's signals`,
};
