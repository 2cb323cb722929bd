import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import type {Group} from '../../../definitions/api';
import {getTimezoneCity} from '../../../entities/timezone';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNavigator} from '../../../hooks/useNavigator';
import {useSkippedRanges} from './useSkippedRanges';

export function TimingCard({settings, isEditable}: {settings: Group; isEditable?: boolean}): ReactElement {
    const {t} = useTranslation('schedule');
    const {showSheet} = useNavigator();
    const {formatDuration, formatList} = useFormatters();
    const {orderWindowMinutes, skippedDates, timezone} = settings;
    const skippedRanges = useSkippedRanges(skippedDates);
    return (
        <ListCard>
            <ListItem
                title={t('orderWindow.title')}
                value={formatDuration(orderWindowMinutes)}
                onPress={isEditable ? () => showSheet('OrderWindow', {orderWindowMinutes}) : undefined}
            />
            <ListItem
                title={t('skippedDates.title')}
                subtitle={formatList(skippedRanges.map(range => range.label))}
                value={skippedRanges.length === 0 ? t('skippedDates.none') : undefined}
                onPress={isEditable ? () => showSheet('SkippedDates', {initialDates: skippedDates}) : undefined}
            />
            <ListItem
                title={t('timezone.title')}
                value={getTimezoneCity(timezone)}
                onPress={isEditable ? () => showSheet('Timezone', {timezone}) : undefined}
            />
        </ListCard>
    );
}
