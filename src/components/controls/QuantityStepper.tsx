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
}

export function QuantityStepper({label, value, min, max, onChange, large}: QuantityStepperProps): ReactElement {
    const {t} = useTranslation();
    const styles = useStyles();
    return (
        <Row gap="none" style={[styles.stepper, large && styles.large]}>
            <IconButton
                icon="minus"
                label={t('quantity.decrease', {name: label})}
                disabled={value <= min}
                onPress={() => onChange(value - 1)}
            />
            <AppText aria-live="polite" variant="amount" align="center" style={styles.value}>
                {value}
            </AppText>
            <IconButton
                icon="plus"
                label={t('quantity.increase', {name: label})}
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
