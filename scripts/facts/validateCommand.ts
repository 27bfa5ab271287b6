import { createCatalogue, type Fact } from '../../src/domain/fact';
import { getLocalDate } from '../../src/domain/localDate';
import type { Logger } from '../shared/cli';
import { readPacks } from '../shared/packs';
import { formatViolation, type Violation } from '../shared/violation';
import {
  checkCatalogueSize,
  checkCitationCounts,
  checkPublisherDiversity,
  checkPublisherSpellings,
  checkUniqueIds,
} from './catalogueRules';
import { checkActiveFact } from './factRules';
import { checkGuessingStrategies } from './guessingStrategies';
import { checkIllustrationIndex, checkIllustrations } from './illustrations';
import { checkNearDuplicates } from './nearDuplicates';
import { parseCatalogueOptions } from './options';

/** UTC+14, so that a `checkedAt` of today in any time zone is not in the future. */
const MAX_OFFSET_TIME_ZONE = 'Pacific/Kiritimati';

function checkFacts(facts: readonly Fact[], indexPath: string): Violation[] {
  const today = getLocalDate(new Date(), MAX_OFFSET_TIME_ZONE);
  const catalogue = createCatalogue(facts);
  const { activeFacts } = catalogue;
  return [
    ...checkUniqueIds(facts),
    ...checkPublisherSpellings(facts),
    ...checkIllustrations(facts),
    ...checkIllustrationIndex(facts, indexPath),
    ...activeFacts.flatMap((fact) => checkActiveFact(fact, today)),
    ...checkNearDuplicates(activeFacts),
    ...checkCitationCounts(activeFacts),
    ...checkPublisherDiversity(activeFacts),
    ...checkGuessingStrategies(catalogue),
    ...checkCatalogueSize(catalogue),
  ];
}

export function runValidateCommand(args: string[], logger: Logger): number {
  const { factsDirectory, indexPath } = parseCatalogueOptions(args);
  const { facts, violations: schemaViolations } = readPacks(factsDirectory);
  // Counts and ratios over a partly parsed catalogue would produce spurious violations.
  const violations = schemaViolations.length > 0 ? schemaViolations : checkFacts(facts, indexPath);
  if (violations.length > 0) {
    violations.forEach((violation) => logger.error(formatViolation(violation)));
    logger.error(`Validation of ${factsDirectory} failed. Errors: ${violations.length}`);
    return 1;
  }
  const { activeFacts, packVersion } = createCatalogue(facts);
  const retiredCount = facts.length - activeFacts.length;
  logger.log(
    `Pack version ${packVersion} is valid: ${activeFacts.length} active facts, ${retiredCount} retired`,
  );
  return 0;
}
