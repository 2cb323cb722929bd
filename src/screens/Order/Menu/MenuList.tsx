import {type ReactElement, type ReactNode, useCallback, useMemo, useState} from 'react';

import {ScreenList} from '../../../components/layout/ScreenList';
import {Stack} from '../../../components/layout/Stack';
import type {RefreshHandler} from '../../../components/layout/useRefreshControl';
import {MenuRowView} from '../../../components/menu/MenuRowView';
import type {MenuItem} from '../../../definitions/api';
import type {DishChoice} from '../../../definitions/screenParams/order';
import {listCategories, type MenuRow} from '../../../entities/menuRows';
import {useMenuQuery} from '../../../hooks/useMenuQuery';
import {useMenuRows} from '../../../hooks/useMenuRows';
import {CategoryChips} from './CategoryChips';
import {MenuPlaceholder} from './MenuPlaceholder';
import {MenuSearchRow} from './MenuSearchRow';
import {useHeaderAnchor} from './useHeaderAnchor';

/** Each keystroke can replace every drawn row, so a search draws few rows beyond the screen. */
const SEARCH_DRAW_DISTANCE = 30;

interface MenuListProps {
    restaurantId: string;
    notices?: ReactNode;
    /** Hidden during a search, so that the matches fit above the keyboard. */
    header?: ReactNode;
    footer?: ReactNode;
    /** An action calls `anchorRows` before a change that resizes `header`. */
    renderAction?: (menuItem: MenuItem, anchorRows: () => void) => ReactNode;
    onSelect: (choice: DishChoice) => void;
    onRefresh?: RefreshHandler;
}

/** A restaurant's menu with its search, its categories and the way to a custom item. */
export function MenuList({
    restaurantId,
    notices,
    header,
    footer,
    renderAction,
    onSelect,
    onRefresh,
}: MenuListProps): ReactElement {
    const query = useMenuQuery(restaurantId);
    const [searchText, setSearchText] = useState('');
    const [selectedCategory, setSelectedCategory] = useState<string | null>(null);
    const categories = useMemo(() => listCategories(query.currentData ?? []), [query.currentData]);
    const category = categories.find(name => name === selectedCategory) ?? null;
    const rows = useMenuRows(query.currentData, searchText, category);
    const pattern = searchText.trim();
    const isSearching = pattern !== '';
    const {listProps, minHeights, onHeaderLayout, anchorRows} = useHeaderAnchor<MenuRow>(!isSearching);
    const selectCustomItem = useCallback(() => onSelect({customName: pattern}), [onSelect, pattern]);
    // Stable while the user types, so that a keystroke renders only the rows that it changes.
    const renderRow = useCallback(
        ({item, index}: {item: MenuRow; index: number}) => (
            <MenuRowView
                row={item}
                index={index}
                onPress={({id}) => onSelect({menuItemId: id})}
                renderAction={menuItem => renderAction?.(menuItem, anchorRows)}
            />
        ),
        [anchorRows, onSelect, renderAction],
    );
    return (
        <ScreenList
            {...listProps}
            data={rows}
            keyExtractor={row => row.key}
            getItemType={row => row.type}
            onRefresh={onRefresh}
            drawDistance={isSearching ? SEARCH_DRAW_DISTANCE : undefined}
            ListHeaderComponent={
                <Stack justify="flex-end" style={{minHeight: minHeights.header}}>
                    <Stack onLayout={onHeaderLayout}>
                        {notices}
                        {!isSearching && header}
                        <MenuSearchRow
                            value={searchText}
                            onChangeText={setSearchText}
                            onCustomItem={selectCustomItem}
                        />
                        {!isSearching && categories.length > 1 && (
                            <CategoryChips categories={categories} value={category} onChange={setSelectedCategory} />
                        )}
                    </Stack>
                </Stack>
            }
            ListEmptyComponent={<MenuPlaceholder query={query} searchText={pattern} onCustomItem={selectCustomItem} />}
            ListFooterComponent={<Stack style={{minHeight: minHeights.footer}}>{!isSearching && footer}</Stack>}
            renderItem={renderRow}
        />
    );
}
