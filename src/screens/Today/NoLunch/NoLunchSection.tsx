import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/feedback/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {OptOutRow} from '../../../components/optOut/OptOutRow';
import type {Occurrence, Today} from '../../../definitions/api';
import {listEarlierOrders} from '../../../entities/lunch';
import {findUpcomingOccurrence, getOccurrenceKind, isAdmin} from '../../../entities/today';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';

/** Today without an open poll or an order: before the scheduled lunch, after a poll without orders, or on a free day. */
export function NoLunchSection({today}: {today: Today}): ReactElement {
    const {t} = useTranslation('today');
    const {formatTime} = useFormatters();
    const userId = useCurrentUser().id;
    const compact = useIsNarrowLayout() || listEarlierOrders(today, userId).length > 0;
    const upcomingOccurrence = findUpcomingOccurrence(today);
    if (upcomingOccurrence) {
        const {opensAt, deadline} = upcomingOccurrence;
        return (
            <>
                <EmptyState
                    compact={compact}
                    illustration="noLunch"
                    title={t(`empty.upcoming.${getOccurrenceKind(upcomingOccurrence)}`, {time: formatTime(opensAt)})}
                    message={t('empty.upcoming.message', {time: formatTime(deadline)})}
                />
                <OptOutRow />
            </>
        );
    }
    const noLunchMessage = t(isAdmin(today, userId) ? 'empty.noLunch.admin' : 'empty.noLunch.member');
    return (
        <>
            <EmptyState
                compact={compact}
                illustration="noLunch"
                title={t(today.poll ? 'empty.noOrder.title' : 'empty.noLunch.title')}
                message={today.poll ? t('empty.noOrder.message') : noLunchMessage}
            />
            {today.nextOccurrence && <NextOccurrenceCard occurrence={today.nextOccurrence} currentDate={today.date} />}
        </>
    );
}

function NextOccurrenceCard({occurrence, currentDate}: {occurrence: Occurrence; currentDate: string}): ReactElement {
    const {t} = useTranslation('today');
    const {formatRelativeDay, formatTime} = useFormatters();
    const period = t('nextOccurrence.period', {
        day: formatRelativeDay(occurrence.date, currentDate),
        start: formatTime(occurrence.opensAt),
        end: formatTime(occurrence.deadline),
    });
    return (
        <ListCard>
            <ListItem
                leading={<IconTile icon="calendar-days" />}
                title={t(`nextOccurrence.${getOccurrenceKind(occurrence)}`)}
                subtitle={period}
            />
        </ListCard>
    );
}
