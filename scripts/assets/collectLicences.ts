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

function readLicenceText(name: string): string {
  // These two packages are MIT-licensed but publish no licence file.
  if (name === 'expo-router') return readLicenceText('expo');
  if (name === '@lobehub/fluent-emoji-3d') {
    return readLicenceText('react').replace(
      /^Copyright .*$/m,
      'Copyright (c) Microsoft Corporation',
    );
  }
  const candidatePaths = LICENCE_FILE_NAMES.map((file) => path.join('node_modules', name, file));
  const licencePath = candidatePaths.find(existsSync);
  if (!licencePath) throw new Error(`Package ${name} has no licence file`);
  return readFileSync(licencePath, 'utf8');
}

function readLicence(name: string): Licence {
  const manifest = JSON.parse(
    readFileSync(path.join('node_modules', name, 'package.json'), 'utf8'),
  );
  const text = unwrapParagraphs(readLicenceText(name));
  // A leading "@" would move to the end of the name in a right-to-left layout.
  return { name: name.replace(/^@/, ''), identifier: manifest.license, text };
}

const licences = [...Object.keys(dependencies), FONT_PACKAGE]
  .map(readLicence)
  .sort((first, second) => first.name.localeCompare(second.name));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
