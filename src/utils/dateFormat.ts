// Dates and times with the interface language's words, and the device's date order and clock.
import { memoize } from 'es-toolkit/function/memoize';

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short' },
  shortDate: { year: '2-digit', month: 'numeric', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  longDate: { year: 'numeric', month: 'long', day: 'numeric' },
  dateTime: { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const DAY_MS = 86_400_000;

type FormatName = keyof typeof FORMAT_OPTIONS;

interface DateSettings {
  language: string;
  /** The device's first locale, as a BCP 47 tag. */
  deviceTag: string;
  regionCode: string | null;
  /** `null` follows `deviceTag`. */
  uses24HourClock: boolean | null;
  /** Today's `getLocalDayIndex`. */
  todayIndex: number;
  yesterdayLabel: string;
}

export interface DateFormat {
  formatDate(timeMs: number, format: FormatName): string;
  /** The time for today, then `yesterdayLabel`, the weekday within a week, otherwise the date. */
  formatListTime(timeMs: number): string;
  getAgeInDays(timeMs: number): number;
}

/** Days since the epoch in the device's time zone. */
export function getLocalDayIndex(timeMs: number): number {
  return Math.floor((timeMs - new Date(timeMs).getTimezoneOffset() * 60_000) / DAY_MS);
}

/** Noon of a `getLocalDayIndex` day in the device's time zone. */
export function getLocalNoon(dayIndex: number): Date {
  return new Date(1970, 0, 1 + dayIndex, 12);
}

export function createDateFormat({
  language,
  deviceTag,
  regionCode,
  uses24HourClock,
  todayIndex,
  yesterdayLabel,
}: DateSettings): DateFormat {
  const addRegion = (tag: string): string => (regionCode ? `${tag}-${regionCode}` : tag);
  const getFormatter = memoize((format: FormatName) => {
    const options: Intl.DateTimeFormatOptions = FORMAT_OPTIONS[format];
    // Intl ignores a region in which the language is not spoken. A date without words can use the device's language.
    if (format === 'shortDate')
      return new Intl.DateTimeFormat(`${addRegion(deviceTag.split('-')[0]!)}-u-nu-latn`, options);
    if (!options.hour) return new Intl.DateTimeFormat(addRegion(language), options);
    const is24Hour = uses24HourClock ?? !new Intl.DateTimeFormat(deviceTag, options).resolvedOptions().hour12;
    return new Intl.DateTimeFormat(addRegion(language), {
      ...options,
      ...(is24Hour ? { hour: '2-digit', hourCycle: 'h23' } : { hour12: true }),
    });
  });
  const formatDate: DateFormat['formatDate'] = (timeMs, format) => getFormatter(format).format(timeMs);
  const getAgeInDays = (timeMs: number): number => todayIndex - getLocalDayIndex(timeMs);
  return {
    formatDate,
    getAgeInDays,
    formatListTime(timeMs) {
      const ageInDays = getAgeInDays(timeMs);
      if (ageInDays <= 0) return formatDate(timeMs, 'time');
      if (ageInDays === 1) return yesterdayLabel;
      return formatDate(timeMs, ageInDays < 7 ? 'weekday' : 'shortDate');
    },
  };
}
