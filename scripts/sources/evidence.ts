import { normalizeText } from '../shared/words';

function formatTerms(terms: readonly string[]): string {
  return terms.map((term) => `"${term}"`).join(', ');
}

/** Undefined if one paragraph contains every term as a folded substring. */
export function getEvidenceError(
  terms: readonly string[],
  paragraphs: readonly string[],
): string | undefined {
  const termsByParagraph = paragraphs
    .map(normalizeText)
    .map((paragraph) => terms.filter((term) => paragraph.includes(normalizeText(term))));
  if (termsByParagraph.some((matchedTerms) => matchedTerms.length === terms.length)) {
    return undefined;
  }
  const foundTerms = new Set(termsByParagraph.flat());
  const missingTerms = terms.filter((term) => !foundTerms.has(term));
  return missingTerms.length > 0
    ? `The page does not contain ${formatTerms(missingTerms)}`
    : `No single paragraph contains all of ${formatTerms(terms)}`;
}
