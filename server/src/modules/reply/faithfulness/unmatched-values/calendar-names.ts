import { FALLBACK_LOCALE } from '../language.js';

const DATE_PER_WEEKDAY = Array.from({ length: 7 }, (_, dayIndex) => new Date(2024, 0, dayIndex + 1));
const DATE_PER_MONTH = Array.from({ length: 12 }, (_, monthIndex) => new Date(2024, monthIndex, 15));
const RELATIVE_UNITS = ['day', 'week', 'month', 'year'] as const;
const RELATIVE_OFFSETS = [-2, -1, 0, 1, 2];
const DIGIT_PATTERN = /\p{Nd}/u;

/** Returns the weekday names, month names and relative names ("tomorrow", "next week") of `locale`. */
export function listCalendarNames(locale: Intl.Locale): string[] {
  // Without the second entry, Intl would use the host's locale for a language that it has no data for.
  const locales = [locale.baseName, FALLBACK_LOCALE.baseName];
  const names = [...listWeekdayNames(locales), ...listMonthNames(locales), ...listRelativeNames(locales)];

  // "in 2 days" and the Japanese "3月" are found as numbers.
  return [...new Set(names)].filter((name) => !DIGIT_PATTERN.test(name));
}

function listWeekdayNames(locales: string[]): string[] {
  const weekdayFormat = new Intl.DateTimeFormat(locales, { weekday: 'long' });
  return DATE_PER_WEEKDAY.map((date) => weekdayFormat.format(date));
}

// Many languages inflect a month that follows a day: Polish has "maj" and "3 maja".
function listMonthNames(locales: string[]): string[] {
  const standaloneFormat = new Intl.DateTimeFormat(locales, { month: 'long' });
  const inflectedFormat = new Intl.DateTimeFormat(locales, { month: 'long', day: 'numeric' });

  return [standaloneFormat, inflectedFormat]
    .flatMap((format) => DATE_PER_MONTH.flatMap((date) => format.formatToParts(date)))
    .filter((part) => part.type === 'month')
    .map((part) => part.value);
}

function listRelativeNames(locales: string[]): string[] {
  const relativeFormat = new Intl.RelativeTimeFormat(locales, { numeric: 'auto' });
  return RELATIVE_UNITS.flatMap((unit) =>
    RELATIVE_OFFSETS.map((offset) => relativeFormat.format(offset, unit)),
  );
}
