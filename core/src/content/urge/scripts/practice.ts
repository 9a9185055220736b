import type { ToolId } from '../../../model/records';

/** Five steps each, to fill two minutes for someone who has no urge right now. */
const STEPS: Record<ToolId, readonly string[]> = {
  'urge-surfing': [
    'You don’t need an urge for this, and please don’t summon one. Just sit comfortably.',
    'Find something small to watch: an itch, a fidget, a wish to check your phone.',
    'Describe it to yourself. Where is it? Does it buzz, tug or prickle?',
    'Leave it unanswered, and watch. Does it grow, move or fade? Any answer is fine.',
    'That is urge surfing: notice it, describe it, watch it change. It’s never for hunger, which needs food.',
  ],
  'paced-breathing': [
    'Sit comfortably. Breathe in as the flower opens, and out as it closes, with no holding.',
    'Keep it gentle. If you feel dizzy, tingly or panicky, stop and breathe as usual.',
    'Let the out-breath be soft and long, as if you were misting a window.',
    'Try a slower or quicker pace. The one that feels easy is kept for next time.',
    'Practising while things are quiet can make this easier to find when they aren’t.',
  ],
  'delay-distract': [
    'This tool gives your hands and eyes another job for a while. Have a look through the ideas.',
    'Mark one that you might really do as a favourite. It will come first next time.',
    'Hide any that aren’t for you, or add one of your own.',
    'Try the puzzle too. There’s no score, and no way to lose.',
    'This is for an urge to binge, purge or check. It’s never for putting off a meal.',
  ],
  'eat-regularly': [
    'This tool keeps you company through a meal. For now, just think about the next one.',
    'When will your next meal or snack be? You don’t need to decide what.',
    'Picture where you’ll be, and sitting down to it. What would make it a little easier?',
    'A common rhythm is three meals and two or three snacks. A care team’s plan comes first.',
    'When the time comes, eat whether or not you feel hungry, and whatever happened earlier.',
  ],
};

const GROUNDING = [
  'Keep your eyes open and let your breathing look after itself. Name five things you can see.',
  'Touch three different surfaces. Which is the smoothest? Which is the warmest?',
  'Listen for the quietest sound you can hear.',
  'Find three blue things. Take your time.',
  'Practising while things are quiet can make this easier to find when they aren’t.',
];

export function practiceLines(toolId: ToolId, eyesOpen: boolean): readonly string[] {
  return toolId === 'paced-breathing' && eyesOpen ? GROUNDING : STEPS[toolId];
}
