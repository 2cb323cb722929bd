import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {NavigationProps} from 'react-native-navigation';

import {useAppSelector} from '../../hooks/useAppSelector';
import {selectIsContentHidden} from '../../store/lockSelectors';
import {RootView} from '../views/RootView';
import {useIsBehindModalLayer} from './modalLayers';

/**
 * Hides `children` while the app is locked: before the lock's overlay is drawn, and from screen readers.
 * They stay mounted, so that a draft or a photo from the camera is still there after unlocking.
 */
export function LockableRootView({componentId, children}: PropsWithChildren<NavigationProps>): ReactElement {
    const isHidden = useAppSelector(selectIsContentHidden);
    const isBehindModalLayer = useIsBehindModalLayer(componentId);
    return (
        <RootView>
            <View
                collapsable={false}
                aria-hidden={isHidden || isBehindModalLayer}
                style={[styles.content, isHidden && styles.hidden]}>
                {children}
            </View>
        </RootView>
    );
}

const styles = StyleSheet.create({content: {flex: 1}, hidden: {opacity: 0, pointerEvents: 'none'}});
