import type {Route, TabName} from '../../src/definitions/Route';
import {fillDetailColumn, isTwoColumnWidth} from '../../src/navigation/detailColumn';
import type {LinkTarget} from '../../src/navigation/links';
import {createSheetCommands, type Presentation, type StackCommands} from '../../src/navigation/StackCommands';
import {createEntry, getEntriesBelow, type StackEntry, type UpdateEntries} from '../../src/navigation/stackEntries';
import {createInitialState, navigationState} from './navigationState';

const updateLayers: UpdateEntries = update =>
    navigationState.updateValue(state => ({...state, layers: update(state.layers)}));

function addLayer(route: Route, presentation: Presentation): void {
    updateLayers(layers => [...layers, createEntry(route, presentation)]);
}

export function createDetailsUpdater(tabName: TabName): UpdateEntries {
    return update =>
        navigationState.updateValue(({detailsByTab, ...state}) => ({
            ...state,
            detailsByTab: {...detailsByTab, [tabName]: update(detailsByTab[tabName])},
        }));
}

export function closeAllDetails(): void {
    navigationState.updateValue(({rootName, tabName, layers}) => ({...createInitialState(rootName), tabName, layers}));
}

export function selectTab(tabName: TabName): void {
    navigationState.updateValue(state => ({...state, tabName, layers: []}));
}

export function showLinkTarget({tabName, detailRoute}: LinkTarget): void {
    selectTab(tabName);
    createDetailsUpdater(tabName)(() => (detailRoute ? [createEntry(detailRoute, 'detail')] : []));
}

function openDetail(route: Route): void {
    updateLayers(layers => {
        const firstModal = layers.find(layer => layer.presentation !== 'push');
        return firstModal ? getEntriesBelow(layers, firstModal.id) : layers;
    });
    const {rootName, tabName, detailsByTab, layers} = navigationState.getValue();
    const details = detailsByTab[tabName];
    const isTabRootVisible = rootName === 'main' && layers.length === 0 && (isTwoColumnWidth() || details.length === 0);
    if (isTabRootVisible) {
        fillDetailColumn(details, createDetailsUpdater(tabName), route);
    } else {
        addLayer(route, 'push');
    }
}

export const rootCommands: StackCommands = {
    push: route => addLayer(route, 'push'),
    replace: route => addLayer(route, 'push'),
    openDetail,
    showModal: route => addLayer(route, 'modal'),
    showSheet: route => addLayer(route, 'sheet'),
    close: () => {},
    closeModal: () =>
        updateLayers(layers => {
            const modal = layers.findLast(layer => layer.presentation === 'modal');
            return modal ? getEntriesBelow(layers, modal.id) : layers;
        }),
    popToRoot: () => showLinkTarget({tabName: navigationState.getValue().tabName}),
    selectTab,
};

export function createLayerCommands({id, presentation}: StackEntry): StackCommands {
    function closeThen(command?: () => void): void {
        updateLayers(layers => getEntriesBelow(layers, id));
        command?.();
    }

    return {
        ...rootCommands,
        close: () => closeThen(),
        replace: route => closeThen(() => addLayer(route, presentation)),
        ...(presentation === 'sheet' && createSheetCommands(rootCommands, closeThen)),
    };
}
