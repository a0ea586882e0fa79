// Runs one function in a Web Worker, so that a large file does not block the page.
import { Refusal } from '../../domain/refusal';

type TaskReply<Output> =
  | { output: Output }
  | { failure: Pick<Refusal, 'reason' | 'message' | 'details'> };

/** Call it in the worker's module. `runTask` answers `runWorkerTask`. */
export function serveWorkerTask<Input, Output>(
  runTask: (input: Input) => Promise<Output>
): void {
  self.onmessage = async ({ data }: MessageEvent<Input>) => {
    try {
      self.postMessage({ output: await runTask(data) });
    } catch (error) {
      // Structured cloning drops an error's class and its own fields.
      const { reason, message, details } =
        error instanceof Refusal
          ? error
          : new Refusal('unexpected', String(error));
      self.postMessage({ failure: { reason, message, details } });
    }
  };
}

/** Sends `input`, which may hold a File, and terminates `worker` once it replies. */
export function runWorkerTask<Output>(
  worker: Worker,
  input: unknown
): Promise<Output> {
  return new Promise<Output>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<TaskReply<Output>>) => {
      if ('output' in data) {
        resolve(data.output);
      } else {
        const { reason, message, details } = data.failure;
        reject(new Refusal(reason, message, details));
      }
    };
    worker.onerror = ({ message }) =>
      reject(new Refusal('unexpected', `Worker failed: ${message}`));
    worker.postMessage(input);
  }).finally(() => worker.terminate());
}
