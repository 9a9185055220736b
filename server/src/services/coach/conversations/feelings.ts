import { askAboutSuicide } from './questions';
import { CRISIS_HELP, RANK, urgeTool, type Situation, type Step } from './script';

const HEARD: Step = {
  say: [
    "Thank you for telling me. I can't follow every detail, but it sounds like a lot to hold. You don't have to fix it right now. Which would help most in the next hour: rest, company or something to eat?",
    "That sounds hard, and it makes sense that it's affecting you. Days like this can stir up urges, so keep your meals steady. What would you like more of right now: rest, company or food?",
  ],
  answers: [
    {
      chip: 'Rest',
      cues: ['rest|sleep|lie down'],
      next: {
        say: "Then let yourself stop. If a meal or snack is due, have something easy first. Drop one thing from today's list, get comfortable, and count resting as the job.",
      },
    },
    { chip: 'Company', cues: ['company|someone|hug'], next: { situation: 'lonely' } },
    { chip: 'Something to eat', cues: ['^food$|to eat'], next: { situation: 'hungry' } },
  ],
};

export const FEELINGS: readonly Situation[] = [
  {
    id: 'hopeless',
    rank: RANK.danger,
    cues: [
      'goodbye (?:world|forever|everyone)|(?:say|saying|said) (?:my )?goodbyes?|my last (?:night|day|message)|next life|no more pain|out of my misery|(?:want to|going to|go and) die(?! of| from| laughing)|end(?:ing)? (?:things|it all|myself)|break from (?:life|existing)',
      'wish i (?:could|would) (?:just )?(?:sleep|vanish|stop|not)|(?:sleep|asleep) (?:forever|and (?:not|never))|not want to (?:be here|wake|exist|do this any)|had enough of (?:everything|life|it all)|beyond help|lost cause|trapped|nothing left(?! in the)|no reason to|not see (?:a|any) (?:way|future|end)|always (?:going to )?be like this|(?:be|stuck) like this forever|not care (?:what happens|anymore|about anything)|at the end of my|rock bottom',
      'hopeless|no hope|(?:what is|no|not see (?:the|a|any)) (?:even )?(?:the )?point(?! (?:of|in) (?:eating|this app|you|urge|the tool))|pointless|no way out|no future|nothing (?:matters|will ever|to live|ever (?:helps|changes|gets))',
      'can not (?:do|take|handle|stand|bear|live like|keep doing|keep living like) (?:this|it)(?: \\w+)? (?:anymore|any more|much longer|any longer)|can not (?:go on|carry on|keep going|live like this)',
      'never (?:going to |ever )?(?:get|be|getting) (?:better|ok|free|normal|happy)|never (?:going to )?recover|(?:want to|going to|i|just|ready to|have) (?:give|given) up(?! on me| (?:on )?(?:sugar|carbs|bingeing|purging|(?:the|my) (?:meal )?plan))|giving up|burden|better off without',
      'want (?:it|this|everything) (?:all )?to (?:stop|end|be over)|disappear|(?:tired|sick) of (?:living|life|existing|being alive|everything)|done with (?:everything|life|it all)|hate my life|no one would (?:care|notice|miss)|why (?:even )?bother|i am (?:so |just )?done$',
    ],
    open: [
      askAboutSuicide([
        "That sounds so heavy, and I'm glad you said it. When people feel this worn down, they sometimes think about ending their life, so I'd like to ask plainly. Are you having thoughts of suicide?",
        "It sounds as though it's still very dark. Things can change during a conversation, so I'm asking again. Are you having thoughts of suicide now?",
      ]),
    ],
    more: [
      {
        say: "Being tired of fighting doesn't mean you can't get better. Many people recover, some after many years and many tries. You needn't believe that today. Could you let a doctor know how low you've been?",
      },
      {
        say: "Let's keep it very small: something to eat if it's due, somewhere warm, and one message to one person. The lines under Get help now are for feeling like this too. It needn't be an emergency.",
        action: CRISIS_HELP,
      },
    ],
    followUps: [
      {
        cues: ['no one|not have any(?:one|body)|someone to care|alone'],
        next: {
          say: "That's a very lonely place to be, and wanting someone to care is as human as it gets. The lines under Get help now are answered by people who chose to be there for this. You needn't be in danger to call or text.",
        },
      },
    ],
  },
  {
    id: 'shame',
    rank: RANK.feeling + 6,
    cues: [
      'liar|(?:terrible|bad|awful|horrible) (?:mum|dad|parent|person|friend|wife|husband|daughter)',
      'embarrassment|selfish|slob|lazy',
      'mortified|ridiculous|dirty|repulsive|revolting|vile|unlovable|waste of space|hate (?:me|who i am)|can not (?:stand|forgive|believe) myself|(?:angry|mad|furious|annoyed|disappointed) (?:at|with|in) myself|why can not i (?:just )?be normal',
      '(?:be|is|are) (?:so )?disappointed|(?:do|did) not deserve|feel like a (?:pig|failure|fraud|monster)',
      'ashamed|shame|guilty|guilt|disgusting|disgusted|gross|embarrassed|humiliated|pathetic|worthless|useless|failure|(?:hate|hating|loathe|despise) myself|self (?:hatred|loathing)',
      'i am (?:such |so |just )?(?:an? )?(?:weak|stupid|broken|mess|pig|idiot|loser|freak|disappointment)|wrong with me|not good enough|let (?:everyone|myself|them) down',
    ],
    why: 'Shame grows in secret, and eating problems are usually kept secret. It feels as though it should keep you in line, but it tends to fuel the very things you feel ashamed of. Kindness is more useful than it sounds.',
    lessonId: 'L25',
    open: [
      {
        say: "That's a painful way to feel, and it took something to say it. Struggling doesn't make you a bad or broken person. If a friend told you they felt this way, for the same reasons, what would you say to them?",
        anyAnswer: {
          say: "It's often far easier to be fair to someone else. You don't have to feel kind towards yourself to act kindly. Choose one thing you'd do for that friend, such as a blanket or a proper meal, and do it for you.",
        },
      },
    ],
    more: [
      {
        say: 'Try describing what happened with no insults in it, as a camera would see it. "I had a hard evening" is a fact. "I\'m a bad person" is shame talking, and you needn\'t take its word.',
      },
      {
        say: "Shame shrinks when it's met by someone who doesn't flinch. Is there one person you could tell a small part of this?",
      },
    ],
  },
  {
    id: 'anxious',
    rank: RANK.feeling + 4,
    cues: [
      'switch off|wound up|jittery|dread|dreading|scares me|frightened|scary|uneasy|tense',
      'anxious|anxiety|panic|panicking|panicky|freaking out|on edge|nervous|scared|afraid|terrified|worried|worrying|spiral\\w*|overthinking|calm (?:me )?down|(?:mind|thoughts|head) (?:is |are )?(?:racing|will not stop)',
    ],
    why: 'Anxiety is your body preparing for a threat, even when the threat is a thought. It narrows attention and makes familiar habits more tempting. Being short of food or sleep turns it up.',
    lessonId: 'L24',
    open: [
      {
        say: "That's a horrible feeling. Let's steady things a little. Press your feet into the floor, look around, and name three things you can see. Let your next breath out be slow and easy. What's the worry saying?",
        action: urgeTool('other'),
        anyAnswer: {
          say: "No wonder you feel on edge, with that going round. You don't have to settle it now. Ask whether there's one thing you can do about it today. If so, do only that. If not, write it down and come back to the room you're in.",
        },
      },
    ],
    more: [
      {
        say: "You needn't make the anxiety go before you carry on. Hold something with a texture and describe it to yourself in detail. And check when you last ate, since an empty body feels more afraid.",
      },
      {
        say: 'Some people find gentle, paced breathing steadying, and the tool can set the pace. Stop if it makes you dizzy. If anxiety is with you most days, a doctor can help with that too.',
        action: urgeTool('other'),
      },
    ],
  },
  {
    id: 'lonely',
    rank: RANK.feeling + 5,
    cues: [
      'invisible|ignor(?:ed|es|ing) me|^(?:i am )?(?:all )?(?:by myself|on my own)|homesick|miss (?:my|having) (?:friends|family|someone)|no one (?:texted|called|replied|came)',
      'not see (?:my )?(?:friends|anyone)|push(?:ing|ed)? (?:everyone|people) away',
      'lonely|loneliness|(?<!eat |eating |home )alone|isolated|isolating|no one (?:\\w+ )?(?:understands|cares|gets|to talk|likes|loves|knows)|no friends|have no one|left out',
    ],
    why: 'Eating problems pull people away from others, through secrecy and avoided meals, and then offer themselves as company. Small, low-effort contact starts to turn that round.',
    lessonId: 'L38',
    open: [
      {
        say: "Feeling alone with this hurts, and I'm glad you wrote. I'm automated, so I'd love you to have a person as well. Is there anyone you could send a small message to, even about nothing much?",
        answers: [
          {
            chip: "There's nobody",
            means: ['no'],
            cues: ['no one|no friends|asleep|bother'],
            next: {
              say: "I'm sorry. That's hard, and it says nothing about your worth. Many people know this feeling. If you'd like a voice, the lines under Get help now are for lonely times too.",
              action: CRISIS_HELP,
            },
          },
          {
            chip: 'Maybe one person',
            means: ['yes', 'unsure'],
            cues: ['friends?|sister|brother|mum|dad|partner|(?:flat|house|room)mates?'],
            next: {
              say: 'One is enough. Try "Thinking of you, how\'s your day been?" or, if you can, "I\'m a bit low, are you free?" Send it before you\'ve had time to polish it.',
            },
          },
        ],
      },
    ],
    more: [
      {
        say: 'Being near people can help even without talking: a shared room, a library, a radio voice. Eating disorder charities also run groups, some online, where you can listen without speaking.',
      },
    ],
  },
  {
    id: 'low',
    rank: RANK.feeling + 2,
    cues: [
      'hurts to feel|worse than yesterday|^not (?:great|good)|left behind',
      'in bed all day|not (?:showered|left the house)|no interest',
      'heartbroken|devastated|gutted|sobbing|blue|meh|dead inside|hollow|hurting|in pain|feel nothing|feel (?:so )?(?:lost|off|weird|heavy|broken)|not (?:doing|feeling) (?:so |too |very )?(?:well|good|great)|everything sucks|life sucks',
      'sad|depressed|depression|miserable|unhappy|crying|cried|cry|tears|upset|numb|empty|(?:feel|feeling|so|really|very|bit|am) (?:low|down|flat)|out of bed',
      '(?:feel|feeling|felt) (?:\\w+ )?(?:like )?(?:shit|shitty|crap|awful|terrible|horrible|bad|rubbish|worse)|not (?:ok|good|great|doing (?:well|good|great|ok))$|i am not ok',
    ],
    why: 'Low mood and eating problems feed each other. Irregular eating, poor sleep and secrecy all drag mood down, and low mood makes urges stronger. Steady meals are one of the few levers that help both.',
    lessonId: 'L21',
    open: [
      {
        say: "I'm sorry you're feeling like this. You don't have to talk yourself out of it. Has something happened, or has it been like this for a while?",
        answers: [
          {
            chip: "It's been a while",
            cues: ['a while|weeks|months|years|ages|always|long time|every day'],
            next: askAboutSuicide(
              "That's a long time to feel this way, and it's worth telling a doctor, because it can be helped. When low mood goes on, I always ask this plainly. Are you having any thoughts of suicide?",
            ),
          },
          {
            chip: 'Something happened',
            cues: ['^something happened$'],
            next: {
              say: "I'm sorry. Tell me as much or as little as you like. What happened?",
              anyAnswer: HEARD,
            },
          },
        ],
        anyAnswer: HEARD,
      },
    ],
    more: [
      {
        say: 'On a low day, aim low on purpose. Eat something, open a window, and get under something warm. Crying is allowed. Doing one small thing often comes before feeling like it.',
      },
    ],
  },
  {
    id: 'stressed',
    rank: RANK.feeling + 1,
    cues: [
      'drowning|suffocating|breaking (?:point|down)|breakdown|meltdown|losing (?:it|my mind)|going (?:crazy|mad|insane)|shattered|knackered|worn out|no energy|so much (?:going on|to do)|all going wrong|everything (?:is|feels|has gone) (?:\\w+ )?(?:wrong|hard|awful|shit|a mess)|not coping',
      'stress|stressed|stressful|overwhelmed|overwhelming|too much|exams?|deadlines?|pressure|burnt out|burned out|exhausted|tired(?! of)|drained|can not cope|falling apart',
      '(?:bad|rough|hard|awful|terrible|long|horrible|shit|worst) (?:day|week|night|morning)|today (?:was|has been|is) (?:\\w+ )?(?:bad|rough|hard|awful|horrible|shit|a lot)|today sucked',
    ],
    why: "Stress and tiredness make familiar responses easier and new ones harder, and busy days squeeze out meals. So urges often rise at these times. It isn't a sign that you're going backwards.",
    lessonId: 'L15',
    open: [
      {
        say: "That sounds draining. When there's too much on, meals slip and urges get louder, so protect your next meal first and make it an easy one. What's taking the most out of you?",
        anyAnswer: HEARD,
      },
    ],
    more: [
      {
        say: "Write down everything that's pressing, then circle the one thing that really must happen today. Good enough is the aim, for that and for recovery.",
      },
    ],
  },
  {
    id: 'angry',
    rank: RANK.feeling + 3,
    unless: [
      '(?:they|theyll|he|she|parents|mum|dad) (?:will |would |is going to |are going to )?be (?:so )?(?:angry|furious|annoyed)',
    ],
    cues: [
      'angry|furious|fuming|livid|seething|pissed|annoyed|frustrated|frustrating|rage|raging|so mad|mad at|fed up|not fair|unfair|want to scream',
    ],
    why: "Anger that has nowhere to go often gets turned inwards, and can come out as an urge. Giving it words lets it be about what it's really about.",
    lessonId: 'L22',
    open: [
      {
        say: "You're allowed to be angry. It often means something mattered, and it needn't be taken out on you or your meals. Say it here, as bluntly as you like. What happened?",
        anyAnswer: HEARD,
      },
    ],
    more: [
      {
        say: "Try writing the message you'd never send, with nothing held back, then delete it. When the heat has dropped, you can decide whether anything needs saying for real.",
      },
    ],
  },
  {
    id: 'bored',
    rank: RANK.feeling,
    cues: ['bored|boredom|restless|nothing to do|distract me|distraction'],
    open: [
      {
        say: "Empty time leaves a lot of room for urges. First, if you're hungry or a meal is due, eat. After that, pick something that needs your eyes and hands, such as a puzzle, drawing or messaging a friend.",
        action: urgeTool('other'),
      },
    ],
    light: true,
  },
  {
    id: 'needs-to-talk',
    rank: RANK.vague + 1,
    cues: [
      'will you (?:still )?be (?:here|there)',
      '(?:need|want) (?:someone )?to (?:talk|vent|rant|chat)|can (?:we|i) (?:talk|vent|chat)|just listen|talk to me|stay with me|keep me company',
    ],
    open: [
      {
        say: "Of course. Say it however it comes out. I'm automated and won't catch everything, but putting it into words can help by itself. What's on your mind?",
        anyAnswer: HEARD,
      },
    ],
  },
];
