import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from './lib/paths';
import { runCommand } from './lib/runCommand';
import { runMain } from './lib/runMain';

const PLATFORMS = ['android', 'ios'];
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
async function buildBytecode(platform: string): Promise<string> {
  const bundleFile = path.join(BUILD_DIRECTORY, `${platform}.js`);
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = path.join(BUILD_DIRECTORY, `${platform}.hbc`);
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
    ...process.argv.slice(2),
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

runMain(async () => {
  await mkdir(BUILD_DIRECTORY, { recursive: true });
  const sizeLines: string[] = [];
  for (const platform of PLATFORMS) {
    const bytecodeFile = await buildBytecode(platform);
    const { size } = await stat(bytecodeFile);
    const name = path.relative(ROOT_DIRECTORY, bytecodeFile);
    sizeLines.push(`${name}: ${(size / 1e6).toFixed(2)} MB (${size} bytes)`);
  }
  console.log(sizeLines.join('\n'));
});
