import { runMain } from '../../scripts/lib/runMain';

export type RegisterCleanup = (cleanup: () => unknown) => void;

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Never resolves; the process ends on a stop signal. */
export function waitForSignal(): Promise<never> {
  return new Promise(() => {});
}

/** Runs `main`, then its cleanups in reverse, whether it ends, fails or is interrupted. */
export function runWithCleanup(
  main: (registerCleanup: RegisterCleanup) => Promise<unknown>
): void {
  const cleanups: (() => unknown)[] = [];
  const interruption = new Promise<number>((resolve, reject) => {
    STOP_SIGNALS.forEach((signal) => process.on(signal, () => resolve(130)));
    process.on('uncaughtException', reject);
  });
  runMain(async () => {
    let exitCode: number;
    try {
      const completion = main((cleanup) => cleanups.push(cleanup)).then(
        () => 0
      );
      exitCode = await Promise.race([completion, interruption]);
    } finally {
      while (cleanups.length > 0) {
        await cleanups.pop()?.();
      }
    }
    process.exit(exitCode);
  });
}
