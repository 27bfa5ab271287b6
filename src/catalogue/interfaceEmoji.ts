import type { TopicId } from '../domain/topics';

export const TOPIC_EMOJI: Readonly<Record<TopicId, string>> = {
  space: '🪐',
  animals: '🦥',
  body: '🫀',
  history: '🏛️',
  science: '🧪',
  earth: '🌋',
  ocean: '🐳',
  food: '🥑',
  language: '💬',
  mind: '🧠',
  technology: '🤖',
  art: '🎨',
  sport: '⚽',
  money: '🪙',
  laws: '⚖️',
  records: '🏆',
};

/** The illustrations of screens and states. Run `npm run facts:illustrations` after a change. */
export const INTERFACE_EMOJI = {
  bell: '🔔',
  bookmark: '🔖',
  books: '📚',
  bulb: '💡',
  compass: '🧭',
  crown: '👑',
  flame: '🔥',
  magnifier: '🔍',
  mailbox: '📭',
  monkey: '🙈',
  package: '📦',
  partyPopper: '🎉',
  seedling: '🌱',
  toolbox: '🧰',
  trophy: '🏆',
} as const;
