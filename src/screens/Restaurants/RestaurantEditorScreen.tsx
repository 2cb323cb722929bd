import type {ReactElement} from 'react';

import {QueryScreen} from '../../components/feedback/QueryScreen';
import {SkeletonRows} from '../../components/feedback/SkeletonRows';
import type {Restaurant} from '../../definitions/api';
import type {ScreenParams} from '../../definitions/screenParams';
import type {RestaurantEditorTab} from '../../definitions/screenParams/restaurants';
import {useDiscardConfirmation} from '../../hooks/useDiscardConfirmation';
import {api} from '../../services/api/api';
import {EditorTabs} from './Editor/EditorTabs';
import {useRestaurantEditor} from './Editor/useRestaurantEditor';
import {ImportReview} from './Import/ImportReview';
import {useMenuImport} from './Import/useMenuImport';
import {useMenuReview} from './Import/useMenuReview';

type RestaurantEditorParams = ScreenParams['RestaurantEditor'];

export function RestaurantEditorScreen({restaurantId, initialTab = 'details'}: RestaurantEditorParams): ReactElement {
    return restaurantId ? (
        <SavedRestaurantEditor restaurantId={restaurantId} initialTab={initialTab} />
    ) : (
        <EditorContent initialTab={initialTab} />
    );
}

function SavedRestaurantEditor({restaurantId, initialTab}: Required<RestaurantEditorParams>): ReactElement {
    return (
        <QueryScreen query={api.endpoints.getRestaurant.useQuery({restaurantId})} skeleton={<SkeletonRows />}>
            {restaurant => <EditorContent restaurant={restaurant} initialTab={initialTab} />}
        </QueryScreen>
    );
}

/** Holds the state of the form, the import and its review, so that moving between them loses nothing. */
function EditorContent({
    restaurant,
    initialTab,
}: {
    restaurant?: Restaurant;
    initialTab: RestaurantEditorTab;
}): ReactElement {
    const editor = useRestaurantEditor(restaurant, initialTab);
    const review = useMenuReview(editor.draft.items);
    const menuImport = useMenuImport(review.addPage);
    const isReviewing = review.dishes.length > 0;
    useDiscardConfirmation(isReviewing || menuImport.runningSource !== null);

    return isReviewing ? (
        <ImportReview editor={editor} review={review} menuImport={menuImport} />
    ) : (
        <EditorTabs editor={editor} menuImport={menuImport} />
    );
}
