import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

// About 5,000 track points, which take a few milliseconds.
const MAX_INLINE_INPUT_BYTES = 20_000;
const MAX_THREAD_COUNT = 4;
const IDLE_TIMEOUT_MS = 5 * 60_000;

/**
 * A CPU-bound function, declared as the default export of the module at `moduleUrl`:
 * `export default { moduleUrl: import.meta.url, run: computeSomething }`.
 * Input, output and errors are structured-cloned, so a thrown error loses its subclass.
 */
interface WorkerTask<Input, Output> {
  moduleUrl: string;
  run(input: Input): Output;
}

export interface WorkerPool {
  /** Runs `task` on a worker thread, or inline if `inputBytes` (a track's polyline length) is small. */
  runTask<Input, Output>(task: WorkerTask<Input, Output>, input: Input, inputBytes: number): Promise<Output>;
  stopWorkers(): Promise<void>;
}

/** Starts no thread until a task needs one. */
export function createWorkerPool(): WorkerPool {
  const pool = new Piscina({
    filename: new URL('worker-entry.js', import.meta.url).href,
    // The entry registers its own TypeScript loader instead of inheriting the parent's flags.
    execArgv: [],
    minThreads: 0,
    maxThreads: Math.min(MAX_THREAD_COUNT, Math.ceil(availableParallelism() / 2)),
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  return {
    async runTask<Input, Output>(task: WorkerTask<Input, Output>, input: Input, inputBytes: number) {
      if (inputBytes <= MAX_INLINE_INPUT_BYTES) return task.run(input);
      return (await pool.run({ moduleUrl: task.moduleUrl, input })) as Output;
    },
    stopWorkers: () => pool.destroy(),
  };
}
