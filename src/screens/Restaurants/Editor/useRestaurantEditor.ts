import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import type {MenuItem, Restaurant} from '../../../definitions/api';
import type {RestaurantEditorTab} from '../../../definitions/screenParams/restaurants';
import type {MenuChanges} from '../../../entities/menuChanges';
import type {RequestErrorCode} from '../../../entities/RequestError';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {useNavigator} from '../../../hooks/useNavigator';
import {api} from '../../../services/api/api';
import {readValidValues} from './readValidValues';
import {type DetailsForm, pickEditedFields, type RestaurantDetails, useDetailsForm} from './useDetailsForm';
import {type DishEditor, useDishEditor} from './useDishEditor';
import {type MenuDraft, useMenuDraft} from './useMenuDraft';

export interface RestaurantEditor {
    tab: RestaurantEditorTab;
    setTab: (tab: RestaurantEditorTab) => void;
    detailsForm: DetailsForm;
    draft: MenuDraft;
    dishEditor: DishEditor;
    isNew: boolean;
    isSaving: boolean;
    saveError?: string;
    /** Saves all input together with `importedItems`, and closes the screen. Resolves to false if it could not. */
    saveRestaurant: (importedItems?: MenuItem[]) => Promise<boolean>;
}

export function useRestaurantEditor(
    restaurant: Restaurant | undefined,
    initialTab: RestaurantEditorTab,
): RestaurantEditor {
    const {t} = useTranslation('restaurants');
    const navigator = useNavigator();
    const groupId = useCurrentGroup().id;
    const [clientId] = useState(() => createUuid());
    const [tab, setTab] = useState(initialTab);
    const [saveError, setSaveError] = useState<string>();
    const detailsForm = useDetailsForm(restaurant);
    const draft = useMenuDraft(restaurant?.menuItems);
    const dishEditor = useDishEditor(draft);
    const [createRestaurant, isCreating] = useApiMutation(api.endpoints.createRestaurant, {onError: showError});
    const [updateRestaurant, isUpdating] = useApiMutation(api.endpoints.updateRestaurant, {onError: showError});
    useDiscardConfirmation(detailsForm.formState.isDirty || dishEditor.form.formState.isDirty || draft.isDirty);

    function showError(message: string, code: RequestErrorCode): void {
        if (code === 'website_invalid') {
            setTab('details');
            detailsForm.setError('website', {message});
        } else {
            setSaveError(message);
        }
    }

    function submitChanges(details: RestaurantDetails, changes: MenuChanges): Promise<unknown> {
        return restaurant
            ? updateRestaurant({
                  restaurantId: restaurant.id,
                  restaurantUpdate: {...pickEditedFields(detailsForm, details), ...changes},
              })
            : createRestaurant({groupId, restaurantCreate: {clientId, ...details, menuItems: changes.menuItems}});
    }

    async function saveRestaurant(importedItems: MenuItem[] = []): Promise<boolean> {
        setSaveError(undefined);
        const typedItems = await dishEditor.switchTarget(null);
        const details = await readValidValues(detailsForm);
        if (!typedItems || !details) {
            setTab(details ? 'menu' : 'details');
            return false;
        }
        if (!(await submitChanges(details, draft.buildChanges([...importedItems, ...typedItems])))) {
            return false;
        }
        navigator.close();
        navigator.showSnackbar({message: t('editor.saved', {name: details.name})});
        return true;
    }

    return {
        tab,
        setTab,
        detailsForm,
        draft,
        dishEditor,
        isNew: !restaurant,
        isSaving: isCreating || isUpdating,
        saveError,
        saveRestaurant,
    };
}
