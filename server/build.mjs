import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

// `core` and its libraries go in the bundle; the server's own libraries are installed beside it.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/server.ts', 'src/operator.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // TypeORM knows a migration by its class's name.
  keepNames: true,
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@companion/')),
});
