import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/feedback/Banner';
import {SkeletonCards} from '../../../components/feedback/SkeletonCards';
import {IconLabel} from '../../../components/IconLabel';
import {Illustration} from '../../../components/illustrations/Illustration';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';
import type {Group, Occurrence, RestaurantSummary, SchedulePreview} from '../../../definitions/api';
import type {QueryState} from '../../../definitions/QueryState';
import {getRefusedField} from '../../../entities/groupDraft';
import {getErrorCode} from '../../../entities/RequestError';
import {getOccurrenceKind} from '../../../entities/today';
import {useHasPassed} from '../../../hooks/useDeadline';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppTheme} from '../../../styles/useAppTheme';

const MIN_RESTAURANT_WIDTH = 140;

export function SchedulePreviewCard({
    settings,
    query,
}: {
    settings: Group;
    query: QueryState<SchedulePreview>;
}): ReactElement {
    const {t} = useTranslation(['schedule', 'common']);
    if (getRefusedField(getErrorCode(query.error))) {
        return <Banner icon="calendar-x" message={t('preview.refused')} />;
    }
    if (query.error) {
        return (
            <Banner message={t('preview.failed')} action={{label: t('common:actions.retry'), onPress: query.refetch}} />
        );
    }
    if (!query.currentData) {
        return <SkeletonCards count={1} />;
    }
    const {nextOccurrence, restaurants} = query.currentData;
    return nextOccurrence ? (
        <OccurrenceCard settings={settings} occurrence={nextOccurrence} restaurants={restaurants} />
    ) : (
        <Banner icon="calendar-clock" message={t('preview.noOrderDays')} />
    );
}

interface OccurrenceCardProps {
    settings: Group;
    occurrence: Occurrence;
    restaurants: RestaurantSummary[];
}

/** Shows the group's wall-clock times, like the fields above it, whatever the device's time zone is. */
function OccurrenceCard({settings, occurrence, restaurants}: OccurrenceCardProps): ReactElement {
    const {t} = useTranslation('schedule');
    const {cuisineTints, sizes} = useAppTheme();
    const {formatLongDate, formatTimeOfDay} = useFormatters();
    const isDue = useHasPassed(occurrence.opensAt);
    const kind = getOccurrenceKind(occurrence);
    const orderDeadline = moment.utc(settings.deadlineTime, 'HH:mm').add(settings.orderWindowMinutes, 'minutes');
    const times = {
        openTime: formatTimeOfDay(settings.pollOpenTime),
        deadlineTime: formatTimeOfDay(settings.deadlineTime),
        orderDeadlineTime: formatTimeOfDay(orderDeadline.format('HH:mm')),
    };
    return (
        <Card tint={cuisineTints[restaurants[0]?.cuisine ?? 'other']}>
            <Stack accessible aria-live="polite" gap="xxs">
                <AppText variant="label" color="textSecondary">
                    {t(`preview.${kind}.title`)}
                </AppText>
                <AppText variant="heading">{formatLongDate(occurrence.date)}</AppText>
                <AppText variant="secondary">{t(`preview.${kind}.times`, times)}</AppText>
            </Stack>
            {restaurants.length > 0 ? (
                <Row wrap>
                    {restaurants.map(({id, name, cuisine}) => (
                        <Row key={id} grow minWidth={MIN_RESTAURANT_WIDTH}>
                            <Illustration name={cuisine} width={sizes.avatar.md} />
                            <AppText variant="label">{name}</AppText>
                        </Row>
                    ))}
                </Row>
            ) : (
                <IconLabel icon="star" color="textPrimary" text={t('preview.noFavourites')} />
            )}
            {isDue && <IconLabel icon="zap" color="textPrimary" text={t('preview.due')} />}
        </Card>
    );
}
