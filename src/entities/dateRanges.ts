import moment from 'moment';

/** Both dates are included, and have the format `YYYY-MM-DD`. */
export interface DateRange {
    firstDate: string;
    lastDate: string;
}

function addDays(date: string, dayCount: number): string {
    return moment.utc(date).add(dayCount, 'days').format(moment.HTML5_FMT.DATE);
}

export function countDates({firstDate, lastDate}: DateRange): number {
    return moment.utc(lastDate).diff(moment.utc(firstDate), 'days') + 1;
}

/** Returns sorted dates without duplicates. */
export function addDateRange(dates: string[], range: DateRange): string[] {
    const addedDates = Array.from({length: countDates(range)}, (_value, index) => addDays(range.firstDate, index));
    return [...new Set([...dates, ...addedDates])].sort();
}

export function removeDateRange(dates: string[], {firstDate, lastDate}: DateRange): string[] {
    return dates.filter(date => date < firstDate || date > lastDate);
}

export function groupConsecutiveDates(sortedDates: string[]): DateRange[] {
    const ranges: DateRange[] = [];
    for (const date of sortedDates) {
        const lastRange = ranges.at(-1);
        if (lastRange && addDays(lastRange.lastDate, 1) === date) {
            lastRange.lastDate = date;
        } else {
            ranges.push({firstDate: date, lastDate: date});
        }
    }
    return ranges;
}

/** A browser accepts typed dates before a field's minimum, so the range is checked here too. */
export function findDateRangeError(
    range: DateRange,
    {minimumDate, maxCount}: {minimumDate?: string; maxCount: number},
): 'tooEarly' | 'reversed' | 'tooLong' | undefined {
    if (minimumDate && range.firstDate < minimumDate) {
        return 'tooEarly';
    }
    if (range.lastDate < range.firstDate) {
        return 'reversed';
    }
    return countDates(range) <= maxCount ? undefined : 'tooLong';
}
