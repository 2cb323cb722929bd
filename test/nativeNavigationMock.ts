import {BackHandler} from 'react-native';
import {CommandName, Navigation} from 'react-native-navigation';
import {mockNativeComponents} from 'react-native-navigation/Mock';

export const hardwareBackListeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

mockNativeComponents();

// The mock's popToRoot sends no appear event to the root screen. Its pop does.
Navigation.events().registerCommandListener((commandName, {componentId}) => {
    if (commandName === CommandName.PopToRoot) {
        Navigation.push(componentId, {component: {name: 'Launch'}});
        Navigation.pop(componentId);
    }
});

// Jest runs React Native as iOS, where BackHandler drops its listeners.
BackHandler.addEventListener = (_eventName, listener) => {
    hardwareBackListeners.add(listener);
    return {remove: () => hardwareBackListeners.delete(listener)};
};
