import { stat } from 'node:fs/promises';
import path from 'node:path';
import { buildBytecode } from './lib/bytecodeBuild';
import { ROOT_DIRECTORY } from './lib/paths';
import { runMain } from './lib/runMain';

const PLATFORMS = ['android', 'ios'];

runMain(async () => {
  const sizeLines: string[] = [];
  for (const platform of PLATFORMS) {
    const bytecodeFile = await buildBytecode(platform, process.argv.slice(2));
    const { size } = await stat(bytecodeFile);
    const name = path.relative(ROOT_DIRECTORY, bytecodeFile);
    sizeLines.push(`${name}: ${(size / 1e6).toFixed(2)} MB (${size} bytes)`);
  }
  console.log(sizeLines.join('\n'));
});
