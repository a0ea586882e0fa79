// The long simulation: `npm run simulate -- --seed 1 --runs 100 --operations 1000`.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { InvalidArgumentError, program } from 'commander';
import { runWithCleanup } from '../../dev/stack/cleanup';
import { BUILD_DIRECTORY } from '../../scripts/lib/paths';
import { startTestStack } from '../support/startTestStack';
import { runSimulation } from './runSimulation';

function parsePositiveInteger(text) {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new InvalidArgumentError('It must be a positive integer.');
  }
  return Number(text);
}

const options = program
  .description(
    'Compares the books with a model under random operations and faults.'
  )
  .option(
    '--seed <number>',
    'seed of the first run; later runs count up',
    parsePositiveInteger,
    1
  )
  .option(
    '--runs <count>',
    'runs, each on an empty database',
    parsePositiveInteger,
    10
  )
  .option(
    '--operations <count>',
    'operations in each run',
    parsePositiveInteger,
    1000
  )
  .option(
    '--checkpoint <count>',
    'operations between two checks of all pairings',
    parsePositiveInteger,
    100
  )
  .option('--concurrency <count>', 'runs at a time', parsePositiveInteger, 6)
  .parse()
  .opts();

/** Returns the run's counts, or null if it failed. */
async function runSeed(seed) {
  try {
    const counts = await runSimulation({
      seed,
      operationCount: options.operations,
      operationsPerCheckpoint: options.checkpoint,
    });
    console.log(`Seed ${seed} passed at ${Math.round(process.uptime())} s`);
    return counts;
  } catch (error) {
    const logFile = path.join(BUILD_DIRECTORY, `simulation-${seed}.log`);
    await writeFile(
      logFile,
      [...(error.log ?? []), (error.cause ?? error).stack].join('\n')
    );
    console.error(`${error.message}\nFull log: ${logFile}`);
    return null;
  }
}

function printSummary(results) {
  const runCounts = results.filter((counts) => counts !== null);
  const names = [...new Set(runCounts.flatMap(Object.keys))].sort();
  for (const name of names) {
    const total = runCounts.reduce(
      (sum, counts) => sum + (counts[name] ?? 0),
      0
    );
    console.log(`${String(total).padStart(9)}  ${name}`);
  }
  console.log(
    `${runCounts.length} passed, ${results.length - runCounts.length} failed and ${options.runs - results.length} unfinished after ${Math.round(process.uptime())} s`
  );
}

runWithCleanup(async (registerCleanup) => {
  await startTestStack(registerCleanup);
  const remainingSeeds = Array.from(
    { length: options.runs },
    (_unused, index) => options.seed + index
  );
  const results = [];
  // As a cleanup, so that an interrupted simulation reports its completed runs.
  registerCleanup(() => printSummary(results));
  async function runWorker() {
    while (remainingSeeds.length > 0) {
      results.push(await runSeed(remainingSeeds.shift()));
    }
  }
  await Promise.all(Array.from({ length: options.concurrency }, runWorker));
  if (results.includes(null)) {
    throw new Error('At least one simulation run failed');
  }
});
