import { type AnyFact, isUserFact } from '../domain/fact';
import { TOPIC_EMOJI } from './interfaceEmoji';

export function getFactEmoji(fact: AnyFact): string {
  return isUserFact(fact) ? TOPIC_EMOJI[fact.topicId] : fact.illustrationEmoji;
}
