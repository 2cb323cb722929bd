import type {FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '../../../components/layout/Screen';
import {ScreenList} from '../../../components/layout/ScreenList';
import {groupBy} from '../../../entities/groupBy';
import {useNavigator} from '../../../hooks/useNavigator';
import {useTopBar} from '../../../hooks/useTopBar';
import type {RestaurantEditor} from '../editor/useRestaurantEditor';
import {useRowAboveKeyboard} from '../useRowAboveKeyboard';
import {buildConfirmedItems, type ReviewDish} from './reviewDishes';
import {ReviewFooter} from './ReviewFooter';
import {ReviewHeader} from './ReviewHeader';
import {ReviewRow} from './ReviewRow';
import type {MenuImport} from './useMenuImport';
import type {MenuReview} from './useMenuReview';

interface ImportReviewProps {
    editor: RestaurantEditor;
    review: MenuReview;
    menuImport: MenuImport;
}

export function ImportReview({editor, review, menuImport}: ImportReviewProps): ReactElement {
    const {t} = useTranslation(['restaurants', 'navigation']);
    const navigator = useNavigator();
    const listRef = useRef<FlashListRef<ReviewDish>>(null);
    const [focusedId, setFocusedId] = useState<string | null>(null);
    const {name, cuisine} = editor.detailsForm.getValues();
    const dishes = groupBy(review.dishes, ({category}) => category).flat();
    useRowAboveKeyboard(
        listRef,
        dishes.findIndex(({id}) => id === focusedId),
    );
    useTopBar({
        title: t('review.title'),
        subtitle: name.trim() || undefined,
        rightButtons: [{icon: 'trash-2', label: t('review.discard'), onPress: discardDishes}],
    });

    async function discardDishes(): Promise<void> {
        const isConfirmed = await navigator.confirm({
            title: t('review.discardTitle'),
            message: t('review.discardMessage'),
            confirmLabel: t('navigation:discard.confirm'),
            destructive: true,
        });
        if (isConfirmed) {
            menuImport.cancelImport();
            review.clearDishes();
        }
    }

    async function saveDishes(): Promise<void> {
        const items = buildConfirmedItems(dishes, editor.draft.items);
        if (!(await editor.saveRestaurant(items))) {
            // The editor keeps the dishes and shows what went wrong.
            editor.draft.upsertItems(items);
            review.clearDishes();
        }
    }

    const footer = (
        <ReviewFooter
            dishes={dishes}
            isSaving={editor.isSaving}
            isImporting={menuImport.runningSource !== null}
            onShowDish={index => listRef.current?.scrollToIndex({index, viewPosition: 0.5, animated: true})}
            onSave={saveDishes}
        />
    );
    return (
        <Screen scroll={false} footer={footer}>
            <ScreenList
                ref={listRef}
                data={dishes}
                keyExtractor={({id}) => id}
                renderItem={({item, index}) => (
                    <ReviewRow
                        dish={item}
                        isFirst={dishes[index - 1]?.category !== item.category}
                        isLast={dishes[index + 1]?.category !== item.category}
                        onChange={review.updateDish}
                        onFocusChange={setFocusedId}
                    />
                )}
                ListHeaderComponent={<ReviewHeader review={review} cuisine={cuisine} menuImport={menuImport} />}
            />
        </Screen>
    );
}
