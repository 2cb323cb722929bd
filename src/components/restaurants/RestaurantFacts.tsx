import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RestaurantListItem} from '../../definitions/api';
import {useFormatters} from '../../hooks/useFormatters';
import {makeStyles} from '../../styles/makeStyles';
import {Row} from '../layout/Row';
import {SecondaryContent} from '../layout/SecondaryContent';
import {Stack} from '../layout/Stack';
import {StarIcon} from './StarIcon';

const STAR_SIZE = 14;

/** Two lines under a restaurant's name: cuisine and menu size, then rating and minimum order. */
export function RestaurantFacts({restaurant}: {restaurant: RestaurantListItem}): ReactElement {
    const {t} = useTranslation('restaurants');
    const {formatAmount, formatDecimal} = useFormatters();
    const styles = useStyles();
    const {cuisine, menuItemCount, averageRating, ratingCount, minOrderCents} = restaurant;
    const menuSize = menuItemCount > 0 ? t('summary.dishCount', {count: menuItemCount}) : t('summary.noMenu');
    const minimum =
        minOrderCents > 0 ? t('summary.minimum', {amount: formatAmount(minOrderCents)}) : t('summary.noMinimum');
    const average = averageRating === null ? null : formatDecimal(averageRating);
    return (
        <Stack gap="none">
            <SecondaryContent>{`${t(`cuisines.${cuisine}`)} · ${menuSize}`}</SecondaryContent>
            {average === null ? (
                <SecondaryContent>{minimum}</SecondaryContent>
            ) : (
                <View
                    style={styles.ratingLine}
                    role="img"
                    aria-label={`${t('summary.rating', {average, count: ratingCount})}, ${minimum}`}>
                    <Row gap="xs">
                        <StarIcon filled size={STAR_SIZE} color="textSecondary" />
                        <SecondaryContent>{`${average} (${ratingCount})`}</SecondaryContent>
                    </Row>
                    <SecondaryContent>{minimum}</SecondaryContent>
                </View>
            )}
        </Stack>
    );
}

const useStyles = makeStyles(({spacing}) => ({
    ratingLine: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
}));
