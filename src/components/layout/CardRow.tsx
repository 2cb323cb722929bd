import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../../styles/makeStyles';
import {useAppTheme} from '../../styles/useAppTheme';

interface CardRowProps {
    isFirst: boolean;
    isLast: boolean;
    children: ReactNode;
}

/** One row of a virtualized list. Consecutive rows look like one `ListCard`. */
export function CardRow({isFirst, isLast, children}: CardRowProps): ReactElement {
    const {hardShadowOffset} = useAppTheme();
    const styles = useStyles();
    const row = <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
    if (hardShadowOffset === 0) {
        return row;
    }
    return (
        <View>
            <View style={[styles.shadow, isFirst && styles.firstShadow, isLast && styles.lastShadow]} />
            {row}
        </View>
    );
}

const useStyles = makeStyles(({borderWidths, colors, hardShadowOffset, radii}) => ({
    row: {
        overflow: 'hidden',
        backgroundColor: colors.surface,
        borderColor: colors.border,
        borderWidth: borderWidths.card,
        borderBottomWidth: 0,
    },
    first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
    last: {
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
        borderBottomWidth: borderWidths.card,
    },
    shadow: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: hardShadowOffset,
        right: -hardShadowOffset,
        backgroundColor: colors.shadow,
    },
    firstShadow: {top: hardShadowOffset},
    lastShadow: {bottom: -hardShadowOffset},
}));
