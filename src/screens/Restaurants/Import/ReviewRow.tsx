import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {CompactButton} from '../../../components/buttons/CompactButton';
import {Touchable} from '../../../components/buttons/Touchable';
import {Checkbox} from '../../../components/controls/Checkbox';
import {MoneyField} from '../../../components/forms/MoneyField';
import {TextField, type TextFieldProps} from '../../../components/forms/TextField';
import {CardSection} from '../../../components/layout/CardSection';
import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';
import {makeStyles} from '../../../styles/makeStyles';
import type {DishFields} from '../Editor/restaurantSchemas';
import {getFieldError, isBlocking, type ReviewDish} from './reviewDishes';
import {ReviewLabel} from './ReviewLabel';
import type {UpdateDish} from './useMenuReview';

const PRICE_FIELD_WIDTH = 88;

interface ReviewRowProps {
    dish: ReviewDish;
    onChange: UpdateDish;
    onFocusChange: (dishId: string | null) => void;
}

/** The price is always a field. Pressing the name opens the fields for the name and the dish number. */
function ReviewRowContent({dish, onChange, onFocusChange}: ReviewRowProps): ReactElement {
    const {t} = useTranslation(['restaurants', 'common']);
    const styles = useStyles();
    const {fontScale} = useWindowDimensions();
    const [isEditing, setIsEditing] = useState(false);
    const {id, name} = dish;

    function getFieldProps(fieldName: keyof DishFields): Omit<TextFieldProps, 'label'> {
        return {
            compact: true,
            autoCorrect: false,
            enterKeyHint: 'done',
            value: dish[fieldName],
            error: getFieldError(dish, fieldName),
            onChangeText: text => onChange(id, {[fieldName]: text}),
            onFocus: () => onFocusChange(id),
            onBlur: () => onFocusChange(null),
            onSubmitEditing: () => setIsEditing(false),
        };
    }

    if (isEditing) {
        return (
            <CardSection>
                <TextField
                    {...getFieldProps('name')}
                    autoFocus
                    label={t('dish.name')}
                    onChangeText={text => onChange(id, {name: text, menuPriceCents: undefined})}
                />
                <Row align="flex-end">
                    <Stack grow>
                        <TextField {...getFieldProps('dishNumber')} label={t('dish.number')} autoCapitalize="none" />
                    </Stack>
                    <CompactButton icon="check" title={t('common:actions.done')} onPress={() => setIsEditing(false)} />
                </Row>
            </CardSection>
        );
    }
    return (
        <CardSection tone={isBlocking(dish) ? 'error' : undefined} gap="xs" style={styles.row}>
            <Checkbox
                hideLabel
                label={name}
                checked={dish.isSelected}
                onChange={isSelected => onChange(id, {isSelected})}
            />
            <Touchable
                accessibilityHint={t('review.renameHint')}
                onPress={() => setIsEditing(true)}
                style={styles.label}>
                <ReviewLabel dish={dish} />
            </Touchable>
            <View style={{width: PRICE_FIELD_WIDTH * fontScale}}>
                <MoneyField
                    {...getFieldProps('priceCents')}
                    hideLabel
                    hideErrorMessage
                    label={t('review.price', {name})}
                />
            </View>
        </CardSection>
    );
}

export const ReviewRow = memo(ReviewRowContent);

const useStyles = makeStyles(({sizes, spacing}) => ({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingLeft: spacing.xs,
        paddingVertical: spacing.sm,
    },
    // With large text, the price moves to a line of its own.
    label: {flexGrow: 1, flexBasis: '45%', minHeight: sizes.touchTarget, justifyContent: 'center'},
}));
