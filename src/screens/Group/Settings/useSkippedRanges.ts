import {useTranslation} from 'react-i18next';

import {type DateRange, groupConsecutiveDates} from '../../../entities/dateRanges';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useFormatters} from '../../../hooks/useFormatters';
import {selectServerToday} from '../../../store/selectors';

/** The skipped dates that have not passed, as ranges with a label such as "24 Dec – 2 Jan". */
export function useSkippedRanges(skippedDates: string[]): (DateRange & {label: string})[] {
    const {t} = useTranslation('schedule');
    const {formatShortDate} = useFormatters();
    const currentDate = useAppSelector(state => selectServerToday(state)?.date);
    return groupConsecutiveDates(skippedDates.filter(date => !currentDate || date >= currentDate)).map(range => {
        const first = formatShortDate(range.firstDate, currentDate);
        const last = formatShortDate(range.lastDate, currentDate);
        return {...range, label: first === last ? first : t('skippedDates.range', {first, last})};
    });
}
