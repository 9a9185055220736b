import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** The secret for a server that was given none: made once and kept, so sign-ins outlive restarts. */
export async function keptSigningSecret(dataDir: string): Promise<string> {
  const file = path.join(dataDir, 'signing-secret');
  if (!existsSync(file)) {
    // Linking a finished draft leaves no half-written secret, and lets one of two racers win.
    const draft = `${file}.${randomUUID()}`;
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await writeFile(draft, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true });
    await link(draft, file).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await rm(draft);
  }
  return readFile(file, 'utf8');
}
