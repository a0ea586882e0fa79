import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

// React Native libraries ship their own browser builds as `.web.js` files.
const EXTENSIONS = ['.web.js', '.js', '.mjs', '.ts', '.tsx', '.json'];
// react-native-qrcode-svg ships JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** The Vite configuration that renders React Native code in a browser. */
export function createBrowserConfig(
  root: string,
  isDevelopment: boolean
): InlineConfig {
  return {
    configFile: false,
    root,
    logLevel: 'warn',
    plugins: [react()],
    define: { __DEV__: String(isDevelopment), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
      },
    },
    build: {
      emptyOutDir: true,
      chunkSizeWarningLimit: 3_000,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
  };
}
