import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/buttons/Touchable';
import {Illustration} from '../../components/illustrations/Illustration';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import {RestaurantFacts} from '../../components/restaurants/RestaurantFacts';
import type {RestaurantListItem} from '../../definitions/api';
import {useNavigator} from '../../hooks/useNavigator';
import {makeStyles} from '../../styles/makeStyles';
import {useAppTheme} from '../../styles/useAppTheme';
import {FavouriteButton} from './FavouriteButton';

const CARD_HEIGHT = 88;
const PANEL_WIDTH = 96;

interface RestaurantCardProps {
    restaurant: RestaurantListItem;
    /** True while the second column shows this restaurant. */
    selected: boolean;
}

export function RestaurantCard({restaurant, selected}: RestaurantCardProps): ReactElement {
    const {cuisineTints, sizes} = useAppTheme();
    const styles = useStyles();
    const navigator = useNavigator();
    return (
        <Card padding="none" selected={selected}>
            <Row gap="none" style={styles.row}>
                <Touchable
                    onPress={() => navigator.openDetail('Restaurant', {restaurantId: restaurant.id})}
                    style={styles.link}>
                    <View style={[styles.panel, {backgroundColor: cuisineTints[restaurant.cuisine]}]}>
                        <Illustration name={restaurant.cuisine} width="80%" height={sizes.cuisineTile.lg} />
                    </View>
                    <Stack grow gap="xxs" justify="center" style={styles.text}>
                        <AppText variant="heading" numberOfLines={3}>
                            {restaurant.name}
                        </AppText>
                        <RestaurantFacts restaurant={restaurant} />
                    </Stack>
                </Touchable>
                <FavouriteButton key={restaurant.id} restaurant={restaurant} />
            </Row>
        </Card>
    );
}

const useStyles = makeStyles(({borderWidths, spacing}) => ({
    row: {paddingRight: spacing.sm},
    link: {flex: 1, flexDirection: 'row', minHeight: CARD_HEIGHT, outlineOffset: -borderWidths.selected},
    panel: {width: PANEL_WIDTH, maxWidth: '32%', alignItems: 'center', justifyContent: 'center'},
    text: {paddingLeft: spacing.lg, paddingVertical: spacing.sm},
}));
