import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import type {Cuisine} from '../../definitions/api';
import {makeStyles} from '../../styles/makeStyles';
import {useAppTheme} from '../../styles/useAppTheme';
import {AppText} from '../AppText';
import {Illustration} from '../illustrations/Illustration';
import {Stack} from '../layout/Stack';

const MAX_ILLUSTRATION_HEIGHT = 144;
const MAX_WINDOW_HEIGHT_RATIO = 0.17;

export interface SheetHeaderProps {
    title?: string;
    /** Shows the cuisine's illustration on its tint. */
    cuisine?: Cuisine;
}

export function SheetHeader({title, cuisine}: SheetHeaderProps): ReactElement {
    const {cuisineTints} = useAppTheme();
    const styles = useStyles();
    const height = Math.min(MAX_ILLUSTRATION_HEIGHT, useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO);
    // The illustration gives its space to the form while the keyboard is open.
    const isKeyboardVisible = useKeyboardState(state => state.isVisible);
    return (
        <Stack gap="sm" style={[styles.header, cuisine && {backgroundColor: cuisineTints[cuisine]}]}>
            <View style={styles.handle} />
            {cuisine && !isKeyboardVisible && <Illustration name={cuisine} width="100%" height={height} />}
            {title ? (
                <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
                    {title}
                </AppText>
            ) : null}
        </Stack>
    );
}

const useStyles = makeStyles(({colors, radii, sizes, spacing}) => ({
    header: {
        minHeight: sizes.touchTarget + spacing.xxl,
        paddingTop: spacing.sm,
        paddingBottom: spacing.md,
        paddingHorizontal: spacing.screenPadding,
    },
    handle: {
        alignSelf: 'center',
        width: 36,
        height: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.borderStrong,
    },
    title: {marginTop: spacing.xs, marginRight: sizes.touchTarget + spacing.sm},
}));
