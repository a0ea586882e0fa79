import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import { dependencies } from '../../package.json';
import { ROOT_DIRECTORY } from './paths';

// Installed beside the bundle, because they read their own files at run time.
const EXTERNAL_PACKAGES = [
  'dejavu-fonts-ttf',
  'firebase-admin',
  'firebase-functions',
  'nodemailer',
  'pdfkit',
] as const;

/** Writes the directory's package.json and returns the options that bundle into it. */
export async function prepareFunctionsBuild(
  entryPoint: string,
  outputDirectory: string
): Promise<BuildOptions> {
  const manifest = {
    name: 'guinze-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map((name) => [name, dependencies[name]])
    ),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(manifest, null, 2)
  );
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
  };
}
