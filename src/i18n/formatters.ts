import type { LocalDate, LocalTime } from '../domain/localDate';

const DATE_STYLES = {
  /** Friday 8 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri 8 Jan */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 8 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 8 Jan */
  short: { day: 'numeric', month: 'short' },
  /** F */
  weekdayInitial: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const NUMBER_STYLES = {
  integer: { maximumFractionDigits: 0 },
  decimal: { minimumFractionDigits: 1, maximumFractionDigits: 1 },
  percent: { style: 'percent' },
} as const satisfies Record<string, Intl.NumberFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type NumberStyle = keyof typeof NUMBER_STYLES;

export interface Formatters {
  readonly formatDate: (date: LocalDate, style: DateStyle) => string;
  readonly formatTime: (time: LocalTime) => string;
  readonly formatNumber: (value: number, style?: NumberStyle) => string;
  readonly formatPrice: (price: number, currencyCode: string) => string;
}

export function createFormatters(languageTag: string, uses24HourClock: boolean): Formatters {
  // Constructing an Intl formatter is slow on Hermes, so those that lists use are cached.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const numberFormats: Partial<Record<NumberStyle, Intl.NumberFormat>> = {};

  // Local dates and times are parsed and formatted as UTC, so that no offset shifts them.
  return {
    formatDate(date, style) {
      dateFormats[style] ??= new Intl.DateTimeFormat(languageTag, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      });
      return dateFormats[style].format(new Date(`${date}T12:00:00Z`));
    },
    formatTime(time) {
      const options: Intl.DateTimeFormatOptions = uses24HourClock
        ? { hour: '2-digit', hourCycle: 'h23' }
        : { hour: 'numeric', hourCycle: 'h12' };
      return new Intl.DateTimeFormat(languageTag, {
        ...options,
        minute: '2-digit',
        timeZone: 'UTC',
      }).format(new Date(`2000-01-01T${time}:00Z`));
    },
    formatNumber(value, style = 'integer') {
      numberFormats[style] ??= new Intl.NumberFormat(languageTag, NUMBER_STYLES[style]);
      return numberFormats[style].format(value);
    },
    formatPrice(price, currencyCode) {
      return new Intl.NumberFormat(languageTag, {
        style: 'currency',
        currency: currencyCode,
        currencyDisplay: 'narrowSymbol',
      }).format(price);
    },
  };
}
