import type { Fact } from '../../src/domain/fact';
import type { TopicId } from '../../src/domain/topics';

export interface Violation {
  readonly fileName: string;
  /** Absent if the rule applies to a whole file or to the catalogue. */
  readonly factId?: string;
  readonly field?: string;
  readonly message: string;
}

/** The `fileName` of a violation that spans all topics. */
export const ALL_PACKS_FILE_NAME = '*.json';

export function getPackFileName(topicId: TopicId): string {
  return `${topicId}.json`;
}

export function createViolation(fact: Fact, field: keyof Fact, message: string): Violation {
  return { fileName: getPackFileName(fact.topicId), factId: fact.id, field, message };
}

export function formatViolation({ fileName, factId, field, message }: Violation): string {
  return [fileName, factId, field, message].filter((part) => part !== undefined).join(': ');
}

export function formatPercentage(ratio: number): string {
  return ratio.toLocaleString('en', { style: 'percent', maximumFractionDigits: 2 });
}
