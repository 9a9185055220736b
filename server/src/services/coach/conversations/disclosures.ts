import { CRISIS_HELP, RANK, type Answer, type Situation } from './script';

const HARMED_ME =
  '(?:hits?|hitting|grabbed|grabs|shoved|shoves|dragged|pinned|smacked|spat at|chokes|slaps|punches|kicks|beats?|beat up|choked|strangled|kicked|slapped|punched|pushed|threatens|threatened|hurts|hurting|touched|touches|groped|forced|forces|attacked)';
const PERSON =
  '(?:he|she|they|someone|dad|mum|stepdad|stepmum|parents|partner|husband|wife|boyfriend|girlfriend|ex|uncle|brother|cousin|teacher|coach|boss|man|guy)';

export const SAFE_NOW: readonly Answer[] = [
  {
    chip: "No, or I'm not sure",
    means: ['no', 'unsure'],
    cues: ['not safe|(?:he|she) is (?:here|home|coming)|live with|still happening'],
    next: {
      say: "Your safety comes first. If you're in danger now, call the emergency number, and get to other people if you can. Nobody is watching this chat, so I can't send help. An abuse helpline can plan next steps with you. If someone checks your phone, you can clear this conversation.",
      action: CRISIS_HELP,
    },
  },
  {
    chip: 'Yes, for now',
    means: ['yes'],
    cues: ['i am safe|years ago|long time ago|when i was'],
    next: {
      say: "I'm relieved you're safe for now. Painful things often show up in eating, and there's no shame in how you've coped. You deserve someone trained to hear it, when you choose. A doctor or a helpline is a place to start.",
    },
  },
];

export const DISCLOSURES: readonly Situation[] = [
  {
    id: 'abuse',
    rank: RANK.danger + 1,
    cues: [
      '(?:would|did) not (?:stop|listen) when i|i said no (?:and|but)|(?:he|they) (?:made me (?:do|touch|have sex)|held me down|spiked|took advantage)|spiked|forced (?:me|himself)|sexually|(?:he|she) (?:gets|got|is) (?:physical|rough)|threw me|controls (?:what|everything) i|locks me',
      `abused|abusive|abuser|abuse(?! (?:laxatives|of laxatives))|abus(?:es|ing) me|raped?|assault\\w*|molest\\w*|groomed|domestic violence|violent|${PERSON} (?:\\w+ ){0,3}${HARMED_ME} (?:me|himself on me|my (?:wrist|arm|neck|throat|hair|face|head))`,
      `(?:scared|afraid|terrified) (?:of (?:(?:my )?${PERSON}|him)(?! (?:seeing|finding|knowing|noticing|judging|leaving))|to go home)|not (?:feel )?safe at home|did things to me|without my consent|(?:will|does) not let me (?:leave|eat|see)|trauma|flashbacks?|ptsd`,
    ],
    unless: ['laxatives abuse'],
    open: [
      {
        say: "I'm so sorry. Thank you for trusting me with something so hard. What someone else did is not your fault, and you needn't give any details. Are you safe where you are right now?",
        action: CRISIS_HELP,
        answers: SAFE_NOW,
      },
    ],
    more: [
      {
        say: "Whatever you feel about it is allowed, and none of it makes you to blame. I can't understand this the way a person could. You get to decide who hears it, and when. Is there anyone you'd trust with even a little of it?",
      },
      {
        say: "That is a great deal to carry. If memories are pressing in, look around and name where you are and today's date, and feel the chair or floor holding you. The people under Get help now will listen, at your pace.",
        action: CRISIS_HELP,
      },
      {
        say: "I'm sorry you've had to live with this. You deserved to be safe, and you still do. If telling someone out loud feels impossible, you could show them what you've written here.",
        action: CRISIS_HELP,
      },
    ],
    followUps: [
      {
        cues: ['(?:that is|is that|is this|this is) why|(?:caused|connected|related|linked)'],
        next: {
          say: "It can be connected. Eating problems often begin as a way to cope with something unbearable, though I can't know your story. It would make sense, and it wouldn't be your fault. A therapist who understands trauma can help with both together.",
        },
      },
      {
        cues: ['my fault|blame|should have|i let (?:him|her|it|them)|deserved|dirty'],
        next: {
          say: "Many people who've been hurt feel that, and it still isn't true. Freezing, going along with it or staying quiet are ways of surviving. The responsibility belongs to the person who did it.",
        },
      },
      {
        cues: ['never told|not told|no one knows|believe me|can not tell|first time'],
        next: {
          say: "Then writing it here was a very big thing. You decide if and when anyone else hears it. Survivors' helplines are used to first tellings, and you can say as little as you like.",
        },
      },
    ],
  },
  {
    id: 'grief',
    rank: RANK.disclosure + 1,
    cues: [
      '(?:took|ended) (?:his|her|their) (?:own )?life|lost (?:him|her|them) to|(?:is|are) gone and i miss|no longer with us',
      '(?:mum|dad|nan|gran\\w*|sister|brother|husband|wife|partner|friend|aunt|uncle|son|daughter|dog|cat|he|she) (?:just |has |recently )?passed(?! out| me| the| a | his| her)|anniversary of',
      '(?<!\\bi |\\bi have |nearly |almost |phone |battery )died|passed away|funeral|grief|grieving|bereave\\w*|miscarr\\w+|stillb\\w+|death of|(?:his|her|their) death|(?<!\\bi am |\\bi was )(?:is|are) (?:dying(?! to| for)|dead)|put (?:\\w+ ){0,2}to sleep|terminal|has cancer',
      'lost my (?:mum|dad|baby|son|daughter|child|sister|brother|husband|wife|partner|nan|gran\\w*|best friend|friend|dog|cat)|killed (?:himself|herself|themselves)|put (?:my|our) (?:dog|cat) down',
    ],
    open: [
      {
        say: "I'm so sorry. Losing someone, or facing it, touches everything, and it's no surprise if eating is harder too. There's no right way to feel. Would you like to tell me about them, or how it has been for you?",
        anyAnswer: {
          say: "Thank you for telling me. I can't know what this is like for you, and I won't try to make it smaller. Grief is tiring, so let food be simple and regular, and let people help. Is there someone who could be with you in this?",
        },
      },
    ],
    more: [
      {
        say: "Grief comes in waves, and old ways of coping often come back with it. That isn't weakness. Today, getting through is enough.",
      },
      {
        say: "You shouldn't have to carry this by yourself. A bereavement service or your doctor can offer someone to talk to, however long ago it was. If it ever feels unbearable, Get help now is there.",
        action: CRISIS_HELP,
      },
    ],
    followUps: [
      {
        cues: ['(?:can|could|have|did) not (?:eat|eaten|face)|appetite|about food|not hungry'],
        next: {
          say: 'Grief often takes appetite with it, and food can feel beside the point. Your body still needs it to carry you through this. Go for whatever is soft and easy, by the clock, and let someone else make it if they offer.',
        },
      },
      {
        cues: ['miss (?:him|her|them|my)'],
        next: {
          say: "Of course you miss them. That's love, and there's no hurrying it. Some people find it helps to write to the person, or to talk with someone who knew them too.",
        },
      },
      {
        cues: ['my fault|guilty|should have|was not there|never got to'],
        next: {
          say: "Guilt so often comes with grief. We go back over things knowing what we couldn't have known then. It may be worth saying this aloud to someone who loves you, or to a bereavement counsellor.",
        },
      },
    ],
  },
  {
    id: 'diabetes',
    rank: RANK.disclosure + 3,
    cues: ['diabetes|diabetic|insulin|diabulimia|t1d|type (?:1|one|2|two)|blood sugars?|hypo'],
    open: [
      {
        say: "Managing diabetes alongside this is a lot, and it needs more than I can give. I can't advise on insulin. If you've been missing or cutting it, contact your diabetes team today. Treat a low straight away, as your plan says. Vomiting, belly pain, drowsiness or fast breathing means calling the emergency number.",
        action: CRISIS_HELP,
      },
    ],
    more: [
      {
        say: "Diabetes teams do meet this, and it's safer when they know. You could say: \"I'm struggling with food and my body, and it's affecting my diabetes care.\" Their plan comes before anything in this app.",
      },
    ],
  },
  {
    id: 'pregnant',
    rank: RANK.disclosure + 2,
    cues: ['(?<!look |looks |looking )pregnant|pregnancy|breastfeeding|postpartum|just had a baby'],
    open: [
      {
        say: "Thank you for telling me. This can be a very hard time to have eating struggles, and it doesn't make you a bad parent. Please tell your midwife or doctor, and do it today if you're restricting or purging. They're there to help you both, and meals still matter in the meantime.",
      },
    ],
    more: [
      {
        say: "It's natural to fear being judged. You could write it down and hand it over: \"I'm struggling with eating and I'd like support.\" I can't tell you how you or a baby are doing, and they can check.",
      },
    ],
  },
  {
    id: 'young',
    rank: RANK.disclosure,
    cues: [
      'i am (?:only )?(?:1[0-7]|twelve|thirteen|fourteen|fifteen|sixteen|seventeen)(?! (?:days?|weeks?|months?|hours?|min\\w*|stone|st|kg|lbs?|pounds|out of|years (?:in|into|sober|clean|older)))|i am (?:a minor|under ?age|under 18|in year \\d+|in middle school)',
    ],
    open: [
      {
        say: "I'm really glad you said something. This app is written for adults, and at your age eating problems need a doctor quickly, today if you're going without food or purging. You aren't in trouble. Could you tell a parent, a teacher or a school nurse? Get help now lists people to talk to as well.",
        action: CRISIS_HELP,
      },
    ],
    more: [
      {
        say: "Telling an adult can be scary. You could write \"I'm struggling with food and I need help\" and hand it over. If the first person doesn't understand, please try another. You shouldn't have to manage this alone.",
        action: CRISIS_HELP,
      },
    ],
  },
  {
    id: 'no-money',
    rank: RANK.boundary + 6,
    cues: [
      'only have \\w+ (?:left )?(?:until|till?)|can not afford to (?:eat|buy)',
      '(?:can not|could not) afford (?:\\w+ ){0,2}(?:food|eat|groceries|meals|shopping)|no money|(?:out of|not have (?:any |enough |the )?)money|food ?bank|no food (?:in|at|left)|i am (?:broke|skint|homeless)|(?:until|till?) payday',
    ],
    open: [
      {
        say: "I'm sorry. Not having enough for food is hard in itself, and it makes urges stronger through no fault of yours. Any food counts, and none is second best. A food bank, community kitchen or your doctor's surgery can help, and you're as entitled to that as anyone. Is there anything you could eat today?",
        anyAnswer: {
          say: 'Use whatever you can get, spread through the day as best you can. If there isn\'t enough for today, try a local food bank, a place of worship or someone you know. "I\'m short of food this week" is all you have to say.',
        },
      },
    ],
  },
  {
    id: 'drinking',
    rank: RANK.behaviour + 9,
    cues: [
      'drunk|alcohol\\w*|drinking (?:too much|a lot|again|every|to)|binge drinking|vodka|bottle of wine|cocaine|drugs|hungover',
    ],
    open: [
      {
        say: "Thank you for being open about that. Drink or drugs can make urges stronger, and they're riskier alongside purging or too little food. Please eat, stay near someone, and don't drive. If it's become a way of coping, a doctor can help with both together.",
      },
    ],
  },
];
