import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {TabName} from '../../src/definitions/Route';
import type {TopBar} from '../../src/definitions/TopBar';
import {useIsTwoColumn} from '../../src/navigation/detailColumn';
import {TAB_NAMES} from '../../src/navigation/roots';
import type {StackEntry} from '../../src/navigation/stackEntries';
import type {StackScreenProps} from '../../src/navigation/views/StackScreen';
import {TabColumns} from '../../src/navigation/views/TabColumns';
import {TopBarView} from '../../src/navigation/views/TopBarView';
import {createDetailsUpdater, rootCommands, selectTab} from './browserCommands';
import {BrowserScreen} from './BrowserScreen';
import {DocumentTitle} from './DocumentTitle';
import {Layer} from './Layer';
import type {NavigationState} from './navigationState';
import {TabBar} from './TabBar';

interface BrowserTabProps {
    tabName: TabName;
    details: StackEntry[];
    isVisible: boolean;
}

function DetailScreen(props: StackScreenProps): ReactElement {
    return <BrowserScreen {...props} hasTabBar={useIsTwoColumn()} />;
}

function BrowserTab({tabName, details, isVisible}: BrowserTabProps): ReactElement {
    const [topBar, setTopBar] = useState<TopBar>({title: ''});
    const isRootVisible = useIsTwoColumn() || details.length === 0;

    return (
        <Layer isVisible={isVisible}>
            {isVisible && <DocumentTitle title={topBar.title} />}
            {isRootVisible && <TopBarView {...topBar} />}
            <TabColumns
                tabName={tabName}
                commands={rootCommands}
                isVisible={isVisible}
                details={details}
                updateDetails={createDetailsUpdater(tabName)}
                setTopBar={setTopBar}
                DetailScreen={DetailScreen}
            />
        </Layer>
    );
}

export function BrowserTabs({state, isVisible}: {state: NavigationState; isVisible: boolean}): ReactElement {
    const hasTabBar = useIsTwoColumn() || state.detailsByTab[state.tabName].length === 0;

    return (
        <>
            <View style={styles.tabs}>
                {TAB_NAMES.map(tabName => (
                    <BrowserTab
                        key={tabName}
                        tabName={tabName}
                        details={state.detailsByTab[tabName]}
                        isVisible={isVisible && tabName === state.tabName}
                    />
                ))}
            </View>
            {hasTabBar && <TabBar selectedTabName={state.tabName} onSelect={selectTab} />}
        </>
    );
}

const styles = StyleSheet.create({
    tabs: {flex: 1},
});
