import {type ComponentType, type PropsWithChildren, type ReactElement} from 'react';
import {Navigation, type NavigationProps} from 'react-native-navigation';

import {type AppDependencies, AppProviders} from '../views/AppProviders';
import {LaunchView} from '../views/LaunchView';
import {RootView} from '../views/RootView';
import {TopBarButtonView} from '../views/TopBarButtonView';
import {LockableRootView} from './LockableRootView';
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
        Wrapper?: ComponentType<PropsWithChildren<NavigationProps>>,
    ): void {
        function ComponentWithProviders(props: Props & NavigationProps): ReactElement {
            const content = <Component {...props} />;
            return (
                <AppProviders {...dependencies}>
                    {Wrapper ? <Wrapper {...props}>{content}</Wrapper> : content}
                </AppProviders>
            );
        }
        Navigation.registerComponent(name, () => ComponentWithProviders);
    }

    registerComponent('Launch', LaunchView);
    registerComponent('Tab', NativeTab, LockableRootView);
    registerComponent('Screen', NativeScreen, LockableRootView);
    registerComponent('Sheet', NativeSheet, LockableRootView);
    registerComponent('Dialog', NativeDialog, RootView);
    registerComponent('Lock', NativeLock, RootView);
    // RootView fills its window, so around a snackbar it would take the touches meant for the screen below.
    registerComponent('Snackbar', NativeSnackbar);
    registerComponent('TopBarButton', TopBarButtonView);
}
