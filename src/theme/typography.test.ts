import { getFontStyle } from './typography';

describe.each([
  ['title', 30, 800, 'Montserrat_800ExtraBold'],
  ['fact', 21, 700, 'Montserrat_700Bold'],
  ['button', 16, 700, 'Montserrat_700Bold'],
  ['body', 15, 500, 'Montserrat_500Medium'],
])('variant %s', (variant, fontSize, fontWeight, fontFamily) => {
  it('uses Montserrat for Latin scripts', () => {
    expect(getFontStyle(variant, true)).toMatchObject({ fontFamily, fontSize });
  });

  it('uses the system font at the same weight, without letter spacing, for other scripts', () => {
    expect(getFontStyle(variant, false)).toEqual({
      fontSize,
      fontWeight,
      lineHeight: expect.any(Number),
    });
  });
});

it('increases a tight line height for non-Latin scripts', () => {
  expect(getFontStyle('title', false).lineHeight).toBe(44);
});
