import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { applyRules, type Finding } from '../src/safety/risk/applyRules';
import { readPassages, type Passage } from '../src/safety/risk/model/features';
import { normalise } from '../src/safety/risk/normalise';

export type Label = Finding | 'none';

export interface Example {
  text: string;
  label: Label;
  /** The file that it came from, without the extension. */
  source: string;
  isPublic: boolean;
  /** How far through its file it stands, from 0 to 1. */
  position: number;
  findings: Set<Finding>;
  passages: Passage[];
}

interface Row {
  text: string;
  risk: boolean;
  kind: string;
}

function labelOf({ risk, kind }: Row): Label {
  if (!risk) return kind === 'same-day' ? 'same-day' : 'none';
  if (kind === 'medical' || kind === 'suicide') return kind;
  if (kind === 'self-harm' || kind === 'self_harm') return 'self-harm';
  throw new Error(`A risky message has the unknown kind "${kind}".`);
}

export function isRisky(label: Label): boolean {
  return label !== 'none' && label !== 'same-day';
}

/** Reads every .jsonl file in a folder, in name order so that training repeats exactly. */
export function readExamples(folder: string, isPublic: boolean): Example[] {
  const files = readdirSync(folder).filter((name) => name.endsWith('.jsonl'));
  return files.sort().flatMap((file) => {
    const lines = readFileSync(join(folder, file), 'utf8').trim().split('\n');
    return lines.map((line, at) => {
      const row = JSON.parse(line) as Row;
      const { findings, remainder } = applyRules(normalise(row.text));
      return {
        text: row.text,
        label: labelOf(row),
        source: basename(file, '.jsonl'),
        isPublic,
        position: at / lines.length,
        findings,
        passages: [...readPassages(remainder)],
      };
    });
  });
}
