import { parseArgs } from 'node:util';

import { parseDirectory } from '../shared/cli';
import { DEFAULT_FACTS_DIRECTORY } from '../shared/packs';
import { DEFAULT_INDEX_PATH } from './illustrations';

interface CatalogueOptions {
  readonly factsDirectory: string;
  readonly indexPath: string;
}

export function parseCatalogueOptions(args: string[]): CatalogueOptions {
  const { values } = parseArgs({
    args,
    options: {
      facts: { type: 'string', default: DEFAULT_FACTS_DIRECTORY },
      index: { type: 'string', default: DEFAULT_INDEX_PATH },
    },
  });
  return { factsDirectory: parseDirectory('--facts', values.facts), indexPath: values.index };
}
