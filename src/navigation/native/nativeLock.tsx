import {nanoid} from '@reduxjs/toolkit';
import {type ReactElement, useEffect} from 'react';
import {Keyboard} from 'react-native';

import {useAppSelector} from '../../hooks/useAppSelector';
import {selectIsLocked} from '../../store/lockSelectors';
import {ObservableValue} from '../ObservableValue';
import {LockView} from '../views/LockView';
import {useHardwareBack} from './useHardwareBack';

/** The lock is an overlay, because only an overlay covers the native bars and every modal. */
export const activeLock = new ObservableValue<{id: string} | undefined>(undefined);

export function setLockVisible(isVisible: boolean): void {
    activeLock.setValue(isVisible ? {id: nanoid()} : undefined);
}

export function NativeLock(): ReactElement {
    const isLocked = useAppSelector(selectIsLocked);
    // Back would close the screens behind the lock.
    useHardwareBack(true, () => {});
    useEffect(() => {
        if (isLocked) {
            Keyboard.dismiss();
        }
    }, [isLocked]);
    return <LockView />;
}
