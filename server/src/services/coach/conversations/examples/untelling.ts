/** Messages that name no situation. Without them, every message would resemble something. */
export const UNTELLING_EXAMPLES = `
  i suppose that could be it
  that is what i was thinking
  not since this morning
  a bit of both really
  it depends on the day
  probably my sister
  in my bedroom
  on the sofa watching telly
  about an hour ago
  i would tell her it's not her fault
  i'd say be kind to yourself
  that she deserves better
  nothing in particular
  it's hard to explain
  it's a long story
  hang on a second
  give me a minute
  i see what you mean
  i never thought of it like that
  that's one way of looking at it
  i've got a blanket and the cat
  i can see a lamp, a cup and the door
  music helps sometimes
  i could do some drawing
  maybe tomorrow
  we'll see
  same as always
  all of it to be honest
  mostly the evenings
  just stuff
  so anyway
  can i ask you something
  guess what
  something happened today
  there's a thing i need to say
  i went to town and then came home
  my sister is coming over later
  i'm on the bus
  just got in from work
  it was my brother's idea
  he said he would
  she is at work till six
  they live quite far away
  i have a dog called max
  it's raining here
  i like reading and crochet
  my friends and my freedom
  being able to travel
  i kept busy and rang a friend
  what do you mean
  say that again
  like what
  and then what
  it is what it is
  you know how it is
  today was a day
  i did the thing
  it's the same thing as before
  i don't really want to go into it
  that one
  i think it started when i was at school
  no one thing, it all just built up
  i'm going to put a film on
  i'll write it down
  i've moved to the other room
  asdf jkl
    yeah that sounds about right
    i guess i could try the other room
    not for a while
    it was around lunchtime
    my mum mostly
    work i think
    i'd probably give her a hug
    i'd tell them they're doing their best
    that i'm going to lose everything
    that people would leave
    going out without worrying
    just being normal
    watching something on netflix
    i've made a cup of tea
    ok i'm sitting down now
    i texted her
    i'm wrapped up in bed
    it's a bit easier now
    that's a good question
    i'll have a think
    i don't know how to put it
    well sort of but not exactly
    there's more to it than that
    you won't believe what happened
    i went to see my friend today and we talked for a while
    i start a new job on monday
    we're going to my dad's at the weekend
    the train was late again
    my cat is sitting on me
    i've been watching a lot of tv
    she was just really nice about it
    it was more than i usually have
    not having anyone to check in with
    my boss was in a mood
    i'd say she's being too harsh on herself
    it's a jacket potato
    money and work mostly
    they were just chatting
    i went there last week with my brother
    he's usually back around seven
    i'm going to sit in the garden for a bit
    my sister got engaged
    i've got a day off tomorrow
    i had a shower and put my pyjamas on
    we were talking about it earlier`;
