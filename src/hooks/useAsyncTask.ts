import { useState } from 'react';

interface AsyncTask {
  readonly isRunning: boolean;
  readonly hasFailed: boolean;
  readonly run: () => Promise<void>;
}

/** Tracks `task` for a button that shows when it is busy and a notice that shows its failure. */
export function useAsyncTask(task: () => Promise<void>): AsyncTask {
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');

  async function run(): Promise<void> {
    setStatus('running');
    try {
      await task();
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return { isRunning: status === 'running', hasFailed: status === 'failed', run };
}
