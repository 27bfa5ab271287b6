import { decodeBody, extractHtmlParagraphs } from './pageText';

it.each([
  ['paragraphs', '<p>a\nb</p><p>c</p>', ['a b', 'c']],
  ['div elements', '<div>a</div><div>b</div>', ['a', 'b']],
  ['list items', '<ol><li>a</li><li>b</li></ol>', ['a', 'b']],
  ['table rows', '<table><tr><th>a</th><td>b</td></tr><tr><td>c</td></tr></table>', ['a b', 'c']],
  ['line breaks', '<p>a<br>b</p>', ['a b']],
  ['hard-wrapped text', '<pre>  a\n  b\n\n  c</pre>', ['a b', 'c']],
  ['links and images', '<p><a href="/x">a</a><img src="x.png" alt="x"> <b>b</b></p>', ['a b']],
  ['entities', '<p>caf&eacute;&nbsp;&amp; tea</p>', ['café & tea']],
  ['scripts and styles', '<script>x</script><style>y</style><p>a</p>', ['a']],
  ['footnote markers', '<p>a<sup class="reference">[1]</sup> b</p>', ['a b']],
])('extracts the text of HTML with %s', (_description, html, expectedParagraphs) => {
  expect(extractHtmlParagraphs(html)).toEqual(expectedParagraphs);
});

it.each([
  ['the default', Buffer.from('café'), 'text/html'],
  ['the header', Buffer.from('café', 'latin1'), 'text/html; charset=ISO-8859-1'],
  ['the meta', Buffer.from('<meta charset="windows-1252">café', 'latin1'), 'text/html'],
])('decodes a body with %s charset', (_description, body, contentType) => {
  expect(decodeBody(body, contentType)).toContain('café');
});
