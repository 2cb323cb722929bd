import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/buttons/Touchable';
import {TextField} from '../../../components/forms/TextField';
import {Icon} from '../../../components/Icon';
import {makeStyles} from '../../../styles/makeStyles';
import {getFieldError, type ReviewDish} from './reviewDishes';

interface ReviewCategoryProps {
    /** The first dish of the category. */
    dish: ReviewDish;
    onChangeText: (category: string) => void;
    onFocusChange: (dishId: string | null) => void;
}

/** A heading that becomes a text field when it is pressed. */
export function ReviewCategory({dish, onChangeText, onFocusChange}: ReviewCategoryProps): ReactElement {
    const {t} = useTranslation('restaurants');
    const styles = useStyles();
    const [isEditing, setIsEditing] = useState(false);
    const title = dish.category.trim() || t('review.noCategory');

    function finishEditing(): void {
        setIsEditing(false);
        onFocusChange(null);
    }

    return isEditing ? (
        <TextField
            autoFocus
            compact
            hideLabel
            label={t('dish.category')}
            value={dish.category}
            error={getFieldError(dish, 'category')}
            enterKeyHint="done"
            onChangeText={onChangeText}
            onFocus={() => onFocusChange(dish.id)}
            onBlur={finishEditing}
        />
    ) : (
        <Touchable
            aria-label={t('review.renameCategory', {category: title})}
            onPress={() => setIsEditing(true)}
            style={styles.heading}>
            <AppText variant="heading">{title}</AppText>
            <Icon name="pencil" size="sm" color="textSecondary" />
        </Touchable>
    );
}

const useStyles = makeStyles(({sizes, spacing}) => ({
    heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget},
}));
