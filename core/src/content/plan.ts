import type { PlanItemKind } from '../model/records';

export interface PlanSection {
  /** Activities are plan items too, but they are kept inside the delay-and-distract tool. */
  kind: Exclude<PlanItemKind, 'activity'>;
  title: string;
  invitation: string;
  addLabel: string;
  fieldLabel: string;
  suggestions: readonly string[];
}

export const PLAN_SECTIONS: readonly PlanSection[] = [
  {
    kind: 'person',
    title: 'Someone I trust',
    invitation:
      'One tap opens a message to them, already written. You can change it before it goes.',
    addLabel: 'Add someone',
    fieldLabel: 'Their name',
    suggestions: [],
  },
  {
    kind: 'reason',
    title: 'My reasons',
    invitation: 'What would you like more room for in your life?',
    addLabel: 'Add a reason',
    fieldLabel: 'A reason of your own',
    suggestions: [
      'I want my evenings back',
      'I want to be present with people I love',
      'I want room to think about other things',
    ],
  },
  {
    kind: 'step',
    title: 'What helps me',
    invitation: 'Small things you can do even when it is hard to think.',
    addLabel: 'Add something that helps',
    fieldLabel: 'Something that helps',
    suggestions: [
      'Go to a different room',
      'Sit near someone',
      'Eat my next meal, whatever happened',
    ],
  },
];
