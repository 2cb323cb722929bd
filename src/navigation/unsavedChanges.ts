import {i18n} from '../locales';
import {ObservableValue} from './ObservableValue';
import {showDialog} from './overlays';

/** One entry for each dirty form. A screen can hold several. */
export const unsavedChanges = new ObservableValue<{screenId: string}[]>([]);

export function addUnsavedChanges(screenId: string): () => void {
    const entry = {screenId};
    unsavedChanges.setValue([...unsavedChanges.getValue(), entry]);
    return () => unsavedChanges.setValue(unsavedChanges.getValue().filter(other => other !== entry));
}

export function hasUnsavedChanges(screenIds: string[] | 'all'): boolean {
    return unsavedChanges.getValue().some(({screenId}) => screenIds === 'all' || screenIds.includes(screenId));
}

/** Calls `closeScreens` synchronously, or after the user's confirmation if one of `screenIds` has unsaved changes. */
export async function confirmDiscard(screenIds: string[] | 'all', closeScreens: () => void): Promise<void> {
    const canClose =
        !hasUnsavedChanges(screenIds) ||
        (await showDialog({
            type: 'confirm',
            title: i18n.t('navigation:discard.title'),
            message: i18n.t('navigation:discard.message'),
            confirmLabel: i18n.t('navigation:discard.confirm'),
            cancelLabel: i18n.t('navigation:discard.cancel'),
            destructive: true,
        }));
    if (canClose) {
        closeScreens();
    }
}
