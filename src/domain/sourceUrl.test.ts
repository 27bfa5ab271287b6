import { getDisplayUrl, isWebUrl, normalizeUrl } from './sourceUrl';

describe('normalizeUrl', () => {
  it.each([
    ['Https://example.com/Moon', 'https://example.com/Moon'],
    ['HTTP://example.com', 'http://example.com'],
    ['example.com/moon', 'https://example.com/moon'],
    ['www.example.com', 'https://www.example.com'],
    ['//example.com/moon', 'https://example.com/moon'],
    ['example.com:8080/moon', 'https://example.com:8080/moon'],
    ['example.com/wiki/File:Moon.jpg', 'https://example.com/wiki/File:Moon.jpg'],
    ['example.com/2020/http://example.org', 'https://example.com/2020/http://example.org'],
  ])('converts %s to %s', (input, expectedUrl) => {
    expect(normalizeUrl(input)).toBe(expectedUrl);
  });
});

describe('isWebUrl', () => {
  it.each([
    'http://example.com',
    'https://Example.com',
    'https://my-site.example.com:8080/',
    'https://example.com?q=a%20b&c=1,2#top',
    'https://example.com/wiki/Mercury_(planet)',
    'https://example.com/@author/post',
    'https://example.com/moon#:~:text=ice',
    'https://münchen.example/straße',
    'https://例え.example/月',
  ])('accepts %s', (url) => {
    expect(isWebUrl(url)).toBe(true);
  });

  it.each([
    'example.com',
    'Https://example.com',
    'ftp://example.com',
    'https://',
    'https://example',
    'https://example..com',
    'https:/example.com',
    'https://user@example.com',
    'https://example.com/two words',
    'https://example.com\nhttps://example.org',
  ])('rejects %j', (url) => {
    expect(isWebUrl(url)).toBe(false);
  });
});

describe('getDisplayUrl', () => {
  it.each([
    ['https://www.example.com/moon/', 'example.com/moon'],
    ['http://example.com', 'example.com'],
    ['https://www2.example.com/a?b=c', 'www2.example.com/a?b=c'],
    ['https://example.com/wiki/Qu%C3%A9bec', 'example.com/wiki/Québec'],
    ['https://example.com/100%', 'example.com/100%'],
  ])('shortens %s to %s', (url, expectedText) => {
    expect(getDisplayUrl(url)).toBe(expectedText);
  });
});
