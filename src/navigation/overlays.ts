import {nanoid} from '@reduxjs/toolkit';

import type {ActionsOptions, ConfirmOptions, SnackbarOptions} from '../definitions/AppNavigator';
import {ObservableValue} from './ObservableValue';

type DialogOptions = ({type: 'confirm'} & ConfirmOptions) | ({type: 'actions'} & ActionsOptions);

export interface ActiveDialog {
    id: string;
    options: DialogOptions;
    resolve: (isConfirmed: boolean) => void;
}

export interface ActiveSnackbar {
    id: string;
    options: SnackbarOptions;
}

export const activeDialog = new ObservableValue<ActiveDialog | undefined>(undefined);
export const activeSnackbar = new ObservableValue<ActiveSnackbar | undefined>(undefined);

/** Cancels the open dialog, if there is one, and shows a new one. */
export function showDialog(options: DialogOptions): Promise<boolean> {
    closeDialog(false);
    return new Promise(resolve => activeDialog.setValue({id: nanoid(), options, resolve}));
}

export function closeDialog(isConfirmed: boolean): void {
    activeDialog.getValue()?.resolve(isConfirmed);
    activeDialog.setValue(undefined);
}

export function showSnackbar(options: SnackbarOptions): void {
    activeSnackbar.setValue({id: nanoid(), options});
}

export function closeSnackbar(): void {
    activeSnackbar.setValue(undefined);
}
