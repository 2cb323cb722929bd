import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getTileStyle} from '../../styles/getTileStyle';
import {makeStyles} from '../../styles/makeStyles';
import {AppText} from '../AppText';
import {IconButton} from '../buttons/IconButton';
import {Row} from '../layout/Row';

interface QuantityStepperProps {
    /** What is counted. The buttons are named "One fewer: label" and "One more: label". */
    label: string;
    value: number;
    min: number;
    max: number;
    onChange: (value: number) => void;
    /** Matches the height of a primary button. */
    large?: boolean;
    /** Collapses the stepper at 0 to its plus button, with this name. That button stays mounted and keeps the focus. */
    addLabel?: string;
}

export function QuantityStepper(props: QuantityStepperProps): ReactElement {
    const {label, value, min, max, onChange, large, addLabel} = props;
    const {t} = useTranslation();
    const styles = useStyles();
    const isCollapsed = addLabel !== undefined && value === 0;
    return (
        <Row gap="none" style={!isCollapsed && [styles.stepper, large && styles.large]}>
            {!isCollapsed && (
                <>
                    <IconButton
                        icon="minus"
                        label={t('quantity.decrease', {name: label})}
                        disabled={value <= min}
                        onPress={() => onChange(value - 1)}
                    />
                    <AppText aria-live="polite" variant="amount" align="center" style={styles.value}>
                        {value}
                    </AppText>
                </>
            )}
            <IconButton
                icon="plus"
                variant={isCollapsed ? 'soft' : 'plain'}
                tone={isCollapsed ? 'accent' : 'neutral'}
                label={isCollapsed ? addLabel : t('quantity.increase', {name: label})}
                disabled={value >= max}
                onPress={() => onChange(value + 1)}
            />
        </Row>
    );
}

const useStyles = makeStyles(theme => ({
    stepper: {...getTileStyle(theme, 'md'), backgroundColor: theme.colors.surfaceMuted},
    large: {minHeight: theme.sizes.button, borderRadius: theme.radii.lg},
    value: {minWidth: theme.spacing.lg, flexShrink: 0},
}));
