import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';
import {makeStyles} from '../../styles/makeStyles';
import {ListCell} from './ListCell';
import {useContentStyles} from './useContentStyles';
import {useRefreshControl, type RefreshHandler} from './useRefreshControl';

/** FlashList's default on phones. Its default in a browser mounts twice as many rows outside the screen. */
const DRAW_DISTANCE = 250;

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
    onRefresh?: RefreshHandler;
    ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList with the padding of a screen. Its parent is `<Screen scroll={false}>`. */
export function ScreenList<Item>({
    onRefresh,
    drawDistance = DRAW_DISTANCE,
    ...listProps
}: ScreenListProps<Item>): ReactElement {
    const styles = useStyles();
    const {padding} = useContentStyles();
    const refreshControl = useRefreshControl(onRefresh);
    return (
        <FlashList
            CellRendererComponent={ListCell}
            drawDistance={drawDistance}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{disabled: true}}
            refreshControl={refreshControl}
            contentContainerStyle={padding}
            ListHeaderComponentStyle={styles.header}
            ListFooterComponentStyle={styles.footer}
            {...listProps}
        />
    );
}

const useStyles = makeStyles(({spacing}) => ({
    header: {gap: spacing.cardGap, paddingBottom: spacing.cardGap},
    footer: {gap: spacing.cardGap, paddingTop: spacing.cardGap},
}));
