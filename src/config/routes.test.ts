import { readdirSync } from 'node:fs';
import path from 'node:path';

import { ONBOARDING_ROUTE, PAGE_ROUTES, TABS_ROUTE, TASK_ROUTES } from './routes';

const ROUTE_EXTENSION_PATTERN = /\.[jt]sx?$/;
const UNGUARDED_NAMES = ['_layout', '+not-found'];

/** The root stack's route names. The files of the tab navigator are one route. */
function readRootRouteNames() {
  const names = readdirSync('app', { recursive: true })
    .filter((filePath) => ROUTE_EXTENSION_PATTERN.test(filePath))
    .map((filePath) => filePath.replace(ROUTE_EXTENSION_PATTERN, '').replaceAll(path.sep, '/'))
    .filter((name) => !UNGUARDED_NAMES.includes(name))
    .map((name) => (name.startsWith('(tabs)/') ? '(tabs)' : name));
  return [...new Set(names)];
}

it('names every route file of app/ in a guard list exactly once', () => {
  const guardedNames = [ONBOARDING_ROUTE, TABS_ROUTE, ...PAGE_ROUTES, ...TASK_ROUTES];

  expect(guardedNames.sort()).toEqual(readRootRouteNames().sort());
});
