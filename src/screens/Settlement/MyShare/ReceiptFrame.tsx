import {type ReactElement, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import Svg, {Line, Polyline} from 'react-native-svg';

import {Stack} from '../../../components/layout/Stack';
import {makeStyles} from '../../../styles/makeStyles';
import {useAppTheme} from '../../../styles/useAppTheme';

const ZIGZAG_HEIGHT = 12;
const ZIGZAG_PERIOD = 18;
const DIVIDER_HEIGHT = 2;

/** A card with a zigzag bottom edge. */
export function ReceiptFrame({children}: {children: ReactNode}): ReactElement {
    const {borderWidths, colors} = useAppTheme();
    const styles = useStyles();
    const [width, setWidth] = useState(0);
    return (
        <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
            <Stack padding="cardPadding" style={styles.body}>
                {children}
            </Stack>
            <Svg aria-hidden width="100%" height={ZIGZAG_HEIGHT} style={styles.edge}>
                <Polyline
                    points={buildZigzagPoints(width, borderWidths.card)}
                    fill={colors.surface}
                    stroke={colors.border}
                    strokeWidth={borderWidths.card}
                />
            </Svg>
        </View>
    );
}

/** Drawn as SVG, because iOS dashes a border only if all four sides have one. */
export function DashedDivider(): ReactElement {
    const {colors} = useAppTheme();
    return (
        <Svg aria-hidden width="100%" height={DIVIDER_HEIGHT}>
            <Line
                x2="100%"
                y1="50%"
                y2="50%"
                stroke={colors.border}
                strokeWidth={DIVIDER_HEIGHT}
                strokeDasharray="6 4"
            />
        </Svg>
    );
}

/** Runs down the left border, along the bottom in whole periods, and up the right border. */
function buildZigzagPoints(width: number, strokeWidth: number): string {
    const left = strokeWidth / 2;
    const segmentCount = 2 * Math.max(1, Math.round(width / ZIGZAG_PERIOD));
    const zigzag = Array.from({length: segmentCount + 1}, (_, index) => [
        left + (index * (width - strokeWidth)) / segmentCount,
        index % 2 === 0 ? 2 * strokeWidth : ZIGZAG_HEIGHT - strokeWidth,
    ]);
    return [[left, 0], ...zigzag, [width - left, 0]].join(' ');
}

const useStyles = makeStyles(({borderWidths, colors, radii}) => ({
    body: {
        backgroundColor: colors.surface,
        borderColor: colors.border,
        borderWidth: borderWidths.card,
        borderBottomWidth: 0,
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
    },
    // The overlap prevents a gap at fractional pixel positions.
    edge: {marginTop: -1},
}));
