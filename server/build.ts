import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

// Workspace packages are TypeScript sources, so they are bundled. Other packages load at run time.
const external = Object.keys(manifest.dependencies).filter(
  (packageName) => !packageName.startsWith('@home-care-clock/'),
);

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external,
  logLevel: 'warning',
});
