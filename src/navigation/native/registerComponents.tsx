import {type ComponentType, Fragment, type PropsWithChildren, type ReactElement} from 'react';
import {Navigation} from 'react-native-navigation';

import {type AppDependencies, AppProviders} from '../views/AppProviders';
import {RootView} from '../views/RootView';
import {TopBarButtonView} from '../views/TopBarButtonView';
import {LockableRootView} from './LockableRootView';
import {NativeLaunch} from './NativeLaunch';
import {NativeLock} from './nativeLock';
import {NativeDialog, NativeSnackbar} from './nativeOverlays';
import {NativeScreen} from './NativeScreen';
import {NativeSheet} from './NativeSheet';
import {NativeTab} from './NativeTab';

/** Registers one component for each kind of container. The screen that it shows is a prop. */
export function registerComponents(dependencies: AppDependencies): void {
    function registerComponent<Props extends object>(
        name: string,
        Component: ComponentType<Props>,
        Wrapper: ComponentType<PropsWithChildren> = LockableRootView,
    ): void {
        function ComponentWithProviders(props: Props): ReactElement {
            return (
                <AppProviders {...dependencies}>
                    <Wrapper>
                        <Component {...props} />
                    </Wrapper>
                </AppProviders>
            );
        }
        Navigation.registerComponent(name, () => ComponentWithProviders);
    }

    registerComponent('Launch', NativeLaunch, Fragment);
    registerComponent('Tab', NativeTab);
    registerComponent('Screen', NativeScreen);
    registerComponent('Sheet', NativeSheet);
    registerComponent('Dialog', NativeDialog);
    registerComponent('Lock', NativeLock, RootView);
    // RootView fills its window, so around a snackbar it would take the touches meant for the screen below.
    registerComponent('Snackbar', NativeSnackbar, Fragment);
    registerComponent('TopBarButton', TopBarButtonView, Fragment);
}
