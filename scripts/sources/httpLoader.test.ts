import { createHttpLoader } from './httpLoader';
import { startTestServer } from './testServer';

const OPTIONS = { timeoutMs: 30_000, intervalMs: 0 };
const ROUTES = {
  '/html': (response) => response.setHeader('Content-Type', 'text/html').end('<p>a</p><p>b</p>'),
  '/text': (response) => response.setHeader('Content-Type', 'text/plain').end('a\r\n<b>\r\n\r\nc'),
  '/pdf': (response) => response.setHeader('Content-Type', 'application/pdf').end('%PDF'),
  '/redirect': (response) => response.writeHead(301, { Location: '/html' }).end(),
  '/not-found': (response) => response.writeHead(404).end(),
  '/gone': (response) => response.writeHead(410).end(),
  '/rate-limited': (response) => response.writeHead(429).end(),
  '/reset': (response) => response.destroy(),
  '/stalled-headers': () => undefined,
  '/stalled-body': (response) => response.write('<p>'),
};

let server;

function handleRequest(request, response) {
  ROUTES[request.url](response);
}

beforeEach(async () => {
  server = await startTestServer(handleRequest);
});

afterEach(() => server.close());

it.each([
  ['/html', { kind: 'page', paragraphs: ['a', 'b'] }],
  ['/text', { kind: 'page', paragraphs: ['a <b>', 'c'] }],
  ['/redirect', { kind: 'page', paragraphs: ['a', 'b'] }],
  ['/not-found', { kind: 'deadLink', message: 'HTTP 404' }],
  ['/gone', { kind: 'deadLink', message: 'HTTP 410' }],
  ['/rate-limited', { kind: 'unavailable', message: 'HTTP 429' }],
  ['/pdf', { kind: 'unavailable', message: 'Unsupported Content-Type "application/pdf"' }],
  ['/reset', { kind: 'unavailable', message: expect.stringMatching(/^fetch failed: ./) }],
])('classifies the response of %s', async (requestPath, expectedResult) => {
  const result = await createHttpLoader(OPTIONS)(server.origin + requestPath);

  expect(result).toMatchObject(expectedResult);
});

it.each(['/stalled-headers', '/stalled-body'])('times out on %s', async (requestPath) => {
  const result = await createHttpLoader({ ...OPTIONS, timeoutMs: 50 })(server.origin + requestPath);

  expect(result).toEqual({ kind: 'unavailable', message: 'Timeout after 50 ms' });
});

it('sends one request for URLs that differ only in their fragment', async () => {
  const loadPage = createHttpLoader(OPTIONS);

  await Promise.all(
    ['', '#a', '#b'].map((fragment) => loadPage(`${server.origin}/html${fragment}`)),
  );

  expect(server.requestPaths).toEqual(['/html']);
});

it('waits intervalMs between the requests to one host', async () => {
  const loadPage = createHttpLoader({ ...OPTIONS, intervalMs: 100 });
  const startTime = Date.now();

  await Promise.all(['/html', '/text', '/gone'].map((path) => loadPage(server.origin + path)));

  // Timers can fire a few milliseconds early relative to Date.now.
  expect(Date.now() - startTime).toBeGreaterThanOrEqual(190);
});

it('does not delay a request to another host', async () => {
  const otherServer = await startTestServer(handleRequest);
  const intervalMs = 20_000;
  const loadPage = createHttpLoader({ ...OPTIONS, intervalMs });
  const startTime = Date.now();

  await Promise.all([server, otherServer].map(({ origin }) => loadPage(`${origin}/html`)));
  await otherServer.close();

  expect(Date.now() - startTime).toBeLessThan(intervalMs / 2);
});
