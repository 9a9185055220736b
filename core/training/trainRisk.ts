import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { crossValidate } from './crossValidate';
import { readExamples } from './examples';
import { fitModel } from './fitModel';

const OWN_MESSAGES = fileURLToPath(new URL('../screening/risk/train', import.meta.url));
const WEIGHTS = new URL('../src/safety/risk/model/weights.json', import.meta.url);

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { 'cross-validate': { type: 'boolean' } },
});
const [publicFolder] = positionals;
if (!publicFolder) {
  console.error('Usage: tsx core/training/trainRisk.ts PUBLIC_FOLDER [--cross-validate]');
  process.exit(2);
}

const publicExamples = readExamples(publicFolder, true);
if (publicExamples.length === 0) {
  console.error(`${publicFolder} holds no .jsonl files. See docs/risk-screen.md.`);
  process.exit(2);
}
const examples = [...readExamples(OWN_MESSAGES, false), ...publicExamples];

if (values['cross-validate']) {
  console.table(crossValidate(examples));
} else {
  writeFileSync(WEIGHTS, `${JSON.stringify(fitModel(examples), null, 2)}\n`);
  console.log(`Trained the risk model on ${examples.length} messages.`);
}
