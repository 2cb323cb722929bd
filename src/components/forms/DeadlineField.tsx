import moment from 'moment';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getDeadlineAfter, getDeadlineAt} from '../../entities/deadline';
import {useMinutesLeft} from '../../hooks/useDeadline';
import {useFormatters} from '../../hooks/useFormatters';
import {useServerClock} from '../../hooks/useServerClock';
import {FilterChips} from '../controls/FilterChips';
import {Stack} from '../layout/Stack';
import {DateTimeField} from './DateTimeField';

const DURATION_MINUTES = [15, 30, 45, 60];
const EXTENSION_MINUTES = [5, 10, 15, 30];

interface DeadlineFieldProps {
    label: string;
    /** An ISO 8601 instant. The field shows an error once it has passed. */
    value: string;
    onChange: (deadline: string) => void;
    /** The deadline to extend. The shortcuts then count from it, not from the current time. */
    currentDeadline?: string;
}

/** A time field with shortcuts for common durations. */
export function DeadlineField({label, value, onChange, currentDeadline}: DeadlineFieldProps): ReactElement {
    const {t} = useTranslation(['order', 'errors']);
    const {formatDuration} = useFormatters();
    const getServerTime = useServerClock();
    const minutesLeft = useMinutesLeft(value);
    const [shortcutTime, setShortcutTime] = useState(getServerTime);
    const minuteCounts = currentDeadline ? EXTENSION_MINUTES : DURATION_MINUTES;
    const options = minuteCounts.map(minuteCount => ({
        value: minuteCount,
        label: t(currentDeadline ? 'deadline.extension' : 'deadline.duration', {duration: formatDuration(minuteCount)}),
    }));

    function applyShortcut(minuteCount: number): void {
        const nowMs = getServerTime();
        setShortcutTime(nowMs);
        onChange(getDeadlineAfter(currentDeadline ?? nowMs, minuteCount));
    }

    return (
        <Stack>
            <DateTimeField
                mode="time"
                compact={false}
                label={label}
                value={moment(value).format('HH:mm')}
                onChange={time => onChange(getDeadlineAt(time, getServerTime()))}
                hint={t('deadline.hint', {duration: formatDuration(minutesLeft)})}
                error={minutesLeft === 0 ? t('errors:deadline_invalid') : undefined}
            />
            <FilterChips
                label={t('deadline.shortcuts')}
                options={options}
                value={Math.ceil(moment(value).diff(currentDeadline ?? shortcutTime, 'minutes', true))}
                onChange={applyShortcut}
            />
        </Stack>
    );
}
