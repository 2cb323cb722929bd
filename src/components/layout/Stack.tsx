import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import type {SpacingName} from '../../styles/metrics';
import {useAppTheme} from '../../styles/useAppTheme';

export interface StackProps extends ViewProps {
    gap?: SpacingName;
    padding?: SpacingName;
    align?: ViewStyle['alignItems'];
    justify?: ViewStyle['justifyContent'];
    /** Fills the free space of its parent. */
    grow?: boolean;
    /** In a wrapping `Row`, the width below which it moves to the next line. */
    minWidth?: number;
}

export function Stack({
    gap = 'md',
    padding,
    align,
    justify,
    grow,
    minWidth,
    style,
    ...viewProps
}: StackProps): ReactElement {
    const {spacing} = useAppTheme();
    const layout = {
        gap: spacing[gap],
        padding: padding && spacing[padding],
        alignItems: align,
        justifyContent: justify,
        minWidth,
    };
    return <View {...viewProps} style={[layout, grow && styles.grow, style]} />;
}

const styles = StyleSheet.create({grow: {flex: 1}});
