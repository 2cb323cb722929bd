import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useIsTwoColumn} from '../../src/navigation/detailColumn';
import {confirmDiscard} from '../../src/navigation/unsavedChanges';
import {ScreenHost} from '../../src/navigation/views/ScreenHost';
import {StackScreen, type StackScreenProps} from '../../src/navigation/views/StackScreen';
import {makeStyles} from '../../src/styles/makeStyles';
import {DocumentTitle} from './DocumentTitle';
import {Layer} from './Layer';

const MODAL_CARD_MAX_HEIGHT = 760;

/** A pushed screen, a modal or a sheet. In a wide window a modal is a card above a scrim. */
export function BrowserScreen({isCovered, ...screenProps}: StackScreenProps & {isCovered?: boolean}): ReactElement {
    const {entry, commands, isVisible, canClose} = screenProps;
    const styles = useStyles();
    const isCard = useIsTwoColumn() && entry.presentation === 'modal';
    const closesOnEscape = entry.presentation === 'modal' || entry.presentation === 'sheet';

    return (
        <Layer
            isVisible={isVisible}
            isCovered={isCovered}
            managesFocus={canClose}
            onEscape={closesOnEscape ? () => confirmDiscard([entry.id], commands.close) : undefined}>
            {entry.presentation === 'sheet' ? (
                <ScreenHost screenId={entry.id} route={entry.route} commands={commands} isVisible={isVisible} />
            ) : (
                <View style={[styles.container, isCard && styles.scrim]}>
                    <View style={[styles.screen, isCard && styles.card]}>
                        <StackScreen
                            {...screenProps}
                            renderDocumentTitle={title => isVisible && <DocumentTitle title={title} />}
                        />
                    </View>
                </View>
            )}
        </Layer>
    );
}

const useStyles = makeStyles(({borderWidths, colors, radii, sizes, spacing}) => ({
    container: {flex: 1},
    scrim: {alignItems: 'center', justifyContent: 'center', padding: spacing.xxl, backgroundColor: colors.scrim},
    screen: {flex: 1, backgroundColor: colors.background},
    card: {
        width: sizes.maxSheetWidth,
        maxHeight: MODAL_CARD_MAX_HEIGHT,
        overflow: 'hidden',
        borderRadius: radii.sheet,
        borderWidth: borderWidths.card,
        borderColor: colors.border,
    },
}));
