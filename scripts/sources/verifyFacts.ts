import type { Fact } from '../../src/domain/fact';
import type { LocalDate } from '../../src/domain/localDate';
import { groupBy } from '../shared/groupBy';
import { createCopiedRunFinder } from './copiedRuns';
import { getEvidenceError } from './evidence';
import type { LoadFailure, PageLoader, PageResult } from './page';

export type FailureKind = LoadFailure['kind'] | 'changedPage' | 'copiedRun';

interface Failure {
  readonly kind: FailureKind;
  readonly field: keyof Fact;
  readonly message: string;
}

export interface FactResult {
  readonly fact: Fact;
  readonly failures: readonly Failure[];
  /** The page's retrieval date. Present only if `failures` is empty. */
  readonly verifiedDate?: LocalDate;
}

export type ProgressListener = (completedUrlCount: number, totalUrlCount: number) => void;

function verifyFact(fact: Fact, page: PageResult): FactResult {
  if (page.kind !== 'page') return { fact, failures: [{ ...page, field: 'sourceUrl' }] };

  const failures: Failure[] = [];
  const evidenceError = getEvidenceError(fact.evidenceTerms, page.paragraphs);
  if (evidenceError) {
    failures.push({ kind: 'changedPage', field: 'evidenceTerms', message: evidenceError });
  }
  const findCopiedRun = createCopiedRunFinder(page.paragraphs);
  for (const field of ['text', 'question'] as const) {
    const run = findCopiedRun(fact[field]);
    if (run) failures.push({ kind: 'copiedRun', field, message: `The page contains "${run}"` });
  }
  return { fact, failures, verifiedDate: failures.length === 0 ? page.retrievalDate : undefined };
}

/** Requests every distinct URL at once; `loadPage` applies the rate limit. */
export async function verifyFacts(
  facts: readonly Fact[],
  loadPage: PageLoader,
  onProgress: ProgressListener,
): Promise<FactResult[]> {
  const factsByUrl = groupBy(facts, (fact) => fact.sourceUrl);
  let completedUrlCount = 0;
  const resultGroups = await Promise.all(
    [...factsByUrl].map(async ([url, citingFacts]) => {
      const page = await loadPage(url);
      const results = citingFacts.map((fact) => verifyFact(fact, page));
      completedUrlCount += 1;
      onProgress(completedUrlCount, factsByUrl.size);
      return results;
    }),
  );
  return resultGroups.flat();
}
