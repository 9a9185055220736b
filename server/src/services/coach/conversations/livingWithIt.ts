import { COMMON_CHIPS } from './repair';
import { RANK, type Situation } from './script';

/** Where an eating problem meets the rest of a life. */
export const LIVING_WITH_IT: readonly Situation[] = [
  {
    id: 'treatment-is-hard',
    rank: RANK.feeling + 8,
    cues: ['my (?:therapist|dietitian|counsell?or|psychologist|team|nurse)|had therapy'],
    open: [
      {
        say: "Treatment asks a lot of you, and the hard patches don't mean you're failing at it. What you've just told me is worth telling them, even as a note. People who do this work expect mixed feelings and unsaid things. What's the hardest part?",
        anyAnswer: {
          say: "That makes sense. You could open with \"There's something I've been finding hard to say\", and ask what support there is between appointments. You're allowed to ask questions and to say what isn't working. Until then, keep to the plan you have.",
        },
      },
    ],
  },
  {
    id: 'family-worry',
    rank: RANK.circumstance + 4,
    open: [
      {
        say: "It hurts to see this touch people you love, and that hurt shows how much you care. You didn't choose it, and guilt won't protect them. Getting support for yourself does help them, and so can sitting down to one meal together. What worries you most?",
        anyAnswer: {
          say: "That's a painful thing to carry. They don't need you to be perfect. Something simple and true can go a long way: \"I find food hard sometimes. It isn't your fault, and I'm working on it.\" A doctor can point you to support for families too.",
        },
      },
    ],
  },
  {
    id: 'diet-talk',
    rank: RANK.behaviour + 2,
    cues: ['diet talk|(?:talking|talks?|going on) about (?:\\w+ )?(?:diets?|dieting|calories)'],
    open: [
      {
        say: "It's so hard to work at eating while the people around you do the opposite. What they're doing isn't a guide to what you need. You can mute it, leave the room, or say \"Can we talk about something else?\" Your own meals stay as they are. What does it stir up?",
        chips: ['I keep comparing myself', "I don't want to eat", 'I feel angry'],
        anyAnswer: {
          say: 'Anyone in your position might feel that. If one of them is close to you, try a quiet word: "That subject is hard for me at the moment. Could we skip it when I\'m around?"',
        },
      },
    ],
  },
  {
    id: 'praised',
    rank: RANK.behaviour + 12,
    cues: [
      'compliment\\w* (?:\\w+ ){0,3}(?:weight|loss)|(?:saying|telling me) how (?:good|great) i look',
    ],
    open: [
      {
        say: "It's lonely and confusing to be praised for something that's hurting you. They can't see what it costs, so their words aren't a reason to carry on. You still need regular meals, and a doctor should hear how things really are. Does anyone know the other side of it?",
        anyAnswer: {
          say: 'You deserve at least one person who sees the whole picture. You could say: "People keep praising me, but I\'m really struggling with food." To everyone else, "I\'d rather not talk about my body" is enough.',
        },
      },
    ],
  },
  {
    id: 'intimacy',
    rank: RANK.circumstance + 2,
    open: [
      {
        say: "Being seen or touched can feel unbearable when you're at odds with your body, and it's lonely to pull away from closeness you may want. You get to set the pace. It can help to say, \"This is about how I feel in my body, and it isn't about you.\" What kind of closeness feels all right?",
        anyAnswer: {
          say: "Start from whatever feels safe, however small, and say what's off limits for now. You don't have to like your body before you're allowed to be cared for. A therapist can help with this part too.",
        },
      },
    ],
  },
  {
    id: 'sensory',
    rank: RANK.behaviour + 3,
    cues: ['textures?|sensory|(?:scared|afraid|terrified) (?:of|i will) chok\\w+'],
    open: [
      {
        say: "That isn't fussiness. When the feel, smell or fear of food gets in the way, eating is hard work. The foods you can manage count, so have them regularly and without apology. A doctor can check on you, and refer you to someone who knows this kind of difficulty.",
      },
    ],
    more: [
      {
        say: "Nothing needs forcing. If you'd like to widen things, start very close to a food you already trust, at a calm time, and keep your usual food alongside. If the list is shrinking, please tell a doctor soon.",
      },
    ],
  },
  {
    id: 'hormones',
    rank: RANK.circumstance + 4,
    cues: ['pms|pmdd|(?:peri)?menopause|before my period|hormones|time of the month'],
    open: [
      {
        say: "Many people find that appetite, mood and how their body feels all shift with hormones, and it can stir everything up. It doesn't mean you're going backwards. More hunger needs more food, so keep meals regular and clothes comfortable. If it often hits hard, it's worth telling a doctor.",
        chips: ["I'm having an urge", 'I feel bad about my body', 'I feel low'],
      },
    ],
  },
  {
    id: 'unwell',
    rank: RANK.behaviour + 5,
    cues: ['(?:stomach|sickness|tummy) bug|norovirus|flu|covid'],
    open: [
      {
        say: "Being unwell is miserable, and an eating problem is quick to use it as an opening. A resting body still needs food. Go for whatever is easiest, by the clock, and keep drinking. If you can't keep fluids down, or have had very little for more than a day, speak to a doctor today.",
      },
    ],
  },
  {
    id: 'identity',
    rank: RANK.circumstance + 5,
    cues: ['dysphoria|dysphoric|i am (?:trans|non ?binary)'],
    open: [
      {
        say: "When your body doesn't match who you are, that distress is real, and it can get tightly tangled with eating. You deserve help with both, from people who respect your gender. Your body needs feeding in the meantime. Is there something unrelated to food, such as clothes or company, that helps you feel like yourself?",
        anyAnswer: {
          say: 'Make room for whatever helps you feel like yourself. When you look for care, it\'s fair to ask first: "Have you worked with gender and eating together?"',
        },
      },
    ],
  },
  {
    id: 'neurodivergent',
    rank: RANK.circumstance + 5,
    cues: ['adhd|audhd|autistic|autism|neurodivergent'],
    open: [
      {
        say: "That can make eating harder in ways that the usual advice misses, and it isn't for lack of trying. It's fine to build round how you work: alarms for meals, the same easy foods on repeat, and snacks where you'll see them. Tell anyone who treats you, so that they can adapt too.",
        chips: ['I keep bingeing', "I can't decide what to eat", 'Textures and smells are hard'],
      },
    ],
  },
  {
    id: 'app-help',
    rank: RANK.circumstance + 9,
    aside: true,
    light: true,
    cues: ['subscription|refund|delete my account|my password'],
    open: [
      {
        say: "I can't see or change your account from here, sorry. Profile has your subscription, reminders and account settings. If you paid through an app store, cancelling and refunds go through that store.",
      },
    ],
  },
  {
    id: 'off-topic',
    rank: RANK.vague,
    aside: true,
    broad: true,
    light: true,
    open: [
      {
        say: "I think that's outside what I can help with, sorry. I'm here for urges, meals, and the feelings around food and your body. Is any of that on your mind?",
        chips: COMMON_CHIPS,
      },
    ],
  },
];
