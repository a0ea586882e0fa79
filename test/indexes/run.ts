import { program } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { Database } from '../../functions/services/database';
import { runMain } from '../../scripts/lib/runMain';
import { checkQueries } from './checkQueries';

program
  .name('npm run test:indexes --')
  .description(
    'Runs every kind of query on a deployed project, and lists those that fail. Writes nothing.'
  )
  .requiredOption('--project <id>', 'the Firebase project')
  .action(async ({ project: projectId }) => {
    const database = new Database(getFirestore(initializeApp({ projectId })));
    const { queryCount, failures } = await checkQueries(database);
    failures.forEach((failure) => console.error(failure));
    console.log(`Queries: ${queryCount}. Failures: ${failures.length}.`);
    process.exitCode = failures.length === 0 ? 0 : 1;
  });

runMain(() => program.parseAsync());
