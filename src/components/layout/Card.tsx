import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {makeStyles} from '../../styles/makeStyles';
import {Stack, type StackProps} from './Stack';

export interface CardProps extends StackProps {
    selected?: boolean;
    /** A colour value from the theme, such as a cuisine tint. */
    tint?: string;
}

export function Card({
    padding = 'cardPadding',
    selected,
    tint,
    style,
    children,
    ...stackProps
}: CardProps): ReactElement {
    const styles = useStyles();
    const tintStyle = tint ? [styles.tinted, {backgroundColor: tint}] : undefined;
    return (
        <View style={[styles.shadow, style]}>
            <Stack {...stackProps} padding={padding} style={[styles.card, tintStyle]}>
                {children}
            </Stack>
            {selected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
        </View>
    );
}

const useStyles = makeStyles(({borderWidths, cardShadow, colors, radii}) => ({
    shadow: {borderRadius: radii.card, boxShadow: cardShadow},
    card: {
        flexGrow: 1,
        overflow: 'hidden',
        backgroundColor: colors.surface,
        borderRadius: radii.card,
        borderWidth: borderWidths.card,
        borderColor: colors.border,
    },
    tinted: {borderWidth: borderWidths.tile},
    // Drawn over the card, so that the wider border does not move the content.
    selection: {
        pointerEvents: 'none',
        borderRadius: radii.card,
        borderWidth: borderWidths.selected,
        borderColor: colors.accent,
    },
}));
