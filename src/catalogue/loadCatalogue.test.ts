import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { TODAY } from '../../test/factories';
import { launchStore } from '../../test/launchStore';
import { completeDay } from '../../test/storeFlows';
import { addLocalDays } from '../domain/localDate';
import { loadCatalogue } from './loadCatalogue';

const PACK_DIRECTORY = path.join(__dirname, '../../assets/facts');

describe('loadCatalogue', () => {
  it('holds every fact of every pack file', () => {
    const packFacts = readdirSync(PACK_DIRECTORY).flatMap((fileName) =>
      JSON.parse(readFileSync(path.join(PACK_DIRECTORY, fileName), 'utf8')),
    );

    const { factsById } = loadCatalogue();

    expect([...factsById.keys()].sort()).toEqual(packFacts.map((fact) => fact.id).sort());
  });

  it('supplies five new facts on each of 365 days', async () => {
    const store = await launchStore({ catalogue: loadCatalogue() });
    const dailySets = [];

    for (let dayIndex = 0; dayIndex < 365; dayIndex += 1) {
      dailySets.push(await completeDay(store, addLocalDays(TODAY, dayIndex)));
    }

    expect(dailySets.filter((factIds) => factIds.length !== 5)).toEqual([]);
    expect(new Set(dailySets.flat()).size).toBe(1825);
    expect(store.getState().streak).toEqual({ current: 365, best: 365 });
  });
});
