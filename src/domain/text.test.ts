import { getTextDirection } from './text';

it.each([
  ['scenario mixed direction: an English fact is ltr', '90% of it is ice (by volume).', 'ltr'],
  ['an English fact that quotes Arabic is ltr', 'The word قمر means moon.', 'ltr'],
  ['an Arabic fact that starts with a number is rtl', '90% منه جليد', 'rtl'],
  ['an Arabic fact that quotes English is rtl', 'وكالة NASA', 'rtl'],
  ['a Hebrew fact is rtl', 'הירח', 'rtl'],
  ['a Hindi fact is ltr', 'चाँद', 'ltr'],
  ['a text without letters is ltr', '1969', 'ltr'],
])('%s', (_, text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
