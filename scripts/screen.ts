import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { checkReply } from '@companion/core/safety/checkReply';
import { containsNumbers } from '@companion/core/safety/numbersFilter';
import { screenForRisk } from '@companion/core/safety/screenForRisk';

interface Row {
  text: string;
  label?: boolean;
}

const SCREENS = new Map<string, (text: string) => boolean>([
  ['risk', (text) => screenForRisk(text).flagged],
  ['numbers', containsNumbers],
  ['reply', (text) => checkReply(text).stopped],
]);

function parseRow(line: string, lineNumber: number): Row {
  let row: Record<string, unknown> | null;
  try {
    row = JSON.parse(line);
  } catch {
    throw new Error(`Line ${lineNumber} is not valid JSON`);
  }
  if (typeof row?.text !== 'string') throw new Error(`Line ${lineNumber} has no "text" string`);
  const label = [row.risk, row.flagged].find((value) => typeof value === 'boolean');
  return { text: row.text, label };
}

function readRows(file: string): Row[] {
  // npm runs scripts from the project's root, and INIT_CWD is where the command was typed.
  return readFileSync(resolve(process.env.INIT_CWD ?? '', file), 'utf8')
    .split('\n')
    .flatMap((line, index) => (line.trim() ? parseRow(line.trim(), index + 1) : []));
}

function reportShare(name: string, verdicts: boolean[]): void {
  if (verdicts.length === 0) return;
  const flagged = verdicts.filter(Boolean).length;
  const percent = ((100 * flagged) / verdicts.length).toFixed(1);
  console.error(`${name}: ${percent}% (${flagged} of ${verdicts.length})`);
}

function run([name = '', file, ...extra]: string[]): void {
  const screen = SCREENS.get(name);
  if (!screen || !file || extra.length > 0) {
    throw new Error('Usage: npm run -s screen -- risk|numbers|reply FILE');
  }
  const results = readRows(file).map(({ text, label }) => ({ label, flagged: screen(text) }));
  process.stdout.write(results.map(({ flagged }) => `${JSON.stringify({ flagged })}\n`).join(''));
  const labelled = (wanted: boolean): boolean[] =>
    results.filter(({ label }) => label === wanted).map(({ flagged }) => flagged);
  reportShare('Recall', labelled(true));
  reportShare('False alarms', labelled(false));
}

try {
  run(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
