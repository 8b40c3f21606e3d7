import { build } from 'esbuild';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { main: 'src/main.ts', prices: 'src/curator/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  // pricing/ is TypeScript source, so it goes into the bundle.
  alias: { '@mennyi/pricing': '../pricing/src/index.ts' },
  logLevel: 'warning',
});
