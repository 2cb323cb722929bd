import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Illustration} from '../../../components/illustrations/Illustration';
import {Card} from '../../../components/layout/Card';
import {CardSection} from '../../../components/layout/CardSection';
import {Row} from '../../../components/layout/Row';
import {SecondaryContent} from '../../../components/layout/SecondaryContent';
import {Stack} from '../../../components/layout/Stack';
import {RestaurantFacts} from '../../../components/restaurants/RestaurantFacts';
import type {Restaurant} from '../../../definitions/api';
import {isClosedOn} from '../../../entities/restaurantList';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useFormatters} from '../../../hooks/useFormatters';
import {selectServerToday} from '../../../store/selectors';
import {useAppTheme} from '../../../styles/useAppTheme';
import {FavouriteButton} from '../FavouriteButton';
import {ContactButtons} from './ContactButtons';

const ILLUSTRATION_SIZE = 96;
const MIN_NAME_WIDTH = 180;

export function RestaurantHero({restaurant}: {restaurant: Restaurant}): ReactElement {
    const {t} = useTranslation('restaurants');
    const {cuisineTints} = useAppTheme();
    const {formatList, formatWeekday} = useFormatters();
    const isClosedToday = useAppSelector(state => isClosedOn(restaurant, selectServerToday(state)?.date));
    const weekdays = formatList(restaurant.closedWeekdays.map(weekday => formatWeekday(weekday)));
    return (
        <Card padding="none" gap="none">
            <Row wrap padding="lg" style={{backgroundColor: cuisineTints[restaurant.cuisine]}}>
                <Stack grow gap="sm" align="flex-start" minWidth={MIN_NAME_WIDTH}>
                    <AppText role="heading" variant="title">
                        {restaurant.name}
                    </AppText>
                    {isClosedToday && <Badge tone="warning" icon="door-closed" text={t('summary.closedToday')} />}
                </Stack>
                <Illustration name={restaurant.cuisine} width={ILLUSTRATION_SIZE} />
            </Row>
            <CardSection gap="md">
                <Row>
                    <Stack grow gap="none">
                        <RestaurantFacts restaurant={restaurant} />
                        {weekdays ? <SecondaryContent>{t('detail.closedOn', {weekdays})}</SecondaryContent> : null}
                    </Stack>
                    {!restaurant.archived && <FavouriteButton restaurant={restaurant} />}
                </Row>
                <ContactButtons restaurant={restaurant} />
            </CardSection>
        </Card>
    );
}
