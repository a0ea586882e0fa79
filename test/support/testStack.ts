import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { StackDescription } from '../../dev/stack/types';
import { BUILD_DIRECTORY } from '../../scripts/lib/paths';

export interface TestStack extends StackDescription {
  webUrl: string;
}

/** Where `npm run test:stack` describes the stack that it keeps running. */
export const STANDING_STACK_FILE = path.join(
  BUILD_DIRECTORY,
  'test-stack.json'
);

export function getTestStack(): TestStack {
  return JSON.parse(
    process.env.GUINZE_TEST_STACK ?? readFileSync(STANDING_STACK_FILE, 'utf8')
  );
}
