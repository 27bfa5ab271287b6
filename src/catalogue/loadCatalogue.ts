import animals from '../../assets/facts/animals.json';
import art from '../../assets/facts/art.json';
import body from '../../assets/facts/body.json';
import earth from '../../assets/facts/earth.json';
import food from '../../assets/facts/food.json';
import history from '../../assets/facts/history.json';
import language from '../../assets/facts/language.json';
import laws from '../../assets/facts/laws.json';
import mind from '../../assets/facts/mind.json';
import money from '../../assets/facts/money.json';
import ocean from '../../assets/facts/ocean.json';
import records from '../../assets/facts/records.json';
import science from '../../assets/facts/science.json';
import space from '../../assets/facts/space.json';
import sport from '../../assets/facts/sport.json';
import technology from '../../assets/facts/technology.json';
import { type Catalogue, createCatalogue, type Fact } from '../domain/fact';

const PACKS = [
  space,
  animals,
  body,
  history,
  science,
  earth,
  ocean,
  food,
  language,
  mind,
  technology,
  art,
  sport,
  money,
  laws,
  records,
];

/** The packs are checked by `npm run facts:validate` before release, not at launch. */
export function loadCatalogue(): Catalogue {
  return createCatalogue(PACKS.flat() as Fact[]);
}
