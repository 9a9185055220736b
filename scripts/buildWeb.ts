import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expoExport } from './expoExport';

const STAMP = 'mobile/dist/.sources';

function filesIn(folder: string, recursive: boolean): string[] {
  return readdirSync(folder, { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.includes('.test.'))
    .map((entry) => join(entry.parentPath, entry.name));
}

function fingerprint(): string {
  const sources = [
    'package-lock.json',
    'scripts/expoExport.ts',
    ...filesIn('mobile', false),
    ...['core/src', 'mobile/src', 'mobile/assets', 'mobile/public'].flatMap((folder) =>
      filesIn(folder, true),
    ),
  ];
  const hash = createHash('sha256');
  for (const file of sources.sort()) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

const current = fingerprint();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== current) {
  expoExport(['web'], 'dist');
  writeFileSync(STAMP, current);
}
