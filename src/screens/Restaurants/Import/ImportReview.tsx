import type {FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '../../../components/layout/Screen';
import {groupBy} from '../../../entities/groupBy';
import {useNavigator} from '../../../hooks/useNavigator';
import {useTopBar} from '../../../hooks/useTopBar';
import type {RestaurantEditor} from '../Editor/useRestaurantEditor';
import {buildConfirmedItems, type ReviewDish} from './reviewDishes';
import {ReviewFooter} from './ReviewFooter';
import {ReviewHeader} from './ReviewHeader';
import {ReviewList} from './ReviewList';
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
    const {name, cuisine} = editor.detailsForm.getValues();
    const dishes = groupBy(review.dishes, ({importedCategory}) => importedCategory).flat();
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
            <ReviewList
                listRef={listRef}
                dishes={dishes}
                review={review}
                header={<ReviewHeader review={review} cuisine={cuisine} menuImport={menuImport} />}
            />
        </Screen>
    );
}
