import type {TFunction} from 'i18next';
import moment, {type Moment} from 'moment';
import 'moment/locale/de';
import 'moment/locale/en-gb';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/it';
import 'moment/locale/nl';
import {formatAmount} from '../entities/money';

const ENGLISH_LOCALE = 'en-GB';
const DAYS_PER_WEEK = 7;
const MINUTES_PER_HOUR = 60;

// Importing a locale also makes it moment's default.
moment.locale(ENGLISH_LOCALE);

/** An ISO 8601 instant or epoch milliseconds, shown in the device's time zone. */
type Instant = string | number;

/** An instant, or a group-local `YYYY-MM-DD`, which is shown as that day in every time zone. */
type DateInput = string | number;

export interface Formatters {
    /** "€12.50" */
    formatAmount: (cents: number) => string;
    /** "+€1.00" */
    formatSignedAmount: (cents: number) => string;
    /** "4.7" */
    formatDecimal: (value: number) => string;
    /** "11:30" */
    formatTime: (instant: Instant) => string;
    /** "11:30", from a wall-clock `HH:mm` or `HH:mm:ss`. */
    formatTimeOfDay: (time: string) => string;
    /** "Tuesday, 12 January" */
    formatLongDate: (date: DateInput) => string;
    /** "January 2027" */
    formatMonthAndYear: (date: DateInput) => string;
    /** "12 Jan", with the year if it is not the year of `today`. */
    formatShortDate: (date: DateInput, today?: DateInput) => string;
    /** "Today", "Tomorrow", "Yesterday", the weekday within six days of `today`, otherwise the short date. */
    formatRelativeDay: (date: DateInput, today: DateInput) => string;
    /** "Monday", "Mon" or "Mo", from an ISO weekday. */
    formatWeekday: (isoWeekday: number, width?: keyof typeof WEEKDAY_FORMATS) => string;
    /** "January 2027" or "Jan", from `YYYY-MM`. */
    formatMonth: (month: string, width?: keyof typeof MONTH_FORMATS) => string;
    /** "18 min", "2 h 5 min" */
    formatDuration: (totalMinutes: number) => string;
    /** "Tom and Daan". With more than `maxCount` names: "Tom, Daan and 3 others". */
    formatList: (names: string[], maxCount?: number) => string;
}

const WEEKDAY_FORMATS = {long: 'dddd', short: 'ddd', narrow: 'dd'};
const MONTH_FORMATS = {long: 'MMMM YYYY', short: 'MMM'};
const ADJACENT_DAY_KEYS = ['days.yesterday', 'days.today', 'days.tomorrow'] as const;
/** Spanish writes "e" in place of "y" before the vowel i, unless it starts a diphthong: "Tom e Inés", "Tom y Iago". */
const INITIAL_I_PATTERN = /^h?[ií](?![aeou])/i;

/** The BCP 47 tag for dates and numbers. English uses the 24-hour clock and puts the day first. */
export function getLocale(language: string): string {
    return language === 'en' ? ENGLISH_LOCALE : language;
}

// French, Spanish, Italian and Dutch capitalise weekdays and months only at the start of a text.
function capitalizeText(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatDuration(t: TFunction, totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) {
        return t('duration.minutes', {minutes});
    }
    return minutes === 0 ? t('duration.hours', {hours}) : t('duration.hoursAndMinutes', {hours, minutes});
}

// Hermes has no Intl.ListFormat.
function formatList(t: TFunction, names: string[], maxCount: number): string {
    const visibleCount = maxCount - 1;
    const items =
        names.length > maxCount
            ? [...names.slice(0, visibleCount), t('list.others', {count: names.length - visibleCount})]
            : names;
    const last = items.at(-1) ?? '';
    const key = INITIAL_I_PATTERN.test(last) ? 'list.pairBeforeI' : 'list.pair';
    return items.length < 2 ? last : t(key, {first: items.slice(0, -1).join(', '), last});
}

export function createFormatters(t: TFunction, language: string): Formatters {
    const locale = getLocale(language);
    const parseDate = (date: DateInput): Moment => moment(date).locale(locale);

    function formatShortDate(date: DateInput, today: DateInput = Date.now()): string {
        const day = parseDate(date);
        return day.format(t(day.isSame(today, 'year') ? 'dateFormats.short' : 'dateFormats.shortWithYear'));
    }

    function formatRelativeDay(date: DateInput, today: DateInput): string {
        const dayOffset = parseDate(date).startOf('day').diff(moment(today).startOf('day'), 'days');
        const key = ADJACENT_DAY_KEYS[dayOffset + 1];
        if (key) {
            return t(key);
        }
        return Math.abs(dayOffset) < DAYS_PER_WEEK
            ? capitalizeText(parseDate(date).format(WEEKDAY_FORMATS.long))
            : formatShortDate(date, today);
    }

    return {
        formatAmount: cents => formatAmount(cents, locale),
        formatSignedAmount: cents => (cents > 0 ? '+' : '') + formatAmount(cents, locale),
        formatDecimal: value => value.toLocaleString(locale, {minimumFractionDigits: 1, maximumFractionDigits: 1}),
        formatTime: instant => parseDate(instant).format('LT'),
        formatTimeOfDay: time => moment.utc(time, 'HH:mm').locale(locale).format('LT'),
        formatLongDate: date => capitalizeText(parseDate(date).format(t('dateFormats.long'))),
        formatMonthAndYear: date => capitalizeText(parseDate(date).format(MONTH_FORMATS.long)),
        formatShortDate,
        formatRelativeDay,
        formatWeekday: (isoWeekday, width = 'long') =>
            moment().locale(locale).isoWeekday(isoWeekday).format(WEEKDAY_FORMATS[width]),
        formatMonth: (month, width = 'long') => capitalizeText(parseDate(month).format(MONTH_FORMATS[width])),
        formatDuration: totalMinutes => formatDuration(t, totalMinutes),
        formatList: (names, maxCount = Infinity) => formatList(t, names, maxCount),
    };
}
