// Dates and times in the interface language, through cached Intl formatters.

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short' },
  shortDate: { year: '2-digit', month: 'numeric', day: 'numeric' },
  longDate: { year: 'numeric', month: 'long', day: 'numeric' },
  dateTime: { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const DAY_MS = 86_400_000;
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(timeMs: number, format: keyof typeof FORMAT_OPTIONS, language: string): string {
  const cacheKey = `${language}/${format}`;
  const formatter = formatters.get(cacheKey) ?? new Intl.DateTimeFormat(language, FORMAT_OPTIONS[format]);
  formatters.set(cacheKey, formatter);
  return formatter.format(timeMs);
}

/** Days since the epoch in the device's time zone. */
export function getLocalDayIndex(timeMs: number): number {
  return Math.floor((timeMs - new Date(timeMs).getTimezoneOffset() * 60_000) / DAY_MS);
}

/** The time for today, the weekday within a week, otherwise the date. */
export function formatListTime(timeMs: number, currentTimeMs: number, language: string): string {
  const ageInDays = getLocalDayIndex(currentTimeMs) - getLocalDayIndex(timeMs);
  if (ageInDays <= 0) return formatDate(timeMs, 'time', language);
  return formatDate(timeMs, ageInDays < 7 ? 'weekday' : 'shortDate', language);
}
