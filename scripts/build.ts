import { copyFile, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import * as esbuild from 'esbuild';
import { createBrowserConfig, importVite } from './lib/browserBuild';
import { prepareFunctionsBuild } from './lib/functionsBuild';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from './lib/paths';
import { runMain } from './lib/runMain';

async function buildFunctions(): Promise<void> {
  const sourceDirectory = path.join(ROOT_DIRECTORY, 'functions');
  const outputDirectory = path.join(BUILD_DIRECTORY, 'functions');
  await rm(outputDirectory, { recursive: true, force: true });
  await esbuild.build(
    await prepareFunctionsBuild('functions/index.ts', outputDirectory)
  );
  // The Firebase CLI reads parameters from `.env` files beside the bundle.
  for (const name of await readdir(sourceDirectory)) {
    if (name.startsWith('.env')) {
      await copyFile(
        path.join(sourceDirectory, name),
        path.join(outputDirectory, name)
      );
    }
  }
}

async function buildConsole(): Promise<void> {
  const vite = await importVite();
  await vite.build(
    await createBrowserConfig(false, {
      root: path.join(ROOT_DIRECTORY, 'console'),
      base: './',
      envDir: ROOT_DIRECTORY,
      // The phone's settings share the file, and must stay out of the page.
      envPrefix: 'GUINZE_FIREBASE_',
      build: { outDir: path.join(BUILD_DIRECTORY, 'console') },
    })
  );
}

runMain(async () => {
  await Promise.all([buildFunctions(), buildConsole()]);
  console.log('Built build/functions and build/console');
});
