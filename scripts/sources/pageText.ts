import { compile } from 'html-to-text';

const PARAGRAPH_SELECTORS =
  'article aside blockquote caption dd div dt figcaption footer form header li main nav ol section tr ul'.split(
    ' ',
  );

/** `sup.reference` is a Wikipedia footnote marker, which can occur inside an evidence term. */
const SKIPPED_SELECTORS = ['img', 'noscript', 'svg', 'template', 'sup.reference'];

const HEADER_CHARSET_PATTERN = /charset=["']?([\w-]+)/i;
const META_CHARSET_PATTERN = /<meta[^>]+charset=["']?([\w-]+)/i;
/** The HTML standard requires the charset declaration within this prefix. */
const META_PREFIX_BYTE_COUNT = 1024;

const convertHtml = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', format: 'inline' },
    ...SKIPPED_SELECTORS.map((selector) => ({ selector, format: 'skip' })),
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
    ...PARAGRAPH_SELECTORS.map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 2, trailingLineBreaks: 2 },
    })),
  ],
});

/** `Response.text` always decodes as UTF-8, and older pages use other encodings. */
export function decodeBody(body: Buffer, contentType: string): string {
  const prefix = body.toString('latin1', 0, META_PREFIX_BYTE_COUNT);
  const match = HEADER_CHARSET_PATTERN.exec(contentType) ?? META_CHARSET_PATTERN.exec(prefix);
  return new TextDecoder(match?.[1] ?? 'utf-8').decode(body);
}

/** Splits at blank lines only, because plain text and `<pre>` elements are hard-wrapped. */
export function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

export function extractHtmlParagraphs(html: string): string[] {
  return splitParagraphs(convertHtml(html));
}
