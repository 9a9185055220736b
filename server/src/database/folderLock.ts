import { stat } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import lockfile from 'proper-lockfile';

import { StartupError } from '../utils/startupError';

const HEARTBEAT_MS = 1000;
const STALE_MS = 8000;
const POLL_MS = 200;

/**
 * Two processes on one embedded database corrupt it. A lock whose heartbeat moves has a live owner
 * and is refused at once; one that stands still was left by a killed process and is waited out.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const lockfilePath = path.join(folder, 'database.lock');
  let firstBeat: number | undefined;
  for (;;) {
    try {
      return await lockfile.lock(folder, { lockfilePath, stale: STALE_MS, update: HEARTBEAT_MS });
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
    }
    const beat = (await stat(lockfilePath).catch(() => undefined))?.mtimeMs;
    firstBeat ??= beat;
    if (beat !== undefined && beat !== firstBeat) {
      throw new StartupError(
        `The data folder ${folder} is in use by another server: stop that one, or set DATA_DIR to another folder.`,
      );
    }
    await sleep(POLL_MS);
  }
}
