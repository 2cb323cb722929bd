import {type ReactElement, useCallback, useEffect, useMemo, useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {Navigation, type NavigationProps} from 'react-native-navigation';

import type {TopBar} from '../../definitions/TopBar';
import {confirmDiscard, hasUnsavedChanges, unsavedChanges} from '../unsavedChanges';
import {ScreenHost} from '../views/ScreenHost';
import {useIsComponentVisible} from './componentVisibility';
import type {NativeScreenProps} from './layouts';
import {createScreenCommands} from './nativeCommands';
import {useHardwareBack} from './useHardwareBack';
import {useNativeTopBar} from './useNativeTopBar';

/** A screen of a native stack, other than a tab's root. */
export function NativeScreen({componentId, route, origin}: NativeScreenProps & NavigationProps): ReactElement {
    const {t} = useTranslation('navigation');
    const [commands] = useState(() => createScreenCommands(componentId, origin));
    const [topBar, setTopBar] = useState<TopBar | undefined>(origin && {title: ''});
    const isVisible = useIsComponentVisible(componentId);
    const isDirty = useSyncExternalStore(unsavedChanges.subscribe, () => hasUnsavedChanges([componentId]));
    const requestClose = useCallback(() => confirmDiscard([componentId], commands.close), [commands, componentId]);

    const presentation = origin?.presentation;
    const displayedTopBar = useMemo<TopBar | undefined>(
        () =>
            topBar && presentation === 'modal'
                ? {...topBar, leftButton: {icon: 'x', label: t('close'), onPress: requestClose}}
                : topBar,
        [presentation, requestClose, t, topBar],
    );
    useNativeTopBar(componentId, displayedTopBar, presentation === 'push' ? requestClose : undefined);

    useHardwareBack(isVisible && isDirty && origin !== undefined, requestClose);
    useEffect(() => {
        Navigation.mergeOptions(componentId, {popGesture: !isDirty, topBar: {backButton: {popStackOnPress: !isDirty}}});
    }, [componentId, isDirty]);

    return (
        <ScreenHost
            screenId={componentId}
            route={route}
            commands={commands}
            isVisible={isVisible}
            setTopBar={setTopBar}
        />
    );
}
