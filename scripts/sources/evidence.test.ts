import { getEvidenceError } from './evidence';

it('matches terms as substrings, ignoring case, accents, punctuation style and spacing', () => {
  const paragraphs = ['Introduction', 'The CAFÉS of Halley’s town seat 10–20\u00a0guests.'];

  expect(getEvidenceError(['cafe', "Halley's", '10-20 guests'], paragraphs)).toBeUndefined();
});

it('names only the terms that the page lacks', () => {
  expect(getEvidenceError(['Venus', '243'], ['Venus rotates.'])).toBe(
    'The page does not contain "243"',
  );
});

it('reports terms that occur in different paragraphs', () => {
  expect(getEvidenceError(['Venus', '243'], ['Venus', '243'])).toContain('No single paragraph');
});

it('reports an empty page', () => {
  expect(getEvidenceError(['Venus', '243'], [])).toContain('does not contain "Venus", "243"');
});
