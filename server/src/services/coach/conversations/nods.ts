import type { Cues } from './script';

export interface Nod {
  /** Situations whose own replies already say it. */
  saidBy: readonly string[];
  /** Narrower than a situation's cues, since a nod to something that didn't happen would jar. */
  cues: Cues;
  say: string;
}

/** A sentence for the second thing in a message, said before the reply to the first. */
export const NODS: readonly Nod[] = [
  {
    saidBy: ['falling-out'],
    cues: ['dumped me|broke up with me|we (?:just )?broke up|(?:the|my) break ?up|the divorce'],
    say: 'A break-up shakes everything.',
  },
  {
    saidBy: ['falling-out'],
    cues: [
      'had an? (?:\\w+ )?(?:fight|argument|row)|(?:argued|fell out|argument|a fight|a row) with',
    ],
    say: 'An argument can leave you raw for hours.',
  },
  {
    saidBy: ['comments', 'praised', 'voice', 'diet-talk'],
    cues: ['made an? (?:\\w+ )?comment|commented on|called me (?:fat|ugly|a pig|big|chubby)'],
    say: 'A remark like that can cut deep.',
  },
  {
    saidBy: ['slip', 'fear-of-relapse'],
    cues: ['was doing (?:so |really )?(?:well|good)|(?:broke|lost|ruined) my streak'],
    say: 'The time when things went better still counts.',
  },
  {
    saidBy: ['lonely'],
    cues: ['(?:am|feel|feeling) (?:so |really |just )*lonely|feel (?:so |really )*alone'],
    say: 'Loneliness makes all of this heavier.',
  },
  {
    saidBy: ['stressed'],
    cues: [
      '(?:am|been|feel) (?:so |really |just )*(?:stressed|overwhelmed)|(?:awful|horrible|terrible|shit|rough|stressful) day',
    ],
    say: "You've had a lot to cope with already.",
  },
  {
    saidBy: ['shame', 'guilt-after-eating', 'morning-after'],
    cues: [
      '(?:hate|hating) myself|(?:feel|am) (?:so |really |just )*(?:disgusting|ashamed|pathetic)',
    ],
    say: "You're being very hard on yourself, and I don't see you that way.",
  },
  {
    saidBy: ['low'],
    cues: ['(?:am|been|can not stop) (?:\\w+ )?(?:crying|sobbing)|in tears'],
    say: "It's all right to cry.",
  },
];
