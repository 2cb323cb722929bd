import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAppSelector} from '../../hooks/useAppSelector';
import {selectIsContentHidden} from '../../store/lockSelectors';
import {RootView} from '../views/RootView';

/**
 * Hides `children` while the app is locked: before the lock's overlay is drawn, and from screen readers.
 * They stay mounted, so that a draft or a photo from the camera is still there after unlocking.
 */
export function LockableRootView({children}: PropsWithChildren): ReactElement {
    const isHidden = useAppSelector(selectIsContentHidden);
    return (
        <RootView>
            <View collapsable={false} aria-hidden={isHidden} style={[styles.content, isHidden && styles.hidden]}>
                {children}
            </View>
        </RootView>
    );
}

const styles = StyleSheet.create({content: {flex: 1}, hidden: {opacity: 0, pointerEvents: 'none'}});
