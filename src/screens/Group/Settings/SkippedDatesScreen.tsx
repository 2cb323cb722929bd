import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/buttons/IconButton';
import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {DateTimeField} from '../../../components/forms/DateTimeField';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {BottomSheet} from '../../../components/overlays/BottomSheet';
import type {ScreenParams} from '../../../definitions/screenParams';
import {
    addDateRange,
    countDates,
    type DateRange,
    findDateRangeError,
    removeDateRange,
} from '../../../entities/dateRanges';
import {useAppDispatch} from '../../../hooks/useAppDispatch';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {useNavigator} from '../../../hooks/useNavigator';
import {limits} from '../../../services/api/generated/limits';
import {updateGroupDraft} from '../../../store/groupDraftSlice';
import {selectServerToday} from '../../../store/selectors';
import {useSkippedRanges} from './useSkippedRanges';

export function SkippedDatesScreen({initialDates}: ScreenParams['SkippedDates']): ReactElement {
    const {t} = useTranslation(['schedule', 'common']);
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const dates = useAppSelector(state => state.groupDraft.skippedDates) ?? initialDates;
    const minimumDate = useAppSelector(state => selectServerToday(state)?.date);
    const [newRange, setNewRange] = useState<DateRange>();
    const error =
        newRange && findDateRangeError(newRange, {minimumDate, maxCount: limits.skippedDateCount - dates.length});
    useDiscardConfirmation(newRange !== undefined);

    function addRange(range: DateRange): void {
        dispatch(updateGroupDraft({skippedDates: addDateRange(dates, range)}));
        setNewRange(undefined);
    }

    const footer = newRange ? (
        <PrimaryButton
            icon="plus"
            title={error ? t('common:actions.add') : t('skippedDates.add', {count: countDates(newRange)})}
            disabled={error !== undefined}
            onPress={() => addRange(newRange)}
        />
    ) : (
        <PrimaryButton title={t('common:actions.done')} onPress={navigator.close} />
    );
    return (
        <BottomSheet
            title={t('skippedDates.title')}
            footer={footer}
            footerError={error && t(`skippedDates.errors.${error}`, {maximum: limits.skippedDateCount})}
            onClose={navigator.requestClose}>
            <AppText color="textSecondary">{t('skippedDates.message')}</AppText>
            <SkippedRangeList dates={dates} onChange={skippedDates => dispatch(updateGroupDraft({skippedDates}))} />
            <DateRangeFields range={newRange} minimumDate={minimumDate} onChange={setNewRange} />
        </BottomSheet>
    );
}

function SkippedRangeList({
    dates,
    onChange,
}: {
    dates: string[];
    onChange: (dates: string[]) => void;
}): ReactElement | null {
    const {t} = useTranslation('schedule');
    const ranges = useSkippedRanges(dates);
    return ranges.length === 0 ? null : (
        <ListCard>
            {ranges.map(range => (
                <ListItem
                    key={range.firstDate}
                    icon="calendar-off"
                    title={range.label}
                    action={
                        <IconButton
                            icon="trash-2"
                            label={t('skippedDates.remove', {dates: range.label})}
                            onPress={() => onChange(removeDateRange(dates, range))}
                        />
                    }
                />
            ))}
        </ListCard>
    );
}

interface DateRangeFieldsProps {
    range: DateRange | undefined;
    minimumDate: string | undefined;
    onChange: (range: DateRange) => void;
}

function DateRangeFields({range, minimumDate, onChange}: DateRangeFieldsProps): ReactElement {
    const {t} = useTranslation('schedule');

    function setFirstDate(firstDate: string): void {
        const hasOwnLastDate = range && range.lastDate > range.firstDate && range.lastDate > firstDate;
        onChange({firstDate, lastDate: hasOwnLastDate ? range.lastDate : firstDate});
    }

    return (
        <>
            <DateTimeField
                mode="date"
                label={t('skippedDates.firstDate')}
                value={range?.firstDate ?? null}
                minimumDate={minimumDate}
                onChange={setFirstDate}
            />
            {range && (
                <DateTimeField
                    mode="date"
                    label={t('skippedDates.lastDate')}
                    value={range.lastDate}
                    minimumDate={range.firstDate}
                    onChange={lastDate => onChange({...range, lastDate})}
                />
            )}
        </>
    );
}
