import {useState} from 'react';
import {Button, Text, TextInput} from 'react-native';

import {useDefaultDetail} from '../../src/hooks/useDefaultDetail';
import {useDiscardConfirmation} from '../../src/hooks/useDiscardConfirmation';
import {useIsScreenVisible} from '../../src/hooks/useIsScreenVisible';
import {useNavigator} from '../../src/hooks/useNavigator';
import {useTopBar} from '../../src/hooks/useTopBar';

/** The navigator of each rendered sample screen, by its `id` param. */
export const navigators = {};

function SampleScreen({id, defaultDetailId, hasBadge}) {
    const [note, setNote] = useState('');
    const [pressCount, setPressCount] = useState(0);
    const isVisible = useIsScreenVisible();
    navigators[id] = useNavigator();
    useDiscardConfirmation(note !== '');
    useDefaultDetail(defaultDetailId && {name: 'Sample', params: {id: defaultDetailId}});
    useTopBar({
        title: `${id} title`,
        subtitle: `${pressCount} presses`,
        rightButtons: [{icon: 'plus', label: 'Count', hasBadge, onPress: () => setPressCount(pressCount + 1)}],
    });
    if (note === 'throw') {
        throw new Error('Render failed');
    }
    return (
        <>
            <Text>{`${id} is ${isVisible ? 'visible' : 'hidden'}`}</Text>
            <TextInput aria-label={`${id} note`} value={note} onChangeText={setNote} />
            <Button title="Cancel" onPress={navigators[id].requestClose} />
        </>
    );
}

function defineScreen(props, link) {
    const Component = () => <SampleScreen {...props} />;
    return {getComponent: () => Component, link};
}

export const screenRegistry = {
    SignIn: defineScreen({id: 'signIn'}),
    DisplayName: defineScreen({id: 'displayName'}),
    Join: defineScreen({id: 'join'}),
    Today: defineScreen({id: 'today'}, {path: '/today', tab: 'Today'}),
    Restaurants: defineScreen(
        {id: 'restaurants', defaultDetailId: 'default'},
        {path: '/restaurants', tab: 'Restaurants'},
    ),
    Ledger: defineScreen({id: 'ledger'}, {path: '/ledger', tab: 'Ledger'}),
    Profile: defineScreen({id: 'profile'}, {path: '/profile', tab: 'Profile'}),
    Sample: {getComponent: () => SampleScreen, link: {path: '/samples/:id', tab: 'Ledger'}},
    History: defineScreen({id: 'history'}, {path: '/samples/history', tab: 'Today'}),
};
