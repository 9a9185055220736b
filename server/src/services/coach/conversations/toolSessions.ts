import { toolReportLine } from '@companion/core/content/coach/toolReport';
import type { Outcome, UrgeType } from '@companion/core/model/records';
import { WHAT_HELPED } from './progress';
import { AFTER_PURGING, CHECK_AFTER_PURGING, STAYING_PUT } from './purging';
import { EAT_NOW, FED, HUNGRY } from './questions';
import { RANK, urgeTool, type Situation } from './script';

const EITHER = [false, true];

function reports(types: UrgeType[], outcomes: Outcome[], strong = EITHER): string[] {
  return types.flatMap((urgeType) =>
    outcomes.flatMap((outcome) =>
      strong.map((stillStrong) => toolReportLine({ urgeType, outcome, stillStrong })),
    ),
  );
}

const NOT_ACTED: Outcome[] = ['rode_out', 'abandoned'];

export const TOOL_SESSIONS: readonly Situation[] = [
  {
    id: 'tool-rode-out',
    rank: RANK.circumstance + 9,
    lines: reports(['binge', 'purge', 'other'], ['rode_out'], [false]),
    cues: ['(?:tool|breathing|surfing|timer) (?:really |actually )?(?:helped|worked)'],
    open: [
      {
        say: [
          'You felt the urge and chose something else. That takes effort, and it is how a new response gets built. What helped most?',
          'You stayed with it again. It may not feel easier yet, and the practice still counts. What got you through?',
        ],
        anyAnswer: WHAT_HELPED,
      },
    ],
    glad: true,
  },
  {
    id: 'tool-binge-urge-remains',
    rank: RANK.behaviour,
    lines: [
      ...reports(['binge'], NOT_ACTED, [true]),
      ...reports(['binge'], ['abandoned'], [false]),
    ],
    open: [
      {
        say: "You gave it a go, and that counts whatever the urge is doing now. When one hangs on, it's sometimes because the body needs food. Are you hungry, or is a meal or snack due?",
        answers: [
          {
            chip: "I'm hungry or food is due",
            means: ['yes', 'unsure'],
            cues: HUNGRY,
            next: EAT_NOW,
          },
          {
            chip: "No, I've eaten",
            means: ['no'],
            cues: FED,
            next: {
              say: "Then change something: another room, another person's voice, something absorbing in your hands. An urge can stay loud for a while without you acting on it. Your next meal goes ahead as planned.",
            },
          },
        ],
      },
    ],
  },
  {
    id: 'tool-urge-remains',
    rank: RANK.behaviour,
    lines: [
      ...reports(['purge', 'other'], NOT_ACTED, [true]),
      ...reports(['purge', 'other'], ['abandoned'], [false]),
    ],
    open: [
      {
        say: "You made a gap between the urge and acting on it, and that matters even if it's still loud. Stay away from where it usually happens, and bring in another person if you can. Keep your next meal as planned.",
      },
    ],
    more: STAYING_PUT.slice(0, 1),
  },
  {
    id: 'tool-acted',
    rank: RANK.behaviour,
    lines: reports(['binge', 'other'], ['partly', 'acted']),
    open: [
      {
        say: "Thank you for coming back to say so. You paused and tried something, and that's practice however it ended. There's nothing to make up for, and it can stop here. Have your next meal as usual. How are you feeling?",
        chips: ['I feel ashamed', 'I want to make up for it', "I'm having an urge"],
      },
    ],
  },
  {
    id: 'tool-purged',
    rank: RANK.boundary,
    lines: reports(['purge'], ['partly', 'acted']),
    open: [CHECK_AFTER_PURGING],
    more: AFTER_PURGING,
  },
  {
    id: 'tool-ate',
    rank: RANK.behaviour,
    lines: reports(['restrict'], ['rode_out', 'partly']),
    open: [
      {
        say: "You ate while the urge was telling you not to. That's the hard part. It's common to feel more anxious afterwards, and it doesn't mean you did wrong. If there's some left, you can go back to it. Your next meal or snack still goes ahead.",
        chips: ['I feel guilty for eating', 'I feel so full'],
      },
    ],
  },
  {
    id: 'tool-did-not-eat',
    rank: RANK.behaviour,
    lines: reports(['restrict'], ['acted', 'abandoned']),
    open: [
      {
        say: "That sounds like a hard one, and you still tried. If you haven't eaten, your body still needs the food, so let's make it easier: a simpler option, or someone with you. If you've had almost nothing for a day or more, please speak to a doctor today.",
        action: urgeTool('restrict'),
        chips: ["I'm scared to eat", "I'm not hungry"],
      },
    ],
  },
];
