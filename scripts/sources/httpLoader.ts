import pThrottle from 'p-throttle';

import { getLocalDate } from '../../src/domain/localDate';
import { getErrorMessage } from '../shared/cli';
import { type PageLoader, type PageResult, removeFragment } from './page';
import { decodeBody, extractHtmlParagraphs, splitParagraphs } from './pageText';

const DEAD_LINK_STATUSES = [404, 410];
const HTML_TYPE_PATTERN = /^(text\/html|application\/xhtml\+xml)/i;
const PLAIN_TEXT_TYPE_PATTERN = /^text\/plain/i;
const REQUEST_HEADERS = {
  Accept: 'text/html, application/xhtml+xml, text/plain;q=0.9',
  'Accept-Language': 'en',
  'User-Agent': 'HandfulSourceVerifier/1.0',
};

export interface HttpOptions {
  /** Covers the headers and the body of one request, but not its wait for the rate limit. */
  readonly timeoutMs: number;
  /** The minimum time between the starts of two requests to one host. */
  readonly intervalMs: number;
}

async function readResponse(response: Response): Promise<PageResult> {
  if (!response.ok) {
    await response.body?.cancel();
    const kind = DEAD_LINK_STATUSES.includes(response.status) ? 'deadLink' : 'unavailable';
    return { kind, message: `HTTP ${response.status}` };
  }
  const contentType = response.headers.get('Content-Type') ?? 'text/html';
  const isHtml = HTML_TYPE_PATTERN.test(contentType);
  if (!isHtml && !PLAIN_TEXT_TYPE_PATTERN.test(contentType)) {
    await response.body?.cancel();
    return { kind: 'unavailable', message: `Unsupported Content-Type "${contentType}"` };
  }
  const text = decodeBody(Buffer.from(await response.arrayBuffer()), contentType);
  return {
    kind: 'page',
    paragraphs: isHtml ? extractHtmlParagraphs(text) : splitParagraphs(text),
    retrievalDate: getLocalDate(new Date(), 'UTC'),
  };
}

async function fetchPage(url: string, timeoutMs: number): Promise<PageResult> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await readResponse(await fetch(url, { headers: REQUEST_HEADERS, signal }));
  } catch (error) {
    const message = signal.aborted ? `Timeout after ${timeoutMs} ms` : getErrorMessage(error);
    return { kind: 'unavailable', message };
  }
}

/** URLs that differ only in their fragment share one request. */
export function createHttpLoader({ timeoutMs, intervalMs }: HttpOptions): PageLoader {
  const loadersByHost = new Map<string, PageLoader>();
  const resultsByUrl = new Map<string, Promise<PageResult>>();

  function createHostLoader(): PageLoader {
    const throttle = pThrottle({ limit: 1, interval: intervalMs, strict: true });
    return throttle((url: string) => fetchPage(url, timeoutMs));
  }

  function enqueueRequest(url: string): Promise<PageResult> {
    const { host } = new URL(url);
    const loadPage = loadersByHost.get(host) ?? createHostLoader();
    loadersByHost.set(host, loadPage);
    return loadPage(url);
  }

  return (sourceUrl) => {
    const url = removeFragment(sourceUrl);
    const result = resultsByUrl.get(url) ?? enqueueRequest(url);
    resultsByUrl.set(url, result);
    return result;
  };
}
