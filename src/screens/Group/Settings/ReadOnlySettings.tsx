import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {Screen} from '../../../components/layout/Screen';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {Group} from '../../../definitions/api';
import type {QueryState} from '../../../definitions/QueryState';
import {useFormatters} from '../../../hooks/useFormatters';
import {DetailsSection} from './DetailsSection';
import {FixedRestaurantRow} from './FixedRestaurantRow';
import {PeopleSection} from './PeopleSection';
import {SchedulePreviewCard} from './SchedulePreviewCard';
import {TimingCard} from './TimingCard';
import {useSchedulePreview} from './useSchedulePreview';

export function ReadOnlySettings({group, query}: {group: Group; query: QueryState<Group>}): ReactElement {
    const {t} = useTranslation(['group', 'schedule']);
    const previewQuery = useSchedulePreview(group.id, {});
    return (
        <Screen onRefresh={query.refetch}>
            <ConnectionBanner error={query.error} />
            <Banner icon="lock" message={t('settings.readOnly')} />
            <SectionHeader title={t('schedule:orderDays')} />
            <ScheduleSummary group={group} />
            <SchedulePreviewCard settings={group} query={previewQuery} />
            <TimingCard settings={group} />
            <PeopleSection>
                <ListItem
                    title={t('discovery.title')}
                    subtitle={group.domainDiscovery && t('discovery.enabledHint', {domain: group.domain})}
                    value={t(group.domainDiscovery ? 'discovery.on' : 'discovery.off')}
                />
            </PeopleSection>
            <DetailsSection group={group} />
        </Screen>
    );
}

function ScheduleSummary({group}: {group: Group}): ReactElement {
    const {t} = useTranslation('schedule');
    const {formatList, formatTimeOfDay, formatWeekday} = useFormatters();
    const formatWeekdays = (weekdays: number[]): string => formatList(weekdays.map(weekday => formatWeekday(weekday)));
    return (
        <ListCard>
            <ListItem icon="calendar-days" title={formatWeekdays(group.orderWeekdays) || t('noOrderDays')} />
            <ListItem title={t('pollOpenTime')} value={formatTimeOfDay(group.pollOpenTime)} />
            <ListItem title={t('deadlineTime')} value={formatTimeOfDay(group.deadlineTime)} />
            <ListItem title={t('voteMode.title')} value={t(`voteMode.${group.voteMode}`)} />
            {group.fixedRestaurantId ? (
                <FixedRestaurantRow settings={group} subtitle={formatWeekdays(group.fixedWeekdays)} />
            ) : null}
        </ListCard>
    );
}
