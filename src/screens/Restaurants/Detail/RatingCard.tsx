import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {CardSection} from '../../../components/layout/CardSection';
import {ListCard} from '../../../components/layout/ListCard';
import {Row} from '../../../components/layout/Row';
import type {Restaurant} from '../../../definitions/api';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useOptimisticValue} from '../../../hooks/useOptimisticValue';
import {api} from '../../../services/api/api';
import {StarButton} from '../StarButton';

const STAR_COUNTS = [1, 2, 3, 4, 5];

export function RatingCard({restaurant}: {restaurant: Restaurant}): ReactElement {
    const {t} = useTranslation('restaurants');
    const [rateRestaurant] = useApiMutation(api.endpoints.rateRestaurant);
    const [ownRating, setOwnRating] = useOptimisticValue(restaurant.ownRating ?? 0, stars =>
        rateRestaurant({restaurantId: restaurant.id, ratingInput: {stars}}),
    );
    return (
        <ListCard>
            <CardSection>
                <Row wrap gap="none" justify="space-between">
                    <AppText variant="bodyStrong">{t('detail.ownRating')}</AppText>
                    <Row role="radiogroup" aria-label={t('detail.ownRating')} gap="none">
                        {STAR_COUNTS.map(count => (
                            <StarButton
                                key={count}
                                role="radio"
                                label={t('detail.stars', {count})}
                                checked={count === ownRating}
                                filled={count <= ownRating}
                                onPress={() => setOwnRating(count)}
                            />
                        ))}
                    </Row>
                </Row>
            </CardSection>
        </ListCard>
    );
}
