import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { runCommand } from './runCommand';

const UNSHIPPED_DIRECTORIES = ['dev', 'test'];
const COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getCompilerPath(): string {
  const compilerPath = COMPILER_PATHS[process.platform];
  if (compilerPath === undefined) {
    throw new Error(`hermesc has no binary for "${process.platform}"`);
  }
  return require.resolve(`hermes-compiler/hermesc/${compilerPath}`);
}

async function assertOnlyShippedSources(sourceMapFile: string): Promise<void> {
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(sourceMapFile, 'utf8')
  );
  const unshippedSources = sources
    .map((source) => path.relative(ROOT_DIRECTORY, source))
    .filter((source) =>
      UNSHIPPED_DIRECTORIES.some((name) => source.startsWith(name + path.sep))
    );
  if (unshippedSources.length > 0) {
    throw new Error(
      `The release bundle includes ${unshippedSources.join(', ')}`
    );
  }
}

/** Returns the path of the bytecode file. */
export async function buildBytecode(
  platform: string,
  metroArguments: string[] = []
): Promise<string> {
  const bundleFile = path.join(BUILD_DIRECTORY, `${platform}.js`);
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = path.join(BUILD_DIRECTORY, `${platform}.hbc`);
  await mkdir(BUILD_DIRECTORY, { recursive: true });
  // The flags of both steps are those of the Gradle release build.
  await runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    ...metroArguments,
  ]);
  await assertOnlyShippedSources(sourceMapFile);
  await runCommand(getCompilerPath(), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodeFile}`,
    bundleFile,
  ]);
  return bytecodeFile;
}
