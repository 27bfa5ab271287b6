import { createFormatters } from './formatters';
import { LANGUAGES } from './languages';

function getFormatters(locale, uses24HourClock = true) {
  return createFormatters(LANGUAGES[locale].tag, uses24HourClock);
}

/** ICU versions differ in the kind of space that they emit. */
function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

/** Jest copies `process.env`, so assigning `TZ` in a test does not change the default time zone. */
function mockDefaultTimeZone(timeZone) {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((tag, options) => new DateTimeFormat(tag, { timeZone, ...options }));
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('formatDate', () => {
  it.each(['America/New_York', 'Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
    'scenario date-only value: shows 2027-01-10 as 10 January in %s',
    (timeZone) => {
      mockDefaultTimeZone(timeZone);

      expect(getFormatters('en').formatDate('2027-01-10', 'medium')).toBe('10 Jan 2027');
    },
  );

  // Shared, so that each style is formatted after another one was cached.
  const { formatDate } = getFormatters('en');

  it.each([
    ['long', /^Monday,? 11 January$/],
    ['weekday', /^Mon,? 11 Jan$/],
    ['medium', /^11 Jan 2027$/],
    ['short', /^11 Jan$/],
    ['weekdayInitial', /^M$/],
  ])('formats the style %s in English', (style, expectedPattern) => {
    expect(formatDate('2027-01-11', style)).toMatch(expectedPattern);
  });

  it.each([
    ['ar', '١٠ يناير ٢٠٢٧'],
    ['de', '10. Jan. 2027'],
    ['ja', '2027年1月10日'],
  ])('formats a date in %s as %s', (locale, expectedText) => {
    expect(getFormatters(locale).formatDate('2027-01-10', 'medium')).toBe(expectedText);
  });

  it.each(Object.keys(LANGUAGES))('shows the Gregorian year in %s', (locale) => {
    expect(getFormatters(locale).formatDate('2027-01-10', 'medium')).toMatch(/2027|٢٠٢٧/);
  });
});

describe('formatTime', () => {
  it.each(['00:05', '09:00', '21:30'])('keeps %s on a 24-hour clock', (time) => {
    expect(getFormatters('en', true).formatTime(time)).toBe(time);
  });

  it.each([
    ['00:05', '12:05 am'],
    ['09:00', '9:00 am'],
    ['12:00', '12:00 pm'],
    ['21:30', '9:30 pm'],
  ])('formats %s as %s on a 12-hour clock', (time, expectedText) => {
    expect(normalizeSpaces(getFormatters('en', false).formatTime(time))).toBe(expectedText);
  });
});

describe('formatNumber', () => {
  it.each([
    [1850, undefined, 'en', '1,850'],
    [1850, 'integer', 'de', '1.850'],
    [185000, 'integer', 'hi', '1,85,000'],
    [25, 'integer', 'ar', '٢٥'],
    [1, 'decimal', 'en', '1.0'],
    [1.2, 'decimal', 'de', '1,2'],
    [0.667, 'percent', 'en', '67%'],
    [0.8, 'percent', 'tr', '%80'],
  ])('formats %d with the style %s in %s', (value, style, locale, expectedText) => {
    expect(getFormatters(locale).formatNumber(value, style)).toBe(expectedText);
  });
});

describe('formatPrice', () => {
  it.each([
    [2.99, 'USD', 'en', '$2.99'],
    [0.5767, 'GBP', 'en', '£0.58'],
    [29.99, 'EUR', 'de', '29,99 €'],
    [4500, 'JPY', 'en', '¥4,500'],
  ])('formats %d %s in %s', (price, currencyCode, locale, expectedText) => {
    const text = getFormatters(locale).formatPrice(price, currencyCode);

    expect(normalizeSpaces(text)).toBe(expectedText);
  });
});
