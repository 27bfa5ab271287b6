import { copyFile, readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

import { FONT_FAMILIES } from '../../src/theme/typography';

const PACKAGE_DIRECTORY = 'node_modules/@expo-google-fonts/montserrat';
const OUTPUT_DIRECTORY = 'assets/fonts';

/** The system font draws any character outside these inclusive ranges. */
const CODE_POINT_RANGES = {
  basicLatin: [0x20, 0x7e],
  latin1AndExtendedA: [0xa0, 0x17f],
  romanianLetters: [0x218, 0x21b],
  modifierApostrophes: [0x2bb, 0x2bc],
  punctuationSubscriptsAndCurrency: [0x2000, 0x20bf],
  minusSign: [0x2212, 0x2212],
} as const;

const characters = Object.values(CODE_POINT_RANGES)
  .flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
  )
  .join('');

async function writeSubset(family: string): Promise<void> {
  const variant = family.replace('Montserrat_', '');
  const font = await readFile(`${PACKAGE_DIRECTORY}/${variant}/${family}.ttf`);
  await writeFile(
    `${OUTPUT_DIRECTORY}/${family}.ttf`,
    await subsetFont(font, characters, { noLayoutClosure: true }),
  );
}

void Promise.all([
  ...Object.values(FONT_FAMILIES).map(writeSubset),
  copyFile(`${PACKAGE_DIRECTORY}/LICENSE_FONT`, `${OUTPUT_DIRECTORY}/OFL.txt`),
]);
