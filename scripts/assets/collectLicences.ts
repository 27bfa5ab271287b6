import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';

const OUTPUT_PATH = 'assets/licences.json';
const LICENCE_FILE_NAMES = ['LICENSE_FONT', 'LICENSE', 'LICENSE.md', 'LICENSE.txt'];
/** A development dependency whose fonts ship in the app. */
const FONT_PACKAGE = '@expo-google-fonts/montserrat';

interface Licence {
  readonly name: string;
  readonly identifier: string;
  readonly text: string;
}

/** Joins hard-wrapped lines, so that paragraphs reflow on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

function readLicence(name: string): Licence {
  const directory = path.join('node_modules', name);
  const { license, homepage } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const licencePath = LICENCE_FILE_NAMES.map((fileName) => path.join(directory, fileName)).find(
    existsSync,
  );
  const text = licencePath
    ? unwrapParagraphs(readFileSync(licencePath, 'utf8'))
    : `Published under the ${license} licence at ${homepage}`;
  // A leading "@" would move to the end of the name in a right-to-left layout.
  return { name: name.replace(/^@/, ''), identifier: license, text };
}

const licences = [...Object.keys(dependencies), FONT_PACKAGE]
  .map(readLicence)
  .sort((first, second) => first.name.localeCompare(second.name));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
