import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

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
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {selectServerToday} from '../../../store/selectors';
import {useAppTheme} from '../../../styles/useAppTheme';
import {FavouriteButton} from '../FavouriteButton';
import {ContactButtons} from './ContactButtons';

const ILLUSTRATION_SIZE = 96;

export function RestaurantHero({restaurant}: {restaurant: Restaurant}): ReactElement {
    const {t} = useTranslation('restaurants');
    const {cuisineTints} = useAppTheme();
    const {formatList, formatWeekday} = useFormatters();
    const isNarrow = useIsNarrowLayout();
    const isClosedToday = useAppSelector(state => isClosedOn(restaurant, selectServerToday(state)?.date));
    const weekdays = formatList(restaurant.closedWeekdays.map(weekday => formatWeekday(weekday)));
    return (
        <Card padding="none" gap="none">
            <Row padding="lg" style={{backgroundColor: cuisineTints[restaurant.cuisine]}}>
                <Stack grow gap="sm">
                    <AppText role="heading" variant={isNarrow ? 'heading' : 'title'}>
                        {restaurant.name}
                    </AppText>
                    {isClosedToday && (
                        <Row>
                            <Badge tone="warning" icon="door-closed" text={t('summary.closedToday')} />
                        </Row>
                    )}
                </Stack>
                <View style={styles.illustration}>
                    <Illustration name={restaurant.cuisine} width="100%" />
                </View>
            </Row>
            <CardSection gap="md">
                <Row>
                    <Stack grow gap="none">
                        <RestaurantFacts restaurant={restaurant} />
                        {weekdays ? <SecondaryContent>{t('detail.closedOn', {weekdays})}</SecondaryContent> : null}
                    </Stack>
                    {!restaurant.archived && <FavouriteButton showCaption restaurant={restaurant} />}
                </Row>
                <ContactButtons restaurant={restaurant} />
            </CardSection>
        </Card>
    );
}

const styles = StyleSheet.create({
    illustration: {width: ILLUSTRATION_SIZE, height: ILLUSTRATION_SIZE, maxWidth: '30%'},
});
