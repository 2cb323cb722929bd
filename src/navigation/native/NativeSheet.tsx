import {type ReactElement, useState} from 'react';
import type {NavigationProps} from 'react-native-navigation';

import {confirmDiscard} from '../unsavedChanges';
import {ScreenHost} from '../views/ScreenHost';
import {useIsComponentVisible} from './componentVisibility';
import type {NativeScreenProps} from './layouts';
import {useModalLayer} from './modalLayers';
import {createScreenCommands} from './nativeCommands';
import {useHardwareBack} from './useHardwareBack';

export function NativeSheet({componentId, route, origin}: NativeScreenProps & NavigationProps): ReactElement {
    const [commands] = useState(() => createScreenCommands(componentId, origin));
    const isVisible = useIsComponentVisible(componentId);
    useModalLayer(componentId);
    useHardwareBack(isVisible, () => confirmDiscard([componentId], commands.close));

    return <ScreenHost screenId={componentId} route={route} commands={commands} isVisible={isVisible} />;
}
