import type { InlineConfig } from 'vite';

// React Native libraries ship their own browser builds as `.web.js` files.
const EXTENSIONS = ['.web.js', '.js', '.mjs', '.ts', '.tsx', '.json'];

/** Under `require`, tsx would rewrite the helpers that Vite copies into pages. */
export function importVite(): Promise<typeof import('vite')> {
  return import('vite');
}

/** The Vite configuration that renders React Native code in a browser. */
export async function createBrowserConfig(
  isDevelopment: boolean,
  overrides: InlineConfig
): Promise<InlineConfig> {
  const { mergeConfig } = await importVite();
  const { default: react } = await import('@vitejs/plugin-react');
  const config: InlineConfig = {
    configFile: false,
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
  return mergeConfig(config, overrides);
}
