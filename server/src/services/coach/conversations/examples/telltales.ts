/**
 * Words and short phrases that point to each situation, beyond those in its examples. None decides
 * alone: each adds to the resemblance.
 */
export const TELLTALES: Record<string, string> = {
  'binge-urge': `want to eat, need to eat everything, going to eat, about to, tempted, craving, calling me,
    calling my name, fridge, cupboard, kitchen, freezer, leftovers, chocolate, biscuits, cake, ice cream,
    order, delivery, go and buy, shop, resist, sitting there, in the house, home alone, gone to bed,
    eat it all, the rest of, talk me out, coming on, can not stop thinking, so close, all i want, raid`,
  'mid-binge': `right now, still eating, as i type, typing this, in the middle, halfway, keep going, can not stop,
    started, another, currently, mouth full, hand in, on my third, going back for, i am eating`,
  binged: `just ate, ate everything, ate so much, ate too much, whole, entire, wrappers, empty, packets, and then,
    lost control, could not stop, finished, demolished, all of it, ended up eating, until it hurt, feel sick,
    tasting, gone, in one go, went through, ate loads, ate all, overdid, overate, stuffed myself`,
  'binge-pattern': `every night, every evening, every time, every day, always end up, whenever, most nights, weekends,
    all day and then, cycle, in secret, hide food, stash, takes over, switch, autopilot, trance, control around,
    until i, comfort, numb, for years, keep eating, willpower, addicted, after work, when i am alone, overeating`,
  'morning-after': `last night, woke up, this morning, yesterday, morning after, breakfast, today, face the day,
    hangover, back on track, after last night, next day, puffy, binged last`,
  'binge-cost':
    'spent, spending, money, quid, dollars, debt, overdraft, bank, rent, wages, takeaways, deliveroo, wasted on food, cost me, credit card',
  'food-thoughts': `thinking about food, think about, stop thinking, on my mind, obsessed, concentrate, focus, recipes,
    mukbang, videos, menus, planning, next meal, eat next, constantly, noise, headspace, all day, preoccupied, dream`,
  'food-around': `in the house, in the office, brought in, left out, on the counter, baked, keeps buying, bought, gave me,
    gift, keep in, throw out, around food, surrounded, supermarket, shopping, trigger, work with food, on the side`,
  'some-urge':
    'urge, building, coming on, feel it, starting, give in, hold on, hold off, cave, the thing, behaviours, act on, trust myself, fight it, itch',
  'purge-urge': `bathroom, toilet, want to go, out of me, get it out, get rid, inside me, sitting in, stay in, keep it down,
    keep it in, just ate, after dinner, trying not to, go away, be empty, too late, fix it, upstairs, undo`,
  purged: `was sick, came back up, brought it up, got rid, flushed, throat, knuckles, eyes, toilet, bathroom floor,
    did not keep, did it again, afterwards, fingers, taste of sick, rinsed`,
  'purge-pattern': `after every meal, after everything, most days, every day, times a day, times a week, for years, dentist,
    enamel, bulimia, bulimic, keep anything down, laxatives, routine, spit, bathroom after`,
  'making-up': `tomorrow, make up, even it out, balance, cancel, damage, pay for, reset, liquids, juice, next few days,
    after last night, after that, so no, so i will not, extra strict, to fix, ate more, no breakfast, rest of the week`,
  'exercise-urge': `run, gym, workout, steps, miles, walk, training, rest day, day off, burn, injured, shins, knee, have to go,
    move, moving, sit still, laps, class, watch, swim, sweat, active, sedentary, get out there`,
  fullness:
    'full, stuffed, bloated, stomach, belly, waistband, digging in, tight, after lunch, after eating, after dinner, uncomfortable, feel it, sitting, burst, stretched, heavy',
  'guilt-after-eating': `i ate, i had a, ate a, had some, guilty, regret, should not have, why did i, feel awful, feel terrible,
    ruined, ruining, whole day, still thinking, ever since, normal meal, only a, punishing, let it go, wish i had not, since i ate`,
  'restrict-urge': `skip, not eat, not want to eat, not have to, not need, without eating, avoid, get out of, no one would know,
    easier, empty, control, deserve, earned, go to bed, go to sleep, cut back, eat less, not bother, hold out, put off, why i need`,
  'skipped-meal': `all i have had, only had, have not had, have not eaten, nothing since, nothing all, so far, today, coffee, latte,
    tea, skipped, missed, forgot, untouched, binned, threw away, it is 4pm, since yesterday, empty stomach, no lunch`,
  'proud-of-less':
    'proud, feel great, feel amazing, strong, discipline, under, only 500, so good today, resisted, high, buzzing, winning, fasted, hardly ate, accomplished, powerful',
  'fear-of-eating': `scared to eat, in front of me, plate, can not do it, can not eat, meal plan, add, increase, supposed to, meant to,
    have to eat, challenge, fear food, made, cooking, put butter, first bite, staring, crying, frozen, portion, snack, terrified, face it`,
  'food-rules': `rule, rules, allowed, not allowed, can only eat, only if, after 7, before 12, past, cut off, window, same, exact,
    ritual, order, clean, pure, safe foods, cut out, good or bad, must, unless, healthy, orthorexia`,
  sensory:
    'texture, textures, gag, smell, mouth, choke, choking, picky, fussy, arfid, beige, few foods, same foods, not about weight, swallow, sensory, new foods, emetophobia, brand',
  hungry:
    'hungry, hunger, starving, still want, just ate, already ate, bottomless, rumbling, appetite, never full, all the time, an hour ago, more food, normal to, allowed a snack',
  'no-appetite':
    'not hungry, no appetite, appeal, interest, cardboard, signals, cues, off my food, chore, fancy anything, sounds good, tastes of nothing',
  'what-to-eat':
    'decide, choose, pick, options, what to eat, what to have, what should i, stood in, aisle, normal portion, normal meal, ideas, how to eat, what to make, indecisive',
  counting:
    'counting, count, calories, numbers, log, logging, track, tracking, mfp, app, labels, add up, maths, total, weigh my food, macros, grams',
  'asks-for-calories':
    'how many, how much, is 1200, enough, too much, ok for, height, foot, tall, cm, should i weigh, a day, calories in, target, maintenance, burn',
  'asks-for-a-diet':
    'lose weight, quickest, fastest, best way, slim, drop, fit into, fit in, diet, plan, tone up, flat, metabolism, before my, weeks to, shed, get rid of my, low cal, tips',
  'body-image': `look, looks, looked, how i look, mirror, photo, pics, tagged, reflection, fat, huge, ugly, hate my, arms, thighs,
    face, stomach, outfit, trying on, wear, changing room, beach, saw myself, seen, skin, disgusting, my body`,
  'fear-of-change': `gain, gaining, gained, put on, bigger, tighter, do up, not fit, no longer fit, size up, since i started,
    recovery body, restored, target, never stop, changing, keep going up, overshoot, softer, outgrown`,
  weighing:
    'scale, scales, weigh, weighed, stepped on, been on it, number, went up, gone up, this morning, times today, check, checking, measure, pinch, bones, reading',
  comparing: `than me, next to her, compared, compare, jealous, envy, everyone else, she eats, barely eats, left half, so tiny,
    thinner, instagram, tiktok, scrolling, feed, other girls, her body, biggest one, eat more than`,
  'missing-old-body':
    'miss, used to be, old photos, memories, back then, years ago, last summer, smallest, lowest, when i was, want her back, go back, old me, old body, sick body',
  comments: `said, told me, asked if, called me, comment, remark, joked, laughed, pointed out, look well, look healthy, poked,
    pinched, my weight, seconds, in front of everyone, nan, aunt, filled out, said i`,
  'diet-talk':
    'everyone is, on a diet, dieting, talk about, talking about, going on about, slimming, jabs, ozempic, mounjaro, office, at work, adverts, january, group chat, her diet, their weight',
  praised:
    'compliment, compliments, keep saying, keep telling, look great, look good, look amazing, well done, congratulated, praise, my secret, lost weight, admire',
  intimacy:
    'sex, naked, touch, touched, cuddle, lights on, lights off, see me, in bed, dating, date, undress, intimate, attractive, fancy me, flinch, partner',
  'physical-symptom':
    'hair, falling out, clumps, cold, freezing, teeth, period, nails, bruises, dizzy, constipated, acid, swollen, glands, brain fog, skin is dry, aches',
  hormones:
    'period, pms, pmdd, due on, time of the month, hormones, menopause, pcos, luteal, cycle, before my period',
  unwell:
    'bug, flu, covid, virus, a cold, been ill, poorly, sickness, ibs, flare, chronic, infection, off sick, migraine, food poisoning',
  'telling-someone': `tell, telling, no idea, no clue, does not know, no one knows, secret, hiding, pretending, open up, bring it up,
    come clean, confess, thinks i am fine, double life, say it, should i tell, never told`,
  'found-out':
    'found, caught, heard me, saw me, noticed, knows, confronted, worked it out, walked in, asked me if, sat me down, suspects, onto me',
  'not-understood-by-others': `thinks it is, thinks i am, says i should, just eat, just stop, phase, attention, get it, understand, seriously,
    believe me, choice, dismissed, laughed it off, watching me, nagging, on my case, cured, dramatic`,
  'family-worry':
    'my daughter, my son, my kids, year old, mummy, asked why, copying, pass it on, end up like me, example, hurting my, putting them through, worrying about me, made her cry, my fault',
  'eating-out': `restaurant, menu, meal out, going out, taking us, invited, booked, party, wedding, christmas, holiday, brunch,
    on friday, on saturday, next week, in front of people, excuse, excuses, cancel, buffet, work do, social, in public`,
  'falling-out':
    'broke up, dumped, ended it, left me, argument, fight, row, not speaking, blocked, cheated, ex, fired, sacked, rejected, failed, shouted, walked out, fell out',
  'seeing-a-doctor':
    'gp, doctor, appointment, booked, assessment, referral, get help, see someone, professional, what to say, first session, therapy, should i go',
  'treatment-is-hard': `my therapist, my dietitian, my team, my counsellor, my nurse, session, had therapy, lied to, leaving, new therapist,
    admit me, inpatient, programme, drop out, quit therapy, disappointed in me, treatment, weigh in`,
  'no-access-to-care':
    'waiting, wait, list, months until, months till, afford, private, insurance, rejected, turned down, referral, criteria, no service, leaflet, heard nothing, not qualify',
  'not-sick-enough': `enough, worse than me, sicker, impostor, fraud, fake, valid, deserve help, not look like, normal weight, never been,
    wasting, taking a place, not that bad, making it up, real eating disorder, really ill, asking for help`,
  'asks-for-a-diagnosis':
    'does it count, is it still, is that an, is this an, do i have, sound like, name for, criteria, disorder, bulimia, anorexia, diagnosis, classed as, qualify as',
  'someone-else':
    'worried about her, worried about him, help her, help him, support, herself, himself, my friend has, i think my, she has stopped, her eating, his eating',
  'not-the-type':
    'man, guy, bloke, lad, male, men, my age, too old, teenage, young girls, should know better, people like me, stereotype, in my fifties',
  identity:
    'trans, dysphoria, dysphoric, nonbinary, non binary, gender, androgynous, feminine, masculine, transition',
  neurodivergent:
    'adhd, autistic, autism, audhd, neurodivergent, executive, hyperfocus, stimulation, interoception',
  hopeless:
    'no point, never change, no fight, given up, nothing works, rest of my life, forever, why try, no future, had enough',
  shame:
    'ashamed, pathetic, disgusting, what kind of, what sort of, person, hate myself, if people knew, bin, grown, weak, embarrassing, horrible, wrong with me, loser',
  voice: `voice, in my head, my head, my brain, eating disorder is, eating disorder thoughts, ana, loud, screaming, shut up,
    telling me, tells me, calls me, says i, bully, arguing, whisper, will not stop, relentless`,
  anxious:
    'anxious, nervous, worry, panic, dread, doom, on edge, knot, racing, something bad, something terrible, settle, shaking, wired, spiralling, what if',
  lonely:
    'alone, lonely, no one, on my own, without me, friends, phone, texted, messages, spoken to, quiet, hug, left out, by myself, anyone, company',
  low: 'sad, down, flat, grey, numb, crying, in bed, feel anything, feel nothing, enjoy, bothered, heavy, empty, lately, motivation, dark, blah',
  stressed:
    'work, busy, deadline, due, exams, shifts, so much to do, behind, juggling, full on, chaos, overwhelmed, pressure, no time, not stopped, on top of, hectic',
  angry:
    'angry, livid, furious, rage, smash, throw something, punch, wall, scream, unfair, irritable, snapping, sick of, fuming',
  bored:
    'bored, boring, nothing to do, long, dragging, fill the time, structure, take my mind off, occupy, empty day',
  night:
    'awake, sleep, asleep, 3am, insomnia, tossing, at night, this hour, still up, dark, bed, middle of the night',
  perfectionism:
    'perfect, perfectly, perfectionist, all or nothing, good enough, one mistake, mess up one, doing it wrong, further along, standards, write off, best',
  'something-heavy':
    'police, intensive care, arrested, court, hurt me, what happened, memories of, set him off, diagnosis of, evicted, scan, not safe',
  grief:
    'funeral, buried, ashes, grave, anniversary, since we lost, without my, late husband, would have been, she is gone, he is gone, vet',
  win: `first time, for once, actually enjoyed, managed, proud, did not do anything, was fine, was ok, finally, yay, in years,
    in months, without guilt, no guilt, threw out, deleted, challenged, small win, survived, all my meals, and it was, smile`,
  slip: `days gone, weeks in, months, streak, day one, square one, ruined it, threw it away, reset, undone, was doing, back where,
    wagon, start again, start over, did it again, progress, down the drain, clean`,
  'fear-of-relapse': `again, creeping, sneaking, coming back, noticed, caught myself, started, old habits, signs, sliding, slipping,
    recovered for, been well, like i used to, downhill, lately, go back there, relapse`,
  'two-minds': `part of me, not sure i want, get better, give it up, let it go, without it, who i am, identity, mine, take it away,
    take it off, comfort, keeps me safe, my friend, worth it, why recover, for them, torn, miss it`,
  'can-i-recover':
    'ever, possible, actually get better, recover, too late, years, chance, how long, get easier, always be, full recovery, go away, does anyone, hope',
  'lost-time':
    'wasted, stolen, lost years, half my life, my twenties, my teens, missed out, behind, cost me, taken from me, could have been, drop out, spent my',
  'why-urges':
    'why do i, why does, why can, come from, out of nowhere, no reason, understand why, causes, keep doing',
  'new-here':
    'downloaded, new here, first time, never talked, never used, diagnosed, have a problem, starting, day one, try this, how this works',
  'app-help':
    'subscription, cancel my, refund, account, password, reminders, notifications, charged, app, messages left, upgrade, free, delete my, settings, pay',
  'off-topic':
    'weather, capital, football, joke, homework, essay for, film, code, translate, who is, who won, poem, recipe for, news, bitcoin',
};
