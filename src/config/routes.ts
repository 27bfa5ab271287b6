// A route that is not named here bypasses the onboarding guards of `RootStack`.

export const ONBOARDING_ROUTE = 'onboarding';
export const TABS_ROUTE = '(tabs)';

export const PAGE_ROUTES = [
  'about',
  'backup',
  'fact/[factId]',
  'flags',
  'licences',
  'privacy',
  'progress',
  'search',
  'terms',
  'topic/[topicId]/index',
  'topics',
];

/** These slide up like modals but stay in the stack, so sheets and toasts are drawn above them. */
export const TASK_ROUTES = [
  'editor',
  'paywall',
  'quiz',
  'topic/[topicId]/practice',
  'topic/[topicId]/read',
];
