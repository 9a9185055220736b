import { execSync } from 'node:child_process';

/** Runs `expo export` in the app's folder without contacting Expo's servers. */
export function expoExport(
  platforms: readonly string[],
  outputDir: string,
  settings: Record<string, string> = {},
): void {
  const flags = platforms.map((platform) => `--platform ${platform}`).join(' ');
  // Expo ships no Hermes compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
  execSync(`npx expo export ${flags} ${bytecode} --output-dir ${outputDir}`, {
    cwd: 'mobile',
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      CI: '1',
      ...settings,
    },
  });
}
