import type {FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {CardRow} from '../../../components/layout/CardRow';
import {ScreenList} from '../../../components/layout/ScreenList';
import {MenuRowView} from '../../../components/menu/MenuRowView';
import type {MenuRow} from '../../../entities/menuRows';
import {useMenuRows} from '../../../hooks/useMenuRows';
import {EmptyMenu} from '../EmptyMenu';
import {ImportPanel} from '../Import/ImportPanel';
import {SourceButton} from '../Import/SourceButton';
import type {MenuImport} from '../Import/useMenuImport';
import {MenuSearchField} from '../MenuSearchField';
import {useRowAboveKeyboard} from '../useRowAboveKeyboard';
import {EditedDishRow} from './EditedDishRow';
import {NewDishCard} from './NewDishCard';
import type {RestaurantEditor} from './useRestaurantEditor';

interface MenuEditorProps {
    editor: RestaurantEditor;
    menuImport: MenuImport;
}

export function MenuEditor({editor: {draft, dishEditor, detailsForm}, menuImport}: MenuEditorProps): ReactElement {
    const {t} = useTranslation('restaurants');
    const listRef = useRef<FlashListRef<MenuRow>>(null);
    const [searchText, setSearchText] = useState('');
    const rows = useMenuRows(draft.items, searchText);
    const {editedItem, isAdding, switchTarget} = dishEditor;
    const editedIndex = rows.findIndex(({key}) => key === editedItem?.id);
    // A successful submit resets the form, so only failures are counted.
    const {submitCount: failureCount} = useFormState({control: dishEditor.form.control});
    useRowAboveKeyboard(listRef, editedIndex);

    // Shows the invalid dish, which may be scrolled or filtered out of view.
    useEffect(() => {
        if (failureCount > 0 && editedIndex >= 0) {
            listRef.current?.scrollToIndex({index: editedIndex, viewPosition: 0.5});
        } else if (failureCount > 0) {
            setSearchText('');
            listRef.current?.scrollToTop();
        }
    }, [editedIndex, failureCount]);

    function renderRow(row: MenuRow, index: number): ReactElement {
        return row.type === 'item' && index === editedIndex ? (
            <CardRow isFirst={row.isFirst} isLast={row.isLast}>
                <EditedDishRow item={row.menuItem} draft={draft} dishEditor={dishEditor} />
            </CardRow>
        ) : (
            <MenuRowView row={row} index={index} onPress={switchTarget} />
        );
    }

    const header = (
        <>
            {isAdding ? (
                <NewDishCard dishEditor={dishEditor} />
            ) : (
                <ImportPanel menuImport={menuImport} getDefaultUrl={() => detailsForm.getValues('website')}>
                    <SourceButton source="manual" onPress={() => switchTarget('new')} />
                </ImportPanel>
            )}
            <MenuSearchField
                dishCount={draft.items.length}
                value={searchText}
                onChangeText={setSearchText}
                onFocus={() => switchTarget(null)}
            />
        </>
    );
    return (
        <ScreenList
            ref={listRef}
            data={rows}
            keyExtractor={({key}) => key}
            getItemType={({type}) => type}
            renderItem={({item, index}) => renderRow(item, index)}
            ListHeaderComponent={header}
            ListEmptyComponent={
                isAdding ? null : <EmptyMenu searchText={searchText} title={t('menu.emptyEditorTitle')} />
            }
        />
    );
}
