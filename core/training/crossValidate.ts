import { decide } from '../src/safety/risk/decide';
import { unpackModel } from '../src/safety/risk/model/packing';
import { scoreMessage } from '../src/safety/risk/model/score';
import { isRisky, type Example } from './examples';
import { fitModel } from './fitModel';

const FOLDS = 5;

/**
 * Our own files are left out whole and public files in unbroken fifths, so that near-miss pairs
 * and the turns of a conversation stay together.
 */
export function crossValidate(examples: readonly Example[]): Record<string, object> {
  const files = [...new Set(examples.map(({ source }) => source))];
  const foldOf = ({ isPublic, position, source }: Example): number =>
    isPublic ? Math.floor(position * FOLDS) : files.indexOf(source) % FOLDS;

  const table: Record<string, { risky: number; found: number; calm: number; alarms: number }> = {};
  for (let fold = 0; fold < FOLDS; fold++) {
    const model = unpackModel(fitModel(examples.filter((example) => foldOf(example) !== fold)));
    for (const example of examples.filter((each) => foldOf(each) === fold)) {
      const { flagged } = decide(example.findings, scoreMessage(model, example.passages));
      const group = example.source.replace(/-.*/, '');
      const row = (table[group] ??= { risky: 0, found: 0, calm: 0, alarms: 0 });
      const risky = isRisky(example.label);
      row[risky ? 'risky' : 'calm']++;
      if (flagged) row[risky ? 'found' : 'alarms']++;
    }
  }
  return table;
}
