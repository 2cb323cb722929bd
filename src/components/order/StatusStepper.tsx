import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {Tile} from '../Tile';
import type {OrderMode} from '../../definitions/api';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {softColors, solidColors} from '../../styles/colors';
import {makeStyles} from '../../styles/makeStyles';
import {useAppTheme} from '../../styles/useAppTheme';

const NODE_SIZE = 28;
const STATUSES = ['collecting', 'locked', 'ordered', 'delivered', 'settled'] as const;
const ICONS = {
    collecting: 'shopping-bag',
    locked: 'lock',
    ordered: 'phone',
    delivered: 'bike',
    settled: 'euro',
} as const;

interface StatusStepperProps {
    status: (typeof STATUSES)[number];
    mode: OrderMode;
}

/** A narrow layout has no room for five labels, so it names only the current status. */
export function StatusStepper({status, mode}: StatusStepperProps): ReactElement {
    const {t} = useTranslation(['today', 'order']);
    const styles = useStyles();
    const isNarrow = useIsNarrowLayout();
    const currentIndex = STATUSES.indexOf(status);
    const label = t('order.progress', {
        status: t(`order:status.${status}`),
        step: currentIndex + 1,
        total: STATUSES.length,
    });
    return (
        <Stack accessible role="img" aria-label={label} gap="xs" style={styles.stepper}>
            <Row gap="none" align="flex-start">
                {STATUSES.map((step, index) => (
                    <Stack key={step} grow gap="xs">
                        <Row gap="xs">
                            <Connector targetIndex={index} currentIndex={currentIndex} />
                            <StepNode
                                icon={step === 'delivered' && mode === 'pickup' ? 'footprints' : ICONS[step]}
                                isCompleted={index < currentIndex}
                                isCurrent={step === status}
                            />
                            <Connector targetIndex={index + 1} currentIndex={currentIndex} />
                        </Row>
                        {!isNarrow && (
                            <AppText
                                variant="caption"
                                align="center"
                                color={step === status ? 'accentText' : 'textSecondary'}
                                numberOfLines={1}
                                adjustsFontSizeToFit>
                                {t(`order:status.${step}`)}
                            </AppText>
                        )}
                    </Stack>
                ))}
            </Row>
            {isNarrow && (
                <AppText variant="caption" align="center" color="accentText">
                    {label}
                </AppText>
            )}
        </Stack>
    );
}

function StepNode({
    icon,
    isCompleted,
    isCurrent,
}: {
    icon: IconName;
    isCompleted: boolean;
    isCurrent: boolean;
}): ReactElement {
    const {colors} = useAppTheme();
    const {background, foreground} = isCurrent ? solidColors.accent : softColors[isCompleted ? 'accent' : 'neutral'];
    return (
        <Tile size={NODE_SIZE} radius="pill" tint={colors[background]}>
            <Icon name={isCompleted ? 'check' : icon} size="sm" color={foreground} />
        </Tile>
    );
}

/** Half of the line that leads to the step at `targetIndex`. Before the first and after the last step it is a spacer. */
function Connector({targetIndex, currentIndex}: {targetIndex: number; currentIndex: number}): ReactElement {
    const styles = useStyles();
    const isBetweenSteps = targetIndex > 0 && targetIndex < STATUSES.length;
    const colorStyle = targetIndex <= currentIndex ? styles.completed : styles.upcoming;
    return <View style={[styles.connector, isBetweenSteps && colorStyle]} />;
}

const useStyles = makeStyles(({borderWidths, colors, spacing}) => ({
    stepper: {paddingVertical: spacing.md, paddingHorizontal: spacing.sm},
    connector: {flex: 1, height: borderWidths.selected},
    completed: {backgroundColor: colors.accent},
    upcoming: {backgroundColor: colors.border},
}));
