import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { expoExport } from './expoExport';

const STAMP = 'mobile/dist/.sources';
const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

function filesIn(folder: string, recursive: boolean): string[] {
  return readdirSync(folder, { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.includes('.test.'))
    .map((entry) => join(entry.parentPath, entry.name));
}

function fingerprint(): string {
  const sources = [
    'package-lock.json',
    'scripts/buildWeb.ts',
    'scripts/expoExport.ts',
    ...filesIn('mobile', false),
    ...['core/src', 'mobile/src', 'mobile/assets', 'mobile/public', 'mobile/bundling'].flatMap(
      (folder) => filesIn(folder, true),
    ),
  ];
  const hash = createHash('sha256');
  for (const file of sources.sort()) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** The server sends these as they are, and compresses nothing of the app on request. */
function compressBuild(): void {
  const compressible = /\.(html|js|css|ttf|ico)$/;
  // Brotli's highest quality would add seconds to each build.
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  for (const file of filesIn('mobile/dist', true).filter((name) => compressible.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: constants.Z_BEST_COMPRESSION }));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, brotli));
  }
}

const current = fingerprint();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== current) {
  expoExport(['web'], 'dist', TREE_SHAKING);
  compressBuild();
  writeFileSync(STAMP, current);
}
