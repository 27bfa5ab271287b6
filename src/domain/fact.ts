import { indexBy } from './collections';
import type { LocalDate } from './localDate';
import { mapTopics, type TopicId } from './topics';
import type { UserFact } from './userFact';

export interface FactQuestion {
  readonly question: string;
  readonly answer: string;
  readonly distractors: readonly string[];
}

/** A record of the bundled catalogue. */
export interface Fact extends FactQuestion {
  readonly id: string;
  readonly topicId: TopicId;
  readonly text: string;
  readonly publisher: string;
  readonly sourceTitle: string;
  readonly sourceUrl: string;
  readonly checkedAt: LocalDate;
  readonly evidenceTerms: readonly string[];
  readonly illustrationEmoji: string;
  readonly packVersion: number;
  readonly retired: boolean;
}

export type AnyFact = Fact | UserFact;
export type QuizFact = AnyFact & FactQuestion;

export interface Catalogue {
  /** Every fact, retired ones included. */
  readonly factsById: ReadonlyMap<string, Fact>;
  readonly activeFacts: readonly Fact[];
  readonly retiredFactIds: readonly string[];
  readonly activeFactsByTopic: Readonly<Record<TopicId, readonly Fact[]>>;
  readonly packVersion: number;
}

export interface FactSources {
  readonly catalogue: Catalogue;
  readonly userFacts: ReadonlyMap<string, UserFact>;
}

export function createCatalogue(facts: readonly Fact[]): Catalogue {
  const activeFacts = facts.filter((fact) => !fact.retired);
  const activeFactsByTopic = mapTopics((): Fact[] => []);
  activeFacts.forEach((fact) => activeFactsByTopic[fact.topicId].push(fact));
  return {
    factsById: indexBy(facts, (fact) => fact.id),
    activeFacts,
    retiredFactIds: facts.filter((fact) => fact.retired).map((fact) => fact.id),
    activeFactsByTopic,
    packVersion: facts.reduce((version, fact) => Math.max(version, fact.packVersion), 1),
  };
}

/** Undefined for a deleted user fact, or an id that this version's catalogue does not hold. */
export function findFact(sources: FactSources, factId: string): AnyFact | undefined {
  return sources.catalogue.factsById.get(factId) ?? sources.userFacts.get(factId);
}

export function findFacts(sources: FactSources, factIds: readonly string[]): AnyFact[] {
  return factIds.map((factId) => findFact(sources, factId)).filter((fact) => fact !== undefined);
}

export function isUserFact(fact: AnyFact): fact is UserFact {
  return 'createdAt' in fact;
}

export function isRetired(fact: AnyFact): boolean {
  return !isUserFact(fact) && fact.retired;
}

export function isQuizFact(fact: AnyFact | undefined): fact is QuizFact {
  return fact?.question !== undefined && !isRetired(fact);
}

/** What Read aloud says. The catalogue is in English, so the word before the publisher is too. */
export function getSpokenText(fact: AnyFact): string {
  return isUserFact(fact) ? fact.text : `${fact.text} Source: ${fact.publisher}.`;
}

/** What Copy text copies: the fact, then whatever it has of publisher, title and URL. */
export function getTextWithSource(fact: AnyFact): string {
  const sourceName = isUserFact(fact) ? fact.sourceTitle : `${fact.publisher}: ${fact.sourceTitle}`;
  return [fact.text, sourceName, fact.sourceUrl].filter(Boolean).join('\n');
}
