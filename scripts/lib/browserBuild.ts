import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

// React Native libraries ship their own browser builds as `.web.js` files.
const EXTENSIONS = ['.web.js', '.js', '.mjs', '.ts', '.tsx', '.json'];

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
      },
    },
    build: {
      emptyOutDir: true,
      chunkSizeWarningLimit: 3_000,
    },
  };
}
