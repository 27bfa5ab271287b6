import { createCatalogue } from '../../src/domain/fact';
import type { Logger } from '../shared/cli';
import { readFacts } from '../shared/packs';
import { createHttpLoader } from './httpLoader';
import { parseVerifyOptions, USAGE } from './options';
import { createProgressListener, formatReport } from './report';
import { selectFacts } from './selectFacts';
import { createSnapshotLoader } from './snapshotLoader';
import { updateCheckedAt } from './updateCheckedAt';
import { verifyFacts } from './verifyFacts';

export async function runVerifyCommand(args: string[], logger: Logger): Promise<number> {
  const options = parseVerifyOptions(args);
  if (options.shouldPrintHelp) {
    logger.log(USAGE);
    return 0;
  }
  const facts = selectFacts(createCatalogue(readFacts(options.factsDirectory)), options);
  const loadPage =
    options.snapshotsDirectory === undefined
      ? createHttpLoader(options)
      : createSnapshotLoader(options.snapshotsDirectory);

  const results = await verifyFacts(facts, loadPage, createProgressListener(logger));
  logger.log(formatReport(results));
  if (options.shouldUpdate) {
    const updatedCount = updateCheckedAt(options.factsDirectory, results);
    logger.log(`Changed checkedAt for ${updatedCount} of ${results.length} facts`);
  }
  return results.some((result) => result.failures.length > 0) ? 1 : 0;
}
