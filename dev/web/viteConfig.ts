import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Some React Native libraries ship JSX in .js files. */
const moduleTypes = { '.js': 'jsx' } as const;

/** Does for the browser what Reanimated's Babel plugin does under Metro. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: /['"](worklet|react-native-reanimated)['"]/ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

export function viteConfig(
  mode: 'development' | 'production',
  constants: Record<string, string> = {},
): InlineConfig {
  return {
    mode,
    root: __dirname,
    configFile: false,
    logLevel: 'warn',
    plugins: [worklets],
    define: {
      global: 'globalThis',
      __DEV__: String(mode === 'development'),
      ...constants,
    },
    resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
    optimizeDeps: {
      rolldownOptions: { moduleTypes, resolve: { extensions }, plugins: [worklets] },
    },
    build: {
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, pluginTimings: false },
      },
    },
  };
}
