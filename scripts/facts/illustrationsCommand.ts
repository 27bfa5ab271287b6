import { writeFileSync } from 'node:fs';

import type { Logger } from '../shared/cli';
import { readFacts } from '../shared/packs';
import { formatViolation } from '../shared/violation';
import { checkIllustrations, renderIllustrationIndex } from './illustrations';
import { parseCatalogueOptions } from './options';

export function runIllustrationsCommand(args: string[], logger: Logger): number {
  const { factsDirectory, indexPath } = parseCatalogueOptions(args);
  const facts = readFacts(factsDirectory);
  const violations = checkIllustrations(facts);
  if (violations.length > 0) {
    violations.forEach((violation) => logger.error(formatViolation(violation)));
    return 1;
  }
  writeFileSync(indexPath, renderIllustrationIndex(facts));
  logger.log(`Wrote ${indexPath}`);
  return 0;
}
