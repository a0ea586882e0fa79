import getPort from 'get-port';
import path from 'node:path';
import type { InlineConfig, Plugin } from 'vite';
import {
  createBrowserConfig,
  importVite,
} from '../../scripts/lib/browserBuild';
import { ROOT_DIRECTORY } from '../../scripts/lib/paths';
import type { RegisterCleanup } from './cleanup';
import { getStackDirectory, HOST } from './startStack';
import type { StackAddresses, StackDescription, TestLogin } from './types';

const WEB_ROOT = path.join(ROOT_DIRECTORY, 'dev/browser');
const PAGES = ['index.html', 'app/index.html', 'console/index.html'];

function pickAddresses(stack: StackDescription): StackAddresses {
  const { projectId, functionsUrl, firestoreHost, authHost } = stack;
  return { projectId, functionsUrl, firestoreHost, authHost };
}

function createWebConfig(
  stack: StackDescription,
  isDevelopment: boolean
): Promise<InlineConfig> {
  return createBrowserConfig(isDevelopment, {
    root: WEB_ROOT,
    appType: 'mpa',
    define: { __STACK_ADDRESSES__: JSON.stringify(pickAddresses(stack)) },
    // Vite does not scan workers, and reloads the page when it meets a new dependency.
    optimizeDeps: { entries: [...PAGES, '../../console/**/*.worker.ts'] },
    server: {
      host: HOST,
      strictPort: true,
      proxy: { '/dev/inbox.json': stack.inboxUrl },
    },
    build: {
      outDir: path.join(getStackDirectory(stack), 'web'),
      rolldownOptions: {
        input: PAGES.map((page) => path.join(WEB_ROOT, page)),
      },
    },
  });
}

/** Serves the pages from source, with hot reloading. */
export async function startDevelopmentServer(
  stack: StackDescription,
  logins: TestLogin[],
  port: number,
  registerCleanup: RegisterCleanup
): Promise<void> {
  const stackEndpoint: Plugin = {
    name: 'stack-endpoint',
    configureServer({ middlewares }) {
      middlewares.use('/dev/stack.json', (_request, response) => {
        response.setHeader('Content-Type', 'application/json');
        response.end(JSON.stringify({ ...pickAddresses(stack), logins }));
      });
    },
  };
  const vite = await importVite();
  const server = await vite.createServer(
    vite.mergeConfig(await createWebConfig(stack, true), {
      plugins: [stackEndpoint],
      server: { port },
    })
  );
  registerCleanup(() => server.close());
  await server.listen();
}

/** Serves a production build of the pages on a free port, and returns its URL. */
export async function startPreviewServer(
  stack: StackDescription,
  registerCleanup: RegisterCleanup,
  { isWatching = false } = {}
): Promise<string> {
  const port = await getPort({ host: HOST });
  const vite = await importVite();
  const config = vite.mergeConfig(await createWebConfig(stack, false), {
    preview: { port },
    build: { watch: isWatching ? {} : null },
  });
  await vite.build(config);
  const server = await vite.preview(config);
  registerCleanup(() => server.close());
  return `http://${HOST}:${port}`;
}
