import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {TabStrip} from '../../../components/controls/TabStrip';
import {Screen} from '../../../components/layout/Screen';
import {useTopBar} from '../../../hooks/useTopBar';
import type {MenuImport} from '../Import/useMenuImport';
import {DetailsFields} from './DetailsFields';
import {MenuEditor} from './MenuEditor';
import {getMenuLimitError} from './restaurantSchemas';
import type {RestaurantEditor} from './useRestaurantEditor';

interface EditorTabsProps {
    editor: RestaurantEditor;
    menuImport: MenuImport;
}

export function EditorTabs({editor, menuImport}: EditorTabsProps): ReactElement {
    const {t} = useTranslation('restaurants');
    const {tab, setTab, isNew, detailsForm} = editor;
    const dishCount = editor.draft.items.length;
    const limitError = getMenuLimitError(dishCount);
    useTopBar({title: isNew ? t('editor.newTitle') : t('editor.editTitle')});

    const tabOptions = [
        {value: 'details', label: t('editor.detailsTab')},
        {value: 'menu', label: dishCount > 0 ? t('editor.menuTabWithCount', {dishCount}) : t('menu.title')},
    ] as const;
    const footer =
        isNew && tab === 'details' && dishCount === 0 ? (
            <PrimaryButton title={t('editor.continue')} onPress={detailsForm.handleSubmit(() => setTab('menu'))} />
        ) : (
            <PrimaryButton
                title={t('editor.save')}
                busy={editor.isSaving}
                disabled={menuImport.runningSource !== null || limitError !== undefined}
                onPress={() => editor.saveRestaurant()}
            />
        );
    return (
        <Screen
            scroll={tab === 'details'}
            header={<TabStrip label={t('editor.sections')} options={tabOptions} value={tab} onChange={setTab} />}
            footer={footer}
            footerError={limitError ?? editor.saveError}>
            {tab === 'details' ? (
                <DetailsFields form={detailsForm} checksDuplicateName={isNew && !editor.isSaving} />
            ) : (
                <MenuEditor editor={editor} menuImport={menuImport} />
            )}
        </Screen>
    );
}
