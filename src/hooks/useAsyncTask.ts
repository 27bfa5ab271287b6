import { useState } from 'react';

import { useServices } from '../services/ServicesContext';

interface AsyncTask {
  readonly isRunning: boolean;
  readonly hasFailed: boolean;
  readonly run: () => Promise<void>;
}

/** Tracks `task` for a button that shows when it is busy and a notice that shows its failure. */
export function useAsyncTask(task: () => Promise<void>): AsyncTask {
  const { logError } = useServices();
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');

  async function run(): Promise<void> {
    setStatus('running');
    try {
      await task();
      setStatus('idle');
    } catch (error) {
      logError('A task failed', error);
      setStatus('failed');
    }
  }

  return { isRunning: status === 'running', hasFailed: status === 'failed', run };
}
