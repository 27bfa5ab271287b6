import type { TopicId } from '../domain/topics';

/** Top and bottom colours. */
export type GradientColors = readonly [string, string];

export const TOPIC_GRADIENTS: Readonly<Record<TopicId, GradientColors>> = {
  space: ['#4B3BC4', '#191450'],
  animals: ['#2B7D3B', '#0E3019'],
  body: ['#A32A55', '#420F27'],
  history: ['#96592A', '#38200E'],
  science: ['#0E7A78', '#073033'],
  earth: ['#5E7720', '#232E0B'],
  ocean: ['#0A6FB8', '#06264D'],
  food: ['#B8480F', '#471A05'],
  language: ['#2F5FD0', '#122257'],
  mind: ['#7B35BD', '#2E1150'],
  technology: ['#3E6389', '#142438'],
  art: ['#A52C96', '#400F3C'],
  sport: ['#0B7F58', '#053123'],
  money: ['#866A08', '#332703'],
  laws: ['#665788', '#251E38'],
  records: ['#BC2F2F', '#480F12'],
};

export const STREAK_GRADIENT: GradientColors = ['#B8480F', '#471A05'];

/** The halos behind large illustrations. */
export const GLOW_COLORS = { flame: '#FF9F2E', gold: '#FFC533', blue: '#22C3EE' } as const;
