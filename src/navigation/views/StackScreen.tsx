import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {TopBar, TopBarButton} from '../../definitions/TopBar';
import type {StackCommands} from '../StackCommands';
import type {StackEntry} from '../stackEntries';
import {confirmDiscard} from '../unsavedChanges';
import {ScreenHost} from './ScreenHost';
import {TopBarView} from './TopBarView';

export interface StackScreenProps {
    entry: StackEntry;
    commands: StackCommands;
    isVisible: boolean;
    canClose: boolean;
    hasTabBar?: boolean;
    renderDocumentTitle?: (title: string) => ReactNode;
    /** Replaces the bar, including its Back or Close button. */
    renderTopBar?: (topBar: TopBar | undefined) => ReactNode;
}

/** A screen below a top bar that is drawn in JavaScript. */
export function StackScreen({
    entry,
    canClose,
    renderDocumentTitle,
    renderTopBar,
    ...hostProps
}: StackScreenProps): ReactElement {
    const {t} = useTranslation('navigation');
    const [topBar, setTopBar] = useState<TopBar>();
    const closeButton: TopBarButton = {
        ...(entry.presentation === 'modal' ? {icon: 'x', label: t('close')} : {icon: 'chevron-left', label: t('back')}),
        onPress: () => confirmDiscard([entry.id], hostProps.commands.close),
    };
    const displayedTopBar = canClose ? {title: '', ...topBar, leftButton: closeButton} : topBar;

    return (
        <>
            {topBar && renderDocumentTitle?.(topBar.title)}
            {renderTopBar ? renderTopBar(topBar) : displayedTopBar && <TopBarView {...displayedTopBar} />}
            <ScreenHost screenId={entry.id} route={entry.route} setTopBar={setTopBar} {...hostProps} />
        </>
    );
}
