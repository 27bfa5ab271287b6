/** A scheme and its colon. The lookahead excludes `NASA: Moon facts` and `nasa.gov:8080`. */
const SCHEME_PATTERN = /^([a-z][a-z0-9+.-]*):(?!\s|\d{1,5}(?:[/?#]|$))/i;
/** The non-ASCII ranges cover internationalized names and exclude general punctuation. */
const HOST_LABEL = '[\\w\\u00c0-\\u1fff\\u3040-\\ud7ff-]+';
const HOST_NAME = `(?:${HOST_LABEL}\\.)+(?!\\d)${HOST_LABEL}`;
const IPV4_ADDRESS = '\\d{1,3}(?:\\.\\d{1,3}){3}';
const WEB_URL_PATTERN = new RegExp(
  `^https?://(?:${HOST_NAME}|${IPV4_ADDRESS})(?::\\d{1,5})?(?:[/?#]\\S*)?$`,
);

export function getUrlScheme(url: string): string | undefined {
  return SCHEME_PATTERN.exec(url)?.[1]?.toLowerCase();
}

/** Lower-cases the scheme, which the iOS in-app browser requires, or adds `https://`. */
export function normalizeUrl(url: string): string {
  const scheme = getUrlScheme(url);
  return scheme ? scheme + url.slice(scheme.length) : `https://${url.replace(/^\/\//, '')}`;
}

export function isWebUrl(url: string): boolean {
  return WEB_URL_PATTERN.test(url);
}

function decodeUrl(url: string): string {
  try {
    return decodeURI(url);
  } catch {
    // A "%" that starts no escape sequence is shown as it is.
    return url;
  }
}

/** `https://www.nasa.gov/moon/` becomes `nasa.gov/moon`. */
export function getDisplayUrl(url: string): string {
  return decodeUrl(url)
    .replace(/^https?:\/\/(www\.)?/, '')
    .replace(/\/$/, '');
}
