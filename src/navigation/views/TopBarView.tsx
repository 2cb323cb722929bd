import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import type {TopBar} from '../../definitions/TopBar';
import {makeStyles} from '../../styles/makeStyles';
import {useAppTheme} from '../../styles/useAppTheme';
import {TopBarButtonView} from './TopBarButtonView';

/** The top bar of the screens that have no native one: those in a tablet's second column and in the browser. */
export function TopBarView({title, subtitle, leftButton, rightButtons = []}: TopBar): ReactElement {
    const styles = useStyles();
    const {sizes} = useAppTheme();
    // Sides of equal width keep the title centred.
    const sideStyle = {width: Math.max(rightButtons.length, 1) * sizes.touchTarget};

    return (
        <View style={styles.bar}>
            <View style={[styles.buttons, sideStyle]}>{leftButton && <TopBarButtonView button={leftButton} />}</View>
            <View style={styles.titles}>
                {title ? (
                    <AppText role="heading" variant="topBarTitle" color="onTopBar" align="center" numberOfLines={1}>
                        {title}
                    </AppText>
                ) : null}
                {subtitle ? (
                    <AppText variant="caption" color="onTopBarSecondary" align="center" numberOfLines={1}>
                        {subtitle}
                    </AppText>
                ) : null}
            </View>
            <View style={[styles.buttons, sideStyle]}>
                {rightButtons.map(button => (
                    <TopBarButtonView key={button.icon} button={button} />
                ))}
            </View>
        </View>
    );
}

const useStyles = makeStyles(({colors, spacing, sizes}) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.touchTarget + 2 * spacing.xs,
        padding: spacing.xs,
        backgroundColor: colors.topBar,
    },
    buttons: {flexDirection: 'row'},
    titles: {flex: 1, paddingHorizontal: spacing.xs},
}));
