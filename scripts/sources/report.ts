import type { Logger } from '../shared/cli';
import { createViolation, formatViolation } from '../shared/violation';
import type { FactResult, FailureKind, ProgressListener } from './verifyFacts';

const PROGRESS_INTERVAL_MS = 2000;

const HEADINGS: Readonly<Record<FailureKind, string>> = {
  deadLink: 'Dead links',
  unavailable: 'Unavailable pages',
  changedPage: 'Changed pages',
  copiedRun: 'Copied runs',
};

/** Writes to stderr, so that redirecting stdout captures only the report. */
export function createProgressListener(logger: Logger): ProgressListener {
  let lastLogTime = 0;
  return (completedUrlCount, totalUrlCount) => {
    const now = Date.now();
    if (completedUrlCount < totalUrlCount && now - lastLogTime < PROGRESS_INTERVAL_MS) return;
    lastLogTime = now;
    logger.error(`Checked ${completedUrlCount} of ${totalUrlCount} URLs`);
  };
}

function formatFailures({ fact, failures }: FactResult, kind: string): string[] {
  return failures
    .filter((failure) => failure.kind === kind)
    .map(({ field, message }) => formatViolation(createViolation(fact, field, message)))
    .map((description) => `  ${description}\n    ${fact.sourceUrl}`);
}

export function formatReport(results: readonly FactResult[]): string {
  const sections = Object.entries(HEADINGS).flatMap(([kind, heading]) => {
    const entries = results.flatMap((result) => formatFailures(result, kind)).sort();
    return entries.length > 0 ? [`${heading} (${entries.length})\n${entries.join('\n')}`] : [];
  });
  const passedCount = results.filter((result) => result.failures.length === 0).length;
  return [...sections, `${passedCount} of ${results.length} facts passed`].join('\n\n');
}
