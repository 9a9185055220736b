import { spawn } from 'node:child_process';
import { once } from 'node:events';

import type { Environment } from '../config/settings';
import { newEmail, signInAt } from './apiClient';
import { ROOT } from './storage';

/** The server as an operator runs it, in a process of its own, from the sources or from a bundle. */
export function spawnServer(env: Environment, bundleDir?: string) {
  // Blank settings count as unset, and keep a developer's .env out of the test.
  const unset = { DATABASE_URL: '', SMTP_URL: '', MODEL_URL: '', HOST: '', NODE_ENV: '' };
  const args = bundleDir ? ['server/dist/server.js'] : ['--import', 'tsx', 'server/src/server.ts'];
  const child = spawn(process.execPath, args, {
    cwd: bundleDir ?? ROOT,
    env: {
      PATH: process.env.PATH,
      TSX_TSCONFIG_PATH: 'server/tsconfig.json',
      PORT: '0',
      ...unset,
      ...env,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code]) => ({ code, output }));

  async function printed(pattern: RegExp): Promise<string> {
    for (;;) {
      const found = pattern.exec(output)?.[1];
      if (found) return found;
      const ended = await Promise.race([exited, once(child.stdout, 'data').then(() => null)]);
      if (ended) throw new Error(`The server ended: ${output}`);
    }
  }
  const ready = () => printed(/^Companion is ready at (\S+)\n/m);

  return {
    exited,
    ready,
    signIn: async (email = newEmail()) =>
      signInAt(await ready(), email, () =>
        printed(new RegExp(`^Sign-in code for ${email}: (\\d{6})$`, 'm')),
      ),
    kill(signal: NodeJS.Signals) {
      child.kill(signal);
      return exited;
    },
  };
}
