import { bodyRules } from './numbers/bodyRules';
import { findFigures } from './numbers/findFigures';
import { foodRules } from './numbers/foodRules';
import { falseUnits, otherMeasures } from './numbers/harmlessRules';
import { compile } from './numbers/rule';
import { distantUnit, unitRules } from './numbers/unitRules';
import { lazy } from './risk/lazy';

export const NUMBERS_MESSAGE = 'Please leave out numbers about weight or calories';

const rules = lazy(() => ({
  hasFalseUnit: compile(falseUnits()),
  hasUnit: compile(unitRules()),
  measuresSomethingElse: compile(otherMeasures()),
  impliesUnit: compile({ distantUnit: distantUnit(), ...bodyRules(), ...foodRules() }),
}));

/** Whether a post, comment or alias gives a figure for weight, body size or food energy. */
export function containsNumbers(text: string): boolean {
  return findFigures(text).some((figure) => {
    const { hasFalseUnit, hasUnit, measuresSomethingElse, impliesUnit } = rules();
    if (hasFalseUnit(figure)) return false;
    return hasUnit(figure) || (!measuresSomethingElse(figure) && impliesUnit(figure));
  });
}
