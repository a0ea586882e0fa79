const MAX_CONCURRENT_TASK_COUNT = 8;

/** Like `Promise.all` over `items.map`, with a bounded number of tasks in flight. */
export async function mapConcurrently<Item, Result>(
  items: readonly Item[],
  runTask: (item: Item) => Promise<Result>
): Promise<Result[]> {
  const results: Result[] = [];
  const pendingEntries = items.entries();
  async function runWorker(): Promise<void> {
    for (const [index, item] of pendingEntries) {
      results[index] = await runTask(item);
    }
  }
  await Promise.all(
    Array.from({ length: MAX_CONCURRENT_TASK_COUNT }, runWorker)
  );
  return results;
}
