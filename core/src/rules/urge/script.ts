import { breathingScript } from '../../content/urge/scripts/breathing';
import { distractionScript } from '../../content/urge/scripts/distraction';
import { groundingScript } from '../../content/urge/scripts/grounding';
import { mealScript } from '../../content/urge/scripts/meal';
import { practiceLines } from '../../content/urge/scripts/practice';
import type { Beat, Script } from '../../content/urge/scripts/shape';
import { surfingScript } from '../../content/urge/scripts/surfing';
import type { ToolId } from '../../model/records';
import type { MealStage } from './meal';
import type { Situation } from './toolOrder';

export interface ScriptChoice extends Situation {
  toolId: ToolId;
  mealStage: MealStage;
  variant: number;
  /** Grounding through the senses, in place of paced breathing. */
  eyesOpen?: boolean;
  practice?: boolean;
}

export interface Step {
  atSec: number;
  part: 'opening' | 'middle' | 'close';
  title: string;
  text: string;
}

const OPENING_STEP_SEC = 20;
const CLOSING_STEP_SEC = 15;
const SHORTEST_STEP_SEC = 15;

/** The words come closer together at first, when the urge is loudest, then leave more quiet. */
function middleStepSec(index: number): number {
  if (index < 4) return 30;
  return index < 12 ? 40 : 60;
}

/** Once the meal is over, lines that lead up to eating no longer fit. */
function situationNow({ urgeType, foodDue, hasEaten }: Situation): Situation {
  if (!hasEaten) return { urgeType, foodDue };
  return { urgeType: urgeType === 'restrict' ? 'other' : urgeType, foodDue: false };
}

function scriptFor(choice: ScriptChoice): Script {
  const situation = situationNow(choice);
  switch (choice.toolId) {
    case 'urge-surfing':
      return surfingScript(situation);
    case 'paced-breathing':
      return choice.eyesOpen ? groundingScript(situation) : breathingScript(situation);
    case 'delay-distract':
      return distractionScript(situation);
    case 'eat-regularly':
      return mealScript(choice.urgeType, choice.mealStage);
  }
}

function lineAt(lines: readonly string[], index: number): string {
  return lines[index % lines.length] ?? '';
}

/** Every third line speaks to this kind of urge. Each session starts further along both lists. */
function middleLine({ lines, forThisUrge }: Script['middle'], index: number, variant: number) {
  const round = Math.floor(index / 3);
  return index % 3 === 1
    ? lineAt(forThisUrge, variant * 5 + round)
    : lineAt(lines, variant * 7 + round * 2 + (index % 3) / 2);
}

function practiceSteps({ toolId, eyesOpen = false }: ScriptChoice, lengthSec: number): Step[] {
  return practiceLines(toolId, eyesOpen).map((text, index, lines) => ({
    atSec: (index * lengthSec) / lines.length,
    part: 'middle',
    title: 'Practice',
    text,
  }));
}

/** Lays a script over `lengthSec`. More time only moves the close: what was read stays as it was. */
export function buildSteps(choice: ScriptChoice, lengthSec: number): Step[] {
  if (choice.practice) return practiceSteps(choice, lengthSec);

  const { opening, middle, close } = scriptFor(choice);
  const fromBeat = (part: Step['part'], { title, lines }: Beat, atSec: number): Step => ({
    atSec,
    part,
    title,
    text: lineAt(lines, choice.variant),
  });

  const steps = opening.map((beat, index) => fromBeat('opening', beat, index * OPENING_STEP_SEC));
  const closeAt = lengthSec - close.length * CLOSING_STEP_SEC;
  let atSec = opening.length * OPENING_STEP_SEC;
  for (let index = 0; atSec + SHORTEST_STEP_SEC <= closeAt; index += 1) {
    const text = middleLine(middle, index, choice.variant);
    steps.push({ atSec, part: 'middle', title: middle.title, text });
    atSec += middleStepSec(index);
  }
  return steps.concat(
    close.map((beat, index) => fromBeat('close', beat, closeAt + index * CLOSING_STEP_SEC)),
  );
}

export function stepAt(steps: readonly Step[], sec: number): Step | undefined {
  return steps.filter((step) => step.atSec <= sec).pop();
}
