import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Checkbox} from '../../../components/controls/Checkbox';
import {MoneyField} from '../../../components/forms/MoneyField';
import {CardRow} from '../../../components/layout/CardRow';
import {CardSection} from '../../../components/layout/CardSection';
import {Stack} from '../../../components/layout/Stack';
import {makeStyles} from '../../../styles/makeStyles';
import {spacing} from '../../../styles/metrics';
import {getFieldError, isBlocking, type ReviewDish} from './reviewDishes';
import {ReviewName} from './ReviewName';
import type {UpdateDish} from './useMenuReview';

const PRICE_FIELD_WIDTH = 88;

interface ReviewRowProps {
    dish: ReviewDish;
    isFirst: boolean;
    isLast: boolean;
    onChange: UpdateDish;
    onFocusChange: (dishId: string | null) => void;
}

export const ReviewRow = memo(function ReviewRow({
    dish,
    isFirst,
    isLast,
    onChange,
    onFocusChange,
}: ReviewRowProps): ReactElement {
    const {t} = useTranslation('restaurants');
    const styles = useStyles();
    const {fontScale} = useWindowDimensions();
    const {id, name} = dish;
    const priceError = getFieldError(dish, 'priceCents');
    const focusProps = {onFocus: () => onFocusChange(id), onBlur: () => onFocusChange(null)};
    return (
        <Stack gap="sm" style={isLast && styles.lastInCategory}>
            {isFirst && dish.category ? (
                <AppText role="heading" variant="heading">
                    {dish.category}
                </AppText>
            ) : null}
            <CardRow isFirst={isFirst} isLast={isLast}>
                {/* The key keeps a focused field from being recycled for another dish. */}
                <CardSection key={id} tone={isBlocking(dish) ? 'error' : undefined} style={styles.content}>
                    <Checkbox
                        hideLabel
                        label={name}
                        checked={dish.isSelected}
                        onChange={isSelected => onChange(id, {isSelected})}
                    />
                    <Stack grow gap="xs">
                        <ReviewName dish={dish} onChange={onChange} {...focusProps} />
                    </Stack>
                    <View style={{width: PRICE_FIELD_WIDTH * fontScale}}>
                        <MoneyField
                            {...focusProps}
                            hideLabel
                            hideErrorMessage
                            label={t('review.price', {name})}
                            value={dish.priceCents}
                            error={priceError}
                            onChangeText={priceCents => onChange(id, {priceCents})}
                        />
                    </View>
                </CardSection>
            </CardRow>
        </Stack>
    );
});

const useStyles = makeStyles(({spacing}) => ({
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingLeft: spacing.xs,
        paddingVertical: spacing.sm,
    },
    lastInCategory: {paddingBottom: spacing.lg},
}));
