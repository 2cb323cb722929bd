import type {FlashListRef} from '@shopify/flash-list';
import {type ReactElement, type RefObject, useState} from 'react';
import {View} from 'react-native';

import {CardRow} from '../../../components/layout/CardRow';
import {ScreenList} from '../../../components/layout/ScreenList';
import {makeStyles} from '../../../styles/makeStyles';
import {useRowAboveKeyboard} from '../useRowAboveKeyboard';
import {ReviewCategory} from './ReviewCategory';
import type {ReviewDish} from './reviewDishes';
import {ReviewRow} from './ReviewRow';
import type {MenuReview} from './useMenuReview';

interface ReviewListProps {
    listRef: RefObject<FlashListRef<ReviewDish> | null>;
    /** The dishes of `review`, grouped by category. */
    dishes: ReviewDish[];
    review: MenuReview;
    header: ReactElement;
}

export function ReviewList({listRef, dishes, review, header}: ReviewListProps): ReactElement {
    const styles = useStyles();
    const [focusedId, setFocusedId] = useState<string | null>(null);
    const focusedIndex = dishes.findIndex(({id}) => id === focusedId);
    useRowAboveKeyboard(listRef, focusedIndex);

    function renderDish(dish: ReviewDish, index: number): ReactElement {
        const {id, importedCategory} = dish;
        const isFirst = dishes[index - 1]?.importedCategory !== importedCategory;
        const isLast = dishes[index + 1]?.importedCategory !== importedCategory;
        // The key keeps an open or focused field from being recycled for another dish.
        return (
            <View key={id} style={isLast && styles.lastInCategory}>
                {isFirst && (
                    <ReviewCategory
                        dish={dish}
                        onChangeText={category => review.renameCategory(importedCategory, category)}
                        onFocusChange={setFocusedId}
                    />
                )}
                <CardRow isFirst={isFirst} isLast={isLast}>
                    <ReviewRow dish={dish} onChange={review.updateDish} onFocusChange={setFocusedId} />
                </CardRow>
            </View>
        );
    }

    return (
        <ScreenList
            ref={listRef}
            data={dishes}
            keyExtractor={({id}) => id}
            renderItem={({item, index}) => renderDish(item, index)}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={styles.header}
        />
    );
}

// A category's heading is as high as a touch target, which provides the spacing around it.
const useStyles = makeStyles(({spacing}) => ({header: {gap: spacing.sm}, lastInCategory: {paddingBottom: spacing.sm}}));
