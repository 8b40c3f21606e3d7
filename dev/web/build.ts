import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { viteConfig } from './viteConfig';

/** Builds the page, optimised as a release is, into a new temporary folder. */
export async function buildApp({ minify } = { minify: true }): Promise<string> {
  const { build, mergeConfig } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'mennyi-web-'));
  // Vite reads this, not the mode, to choose React's production build.
  process.env.NODE_ENV = 'production';
  await build(
    mergeConfig(viteConfig('production'), { build: { outDir, minify, emptyOutDir: false } }),
  );
  return outDir;
}
