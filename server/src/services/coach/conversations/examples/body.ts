export const BODY_EXAMPLES = {
  'body-image': `
    caught sight of myself in a shop window and my day is over
    someone posted a group photo and i'm the biggest one in it
    tried on six outfits and now i'm not going
    i can feel my thighs touching and i want to scream
    i take up too much space
    had to watch my own face on zoom all day
    i shower in the dark so i don't have to see
    i want to unzip my skin and step out
    cried in the fitting room again
    summer's coming and i can't wear a t shirt
    i look like a potato in everything
    saw a video of myself from the side
    all i can see is my double chin
    i don't recognise the person in the glass
    i feel like everyone's looking at how big i am
    i'm wearing a hoodie in a heatwave so nobody sees my arms
    i'll never be muscular enough, i look so scrawny
    can feel my rolls when i sit down
    got tagged in pictures from last night and i feel sick at how i look
    i won't go swimming with my kids because of my shape
    everything about my appearance repulses me
    i looked in the mirror and just burst into tears
    i feel enormous today
    nothing in my wardrobe looks ok and i'm meant to be going out
    saw a photo of me from the weekend and i can't believe that's what i look like
    i can't stand my stomach
    i don't want to leave the house looking like this
    my face looks so round
    beach holiday coming and i can't bear the thought of a swimsuit
    i feel so uncomfortable in my own skin today
    went shopping for jeans and left in tears
    i keep grabbing at my thighs and hating them
    i've changed five times and i look awful in all of it
    my friend put up a picture of us and all i can see is how wide i am
    i've got to be in wedding photos and i'm dreading how i'll look
    i feel like a whale today
    i caught my reflection at the gym and wanted to leave
    why can't i just look normal
    my legs are disgusting
    i hate my body so much i can't concentrate on anything
    tagged in my cousins wedding pics and i want to crawl into a hole
    i hate how my arms look in this top and i have to leave in 10 mins
    trying on clothes for a wedding and everything looks awful on me
    my passport photo came back and i look like a moon
    saw my back in the hairdressers mirror and now i feel ill
    i feel like a sausage in this uniform
    everyone at the pool is going to see my stomach tomorrow`,
  'fear-of-change': `
    my clothes are getting tighter since i started eating properly
    what if it never stops going up
    had to buy the next size and i sobbed
    i'm weight restored and i can't bear it
    if i eat normally i'll balloon
    my thigh gap has gone
    recovery is making me bigger and i didn't sign up for this
    my old jeans won't button any more
    they want me to reach a target and it terrifies me
    it's all going to my stomach
    i'd get better if i could stay this size
    i can feel myself expanding with every meal
    i'm the heaviest i've ever been and i'm panicking
    i've outgrown everything in my wardrobe
    i've gained since starting recovery and i can't cope with it
    i'm scared that if i eat properly i'll never stop getting bigger
    my work trousers don't fit any more and i want to give up on the plan
    they say i need to put more on but i already feel too big
    my body is changing so fast and i hate it
    i've gone up two sizes since treatment
    what if my set point is somewhere i can't live with
    everyone keeps saying weight gain is good but it feels unbearable
    i know i have to get bigger to get better and i can't accept it
    my bra doesn't fit since i started eating again
    will the gaining ever stop
    none of my trousers do up since i started the meal plan
    everyone says i need to gain but i cant handle my body getting bigger
    recovery belly is real and i hate it
    im eating more like they told me and my face is already rounder`,
  weighing: `
    i step on it every time i go to the bathroom
    it was up this morning and now the day is ruined
    the number decides what kind of day i have
    i got the scales back out of the loft
    i keep wrapping my fingers round my wrist
    i feel for my collarbones all day
    i lift my top at every mirror i pass
    nurse said my weight out loud
    dying to know what i weigh
    checked five times today and got five different readings
    i keep trying on the same jeans to test
    i take photos of my stomach every morning to compare
    up two pounds overnight, how
    i accidentally saw the figure on my notes
    i weighed myself and now i feel awful
    the number went up and i don't understand why
    i can't stop getting on the scales
    i really want to check my weight
    i keep feeling my hip bones to make sure they're there
    got weighed at the doctors and saw it
    i check my stomach in the mirror about fifty times a day
    i was up a pound this morning and i've felt sick all day
    i told myself i wouldn't get on the scales and i did
    should i weigh myself, i haven't in a week and it's driving me mad
    i measure my waist every morning
    ive been on it four times since this morning and its different every time
    the scale went up even tho ive been so careful
    i hopped on the scales at my friends house, big mistake
    up 0.4 since yesterday and i know its stupid but my day is over`,
  comparing: `
    my friend only had a salad and i had a burger
    i'm always the one eating the most at the table
    every girl on my feed has a flat stomach
    i scan every room to see if i'm the biggest
    my sister can eat anything and stay tiny
    fell down a hole of what i eat in a day videos
    my flatmate forgets to eat and i'm so jealous
    his ex is half my size
    i can't eat more than the person next to me
    my colleague skips lunch so why do i need it
    been scrolling fitness accounts for two hours and feel like dirt
    saw a really thin woman on the train and it set me off
    he left food on his plate and i cleared mine
    everyone else in recovery online looks better than me
    all my friends are so much thinner than me
    my sister hardly eats anything and i feel like a pig next to her
    i've been on tiktok for hours looking at perfect bodies
    there's a girl at my gym with the body i want
    i ate more than my boyfriend did and i can't stop thinking about it
    everyone at lunch had less than me
    i look at every woman i pass and rank myself
    my cousin has lost so much weight and i feel like a lump beside her
    i can't stop looking at what everyone else has on their plate
    my roommate lives on salad and i feel greedy for having dinner
    my sister left half her plate and i finished mine
    my best friend barely eats and shes so tiny and i feel like a giant next to her
    she had a salad. i had chips. i want to disappear
    my twin is two sizes smaller than me and everyone notices`,
  'missing-old-body': `
    found pictures from when i was ill and i want to go back
    i was so much smaller two years ago
    i kept my sick clothes and tried them on
    people were nicer to me when i was thin
    my phone showed me a memory from my lowest
    i miss my bones
    i used to have so much control and look at me now
    i keep looking at how i looked at uni and wishing
    grieving the body i had before
    i'd give anything to be that size again
    nobody worries about me now that i look normal, i miss it
    i miss being as small as i was
    i was looking through my camera roll from when i was really ill and i want it back
    i found my old jeans and can't believe i used to fit them
    i looked so much better two years ago
    i know i was miserable then but at least i was tiny
    facebook memories showed me 2019 me and i want her back
    i keep looking at photos from last summer when i was at my smallest
    tried on my old prom dress. mistake
    sometimes i wish i was still as ill as i was in year 11`,
  comments: `
    my aunt said i look well and i know what that means
    a man shouted something about my size from a van
    dad asked if i really needed seconds
    someone at work asked when i'm due
    my boyfriend poked my belly and laughed
    mum looked me up and down and said nothing
    grandma said i've filled out
    colleague goes wow someone's hungry at my lunch
    my kid told me i have a squishy tummy
    they said i look so much healthier now
    the waiter joked about me finishing it all
    my brother made pig noises when i got a snack
    got told i have such a pretty face
    my friend said she wishes she had my appetite
    mother in law raised her eyebrows at my plate
    he said i was more attractive before
    my mum said i've put on weight
    a guy at work said he's surprised i eat so much
    my grandad called me a big girl in front of everyone
    someone said i look really well and i want to cry
    my husband asked if i was really going to eat all that
    a customer asked if i was expecting
    my friend said i look so much better with some meat on me
    my dad made a joke about my portion at dinner
    my mother in law said i was brave to wear that dress
    my coach told me i'm looking a bit soft
    someone at the pub said i've got a healthy appetite
    my nan said i was such a slim child
    my nan pinched my arm and said someones been enjoying their food
    my coworker said "you're looking healthy!" and i've been spiralling ever since
    my cousin goes "you're going back for more?" in front of everyone
    grandad at lunch, "you've got a good appetite"
    uncle at dinner: "still got a good appetite i see"
    the lady at the checkout said "having a party?" and it was all just for me
    my dad called me chunky as a joke`,
  'diet-talk': `
    the whole office is on a january diet
    my mum's started the weight loss jabs and won't stop going on about it
    all my friends talk about is what they're not eating
    my sister is doing keto and it's all i hear
    every advert is for slimming injections
    the group chat is all about getting bikini ready
    my husband's fasting and i have to eat dinner alone
    they keep calling the biscuits naughty at work
    everyone around me is shrinking on purpose and i'm meant to eat more
    my housemate announces her calories at every meal
    colleagues have started a weight loss competition
    my best friend is on ozempic
    my friends won't stop talking about their diets
    my mum is always on about how little she's eaten
    half my office is on mounjaro
    my girlfriend has started counting calories and tells me all of them
    it's new year and everything is about losing weight
    my sister's on a juice cleanse and keeps sending me updates
    everyone at work is doing slimming world and its all they talk about
    my mums on the jabs now and keeps telling me how she forgets to eat
    cant open tiktok without someone telling me about their calorie deficit`,
  praised: `
    everyone keeps telling me how great i look and i'm the sickest i've been
    people keep asking what my secret is
    got complimented on losing weight and now i can't stop
    my doctor congratulated me on the loss and has no idea how i did it
    they praise my willpower when i don't eat
    mum said she's proud of how slim i've got
    the thinner i get the more compliments i get
    a coworker said keep it up, you look amazing
    everybody admires how disciplined i am and it's killing me
    everyone says i look incredible and they don't know i'm starving
    my boss asked for my diet tips
    people have been so much nicer and keep congratulating me on the weight loss
    my family keep saying well done for getting so slim
    lost a lot of weight from being ill with this and people keep saying how good i look
    my aunt said whatever im doing its working. what im doing is not eating`,
  intimacy: `
    i flinch when my partner touches my waist
    we haven't had sex in months because i can't be seen
    i keep my top on in bed
    i can't date looking like this
    he says i'm beautiful and i think he's lying
    i cancelled a date because he'd see i'm bigger than my photos
    i can't stand being hugged in case they feel my body
    who would ever want me naked
    i get changed in the bathroom so my wife doesn't see
    my girlfriend thinks i don't fancy her but it's me i can't stand
    i only let him near me in the dark
    i can't let my boyfriend touch me any more
    i avoid sex because of my body
    i'm too ashamed of my body to go on dates
    my wife put her arm round my middle and i pulled away
    i don't want him to see me without clothes
    i wont let my husband see me with the lights on
    my gf tried to cuddle me and touched my stomach and i froze
    ive started seeing someone and im terrified of him seeing me undressed`,
  'physical-symptom': `
    my hair comes out in handfuls
    i'm freezing even under two duvets
    haven't had a period since spring
    my teeth have gone really sensitive
    i haven't been to the toilet properly for a week
    the room spins a bit when i stand up
    my nails keep breaking and i bruise so easily
    my cheeks and jaw are puffed up
    i get acid coming up all the time
    my ankles have puffed up since i started eating more
    brain fog is so bad and my hands are always blue
    there's fine hair growing on my arms
    i get night sweats and my legs ache
    my hair's falling out loads
    i'm always so cold and tired
    my period hasn't come for four months
    my teeth hurt when i drink anything
    i keep getting head rushes
    i'm so constipated and my skin is awful
    clumps of hair in the shower drain this morning
    im cold all the time and my hair is getting really thin
    my fingers keep going white and im so cold
    havent had a period in half a year, is that bad`,
  hormones: `
    the week before my period i could eat the house
    pms makes all of this ten times worse
    i'm due on and so bloated and craving everything
    menopause has changed my body and the old thoughts are back
    my period came back and i feel like i've failed at being ill
    it's always worse at this time of the month
    i have pcos and my hunger is all over the place
    perimenopause is wrecking my eating
    hormones are making me ravenous and weepy
    my period's due and i can't stop eating
    i always feel huge and out of control the week i'm on
    since the menopause it's all come back
    is it normal for urges to be worse around my cycle
    always get like this right before my period`,
  unwell: `
    i've had a stomach bug and part of me is glad
    got covid and lost my appetite and the ed loves it
    how do i keep to my meals when i have flu
    been ill in bed all week so i feel i shouldn't eat
    i have a cold and it's the perfect excuse not to eat
    my ibs is flaring and i'm scared of every food
    chronic pain means i can't move much and i feel i don't need food
    had my wisdom teeth out and can't eat properly, it's stirring things up
    i'm coeliac and having to check everything feeds the disorder
    i've got the flu and haven't wanted food and i kind of like it
    i've been off sick and lying down all day so eating feels wrong
    i had food poisoning and it's kicked everything off again
    i've got tonsillitis and it's an easy reason not to eat
    ive had a sickness bug for two days and now i dont want to start eating again`,
};
