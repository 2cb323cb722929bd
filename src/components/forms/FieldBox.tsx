import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles} from '../../styles/makeStyles';
import {Icon, type IconName} from '../Icon';
import {Row} from '../layout/Row';

interface FieldBoxProps {
    icon?: IconName;
    compact?: boolean;
    isFocused?: boolean;
    hasError: boolean;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** The outlined box of an input. Its border is a separate layer, so a wider one does not move the text. */
export function FieldBox({icon, compact, isFocused, hasError, disabled, style, children}: FieldBoxProps): ReactElement {
    const styles = useStyles();
    return (
        <Row gap="none" style={[compact ? styles.compact : styles.regular, style]}>
            <View
                style={[
                    StyleSheet.absoluteFill,
                    styles.border,
                    isFocused && styles.focused,
                    hasError && styles.invalid,
                    disabled && styles.disabled,
                ]}
            />
            {icon && (
                <View style={styles.icon}>
                    <Icon name={icon} color="textSecondary" />
                </View>
            )}
            {children}
        </Row>
    );
}

const useStyles = makeStyles(({borderWidths, colors, radii, sizes, spacing}) => ({
    regular: {minHeight: sizes.textField},
    compact: {minHeight: sizes.searchField},
    border: {
        borderRadius: radii.md,
        borderWidth: borderWidths.input,
        borderColor: colors.borderStrong,
        backgroundColor: colors.surface,
    },
    focused: {borderWidth: borderWidths.selected, borderColor: colors.accent},
    invalid: {borderWidth: borderWidths.selected, borderColor: colors.error},
    disabled: {borderColor: colors.border, backgroundColor: colors.disabled},
    icon: {marginLeft: spacing.md, marginRight: -spacing.xs},
}));
