import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';

import type {ImportedMenuItem, MenuItem} from '../../../definitions/api';
import {getNextDishNumber} from '../../../entities/menuChanges';
import {readValidValues} from './readValidValues';
import {dishSchema, formatDishFields} from './restaurantSchemas';
import type {MenuDraft} from './useMenuDraft';

const dishFormSchema = dishSchema.extend({renameCategory: z.boolean()});
const BLANK_DISH: ImportedMenuItem = {name: '', priceCents: null, category: null, dishNumber: null};

type DishFormValues = z.input<typeof dishFormSchema>;

/** The dish in the form: one of the menu, a new one, or none while the form is closed. */
type DishTarget = MenuItem | 'new' | null;

export interface DishEditor {
    form: UseFormReturn<DishFormValues, unknown, z.output<typeof dishFormSchema>>;
    isAdding: boolean;
    editedItem: MenuItem | null;
    /** Commits the input, then opens `target`. Resolves to the committed items, or to null if the input is invalid. */
    switchTarget: (target: DishTarget) => Promise<MenuItem[] | null>;
    /** Commits the new dish, and prepares the form for the next one. */
    addDish: () => Promise<MenuItem | undefined>;
    discardInput: () => void;
}

function buildFormValues(dish: ImportedMenuItem): DishFormValues {
    return {...formatDishFields(dish), renameCategory: false};
}

/** One form serves all dishes. It lives above the list, so a keystroke renders no row and scrolling loses no input. */
export function useDishEditor(draft: MenuDraft): DishEditor {
    const form = useForm({resolver: zodResolver(dishFormSchema), defaultValues: buildFormValues(BLANK_DISH)});
    const [target, setTarget] = useState<DishTarget>(null);
    const editedItem = target === 'new' ? null : target;
    const {isDirty} = form.formState;

    function openTarget(nextTarget: DishTarget): void {
        form.reset(buildFormValues(nextTarget && nextTarget !== 'new' ? nextTarget : BLANK_DISH));
        setTarget(nextTarget);
    }

    async function commitInput(): Promise<MenuItem[] | null> {
        const values = await readValidValues(form);
        if (!values) {
            return null;
        }
        const {renameCategory, ...dish} = values;
        const id = editedItem?.id ?? createUuid();
        const movedItems = draft.items
            .filter(item => renameCategory && item.id !== id && item.category === editedItem?.category)
            .map(item => ({...item, category: dish.category}));
        const items = [{id, ...dish}, ...movedItems];
        draft.upsertItems(items);
        return items;
    }

    async function switchTarget(nextTarget: DishTarget): Promise<MenuItem[] | null> {
        const items = isDirty ? await commitInput() : [];
        if (items) {
            // Renaming a category may just have changed the next dish too.
            openTarget(items.find(({id}) => nextTarget !== 'new' && id === nextTarget?.id) ?? nextTarget);
        }
        return items;
    }

    async function addDish(): Promise<MenuItem | undefined> {
        const item = (await commitInput())?.[0];
        if (item) {
            form.setFocus('name');
            form.reset(
                buildFormValues({
                    ...BLANK_DISH,
                    category: item.category,
                    dishNumber: getNextDishNumber(item.dishNumber),
                }),
                {keepFieldsRef: true},
            );
        }
        return item;
    }

    return {form, isAdding: target === 'new', editedItem, switchTarget, addDish, discardInput: () => openTarget(null)};
}
