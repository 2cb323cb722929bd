import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useHasTabBar} from '../../hooks/useHasTabBar';
import {makeStyles} from '../../styles/makeStyles';
import {AppText} from '../AppText';
import {useAnnouncement} from '../feedback/useAnnouncement';
import {Stack} from './Stack';
import {useContentStyles} from './useContentStyles';

export interface FooterProps {
    /** The pinned actions. */
    footer?: ReactNode;
    /** A line above the actions, such as the reason why one is disabled. */
    footerHint?: string;
    /** Replaces the hint and is announced. */
    footerError?: string;
}

export function BottomActionBar({footer, footerHint, footerError}: FooterProps): ReactElement {
    const styles = useStyles();
    const contentStyles = useContentStyles();
    const {bottom} = useSafeAreaInsets();
    const hasTabBar = useHasTabBar();
    const safeArea = {paddingBottom: bottom};
    useAnnouncement(footerError);

    if (!footer && !footerHint && !footerError) {
        return <View style={safeArea} />;
    }
    return (
        <View style={[styles.bar, hasTabBar && styles.aboveTabs, safeArea]}>
            <Stack gap="sm" style={[contentStyles.column, contentStyles.padding]}>
                {footerError ? (
                    <AppText role="alert" variant="label" color="error" align="center">
                        {footerError}
                    </AppText>
                ) : null}
                {footerHint && !footerError ? (
                    <AppText variant="secondary" color="textSecondary" align="center">
                        {footerHint}
                    </AppText>
                ) : null}
                {footer}
            </Stack>
        </View>
    );
}

const useStyles = makeStyles(({borderWidths, colors}) => ({
    aboveTabs: {backgroundColor: colors.background},
    bar: {backgroundColor: colors.surface, borderTopWidth: borderWidths.divider, borderColor: colors.border},
}));
