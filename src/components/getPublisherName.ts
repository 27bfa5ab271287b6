import type { TFunction } from 'i18next';

import { type AnyFact, isUserFact } from '../domain/fact';

export function getPublisherName(fact: AnyFact, t: TFunction): string {
  return isUserFact(fact) ? t('fact.userPublisher') : fact.publisher;
}
