import { spawnSync } from 'node:child_process';

import { findBrowser } from './browser';

const sudo = process.getuid?.() === 0 ? '' : 'sudo ';
const INSTALLS = [
  'npx playwright install --no-shell chromium',
  `${sudo}apt-get update && ${sudo}apt-get install -y --no-install-recommends chromium`,
];

for (const install of INSTALLS) {
  if (!findBrowser()) spawnSync(install, { shell: true, stdio: 'inherit' });
}
if (!findBrowser()) {
  console.error(
    'The browser tests need Chromium or Chrome on PATH, and neither could be installed.',
  );
  process.exit(1);
}
