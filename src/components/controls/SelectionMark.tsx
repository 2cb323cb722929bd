import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../../styles/makeStyles';
import {Icon} from '../Icon';

interface SelectionMarkProps {
    shape: 'checkbox' | 'radio';
    checked: boolean;
    disabled?: boolean;
}

/** The drawing of a checkbox or a radio button. The pressable around it carries role and state. */
export function SelectionMark({shape, checked, disabled}: SelectionMarkProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.mark, styles[shape], checked && styles.checked, disabled && styles.disabled]}>
            {checked && <Icon name="check" size="sm" color={disabled ? 'onDisabled' : 'onAccent'} />}
        </View>
    );
}

const useStyles = makeStyles(({borderWidths, colors, isPixelated, radii, sizes}) => ({
    mark: {
        width: sizes.checkbox,
        height: sizes.checkbox,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: borderWidths.selected,
        borderColor: colors.borderStrong,
        backgroundColor: colors.surface,
    },
    checkbox: {borderRadius: radii.sm},
    radio: {borderRadius: radii.pill},
    checked: {backgroundColor: colors.accent, borderColor: isPixelated ? colors.border : colors.accent},
    disabled: {backgroundColor: colors.disabled, borderColor: colors.border},
}));
