import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/buttons/Touchable';
import {TextField} from '../../../components/forms/TextField';
import {IconLabel} from '../../../components/IconLabel';
import {SecondaryContent} from '../../../components/layout/SecondaryContent';
import {useFormatters} from '../../../hooks/useFormatters';
import {makeStyles} from '../../../styles/makeStyles';
import {sizes} from '../../../styles/metrics';
import {getFieldError, type ReviewDish} from './reviewDishes';
import type {UpdateDish} from './useMenuReview';

interface ReviewNameProps {
    dish: ReviewDish;
    onChange: UpdateDish;
    onFocus: () => void;
    onBlur: () => void;
}

/** A dish's name and status. The name becomes a text field when it is pressed. */
export function ReviewName({dish, onChange, onFocus, onBlur}: ReviewNameProps): ReactElement {
    const {t} = useTranslation('restaurants');
    const styles = useStyles();
    const [isEditing, setIsEditing] = useState(false);

    function finishEditing(): void {
        setIsEditing(false);
        onBlur();
    }

    if (isEditing) {
        return (
            <TextField
                autoFocus
                compact
                hideLabel
                label={t('dish.name')}
                value={dish.name}
                error={getFieldError(dish, 'name')}
                autoCorrect={false}
                enterKeyHint="done"
                onChangeText={name => onChange(dish.id, {name})}
                onFocus={onFocus}
                onBlur={finishEditing}
            />
        );
    }
    return (
        <Touchable accessibilityHint={t('review.renameHint')} onPress={() => setIsEditing(true)} style={styles.button}>
            <AppText variant="bodyStrong" color={dish.isSelected ? 'textPrimary' : 'textSecondary'}>
                {dish.dishNumber ? <AppText color="textSecondary">{`${dish.dishNumber} `}</AppText> : null}
                {dish.name}
            </AppText>
            <DishStatus dish={dish} />
        </Touchable>
    );
}

function DishStatus({dish}: {dish: ReviewDish}): ReactElement | null {
    const {t} = useTranslation('restaurants');
    const {formatAmount} = useFormatters();
    const {menuPriceCents, parseResult} = dish;
    const errorMessage = dish.isSelected && parseResult.error?.issues[0]?.message;
    if (errorMessage) {
        return <IconLabel icon="circle-alert" variant="label" color="error" text={errorMessage} />;
    }
    if (menuPriceCents === undefined) {
        return null;
    }
    return menuPriceCents === parseResult.data?.priceCents ? (
        <SecondaryContent>{t('review.unchanged')}</SecondaryContent>
    ) : (
        <IconLabel
            icon="refresh-cw"
            color="warning"
            text={t('review.previousPrice', {amount: formatAmount(menuPriceCents)})}
        />
    );
}

const useStyles = makeStyles(({sizes}) => ({button: {minHeight: sizes.touchTarget, justifyContent: 'center'}}));
