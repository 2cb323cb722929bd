import {useCallback, useState} from 'react';

import type {ImportedMenuItem, MenuItem} from '../../../definitions/api';
import {appendPage, type ReviewDish, validateDish} from './reviewDishes';

export type UpdateDish = (dishId: string, changes: Partial<ReviewDish>) => void;

export interface MenuReview {
    /** Empty while there is nothing to review. */
    dishes: ReviewDish[];
    addPage: (page: ImportedMenuItem[]) => void;
    /** Has a stable identity, for memoized rows. */
    updateDish: UpdateDish;
    renameCategory: (importedCategory: string | null, category: string) => void;
    selectAll: (isSelected: boolean) => void;
    clearDishes: () => void;
}

export function useMenuReview(menuItems: MenuItem[]): MenuReview {
    const [dishes, setDishes] = useState<ReviewDish[]>([]);
    const updateDish = useCallback<UpdateDish>(
        (dishId, changes) =>
            setDishes(current =>
                current.map(dish => (dish.id === dishId ? validateDish({...dish, ...changes}) : dish)),
            ),
        [],
    );
    return {
        dishes,
        updateDish,
        addPage: page => setDishes(appendPage(dishes, page, menuItems)),
        renameCategory: (importedCategory, category) =>
            setDishes(current =>
                current.map(dish =>
                    dish.importedCategory === importedCategory ? validateDish({...dish, category}) : dish,
                ),
            ),
        selectAll: isSelected => setDishes(current => current.map(dish => ({...dish, isSelected}))),
        clearDishes: () => setDishes([]),
    };
}
