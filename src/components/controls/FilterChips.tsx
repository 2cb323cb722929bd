import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {makeStyles} from '../../styles/makeStyles';
import {Touchable} from '../buttons/Touchable';
import {OptionLabel} from './OptionLabel';
import type {OptionProps} from './OptionProps';

/** A row of chips that scrolls to the edges of the screen. */
export function FilterChips<Value extends string | number | null>({
    label,
    options,
    value,
    onChange,
}: OptionProps<Value>): ReactElement {
    const styles = useStyles();
    return (
        <ScrollView
            horizontal
            role="radiogroup"
            aria-label={label}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.row}
            contentContainerStyle={styles.content}>
            {options.map(option => (
                <Touchable
                    key={String(option.value)}
                    role="radio"
                    aria-checked={option.value === value}
                    aria-label={option.label}
                    onPress={() => onChange(option.value)}
                    style={styles.target}>
                    <View style={[styles.chip, option.value === value && styles.selected]}>
                        <OptionLabel option={option} color={option.value === value ? 'onInverse' : 'textPrimary'} />
                    </View>
                </Touchable>
            ))}
        </ScrollView>
    );
}

const useStyles = makeStyles(({borderWidths, colors, radii, sizes, spacing}) => ({
    row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screenPadding, marginVertical: -spacing.xs},
    content: {gap: spacing.sm, paddingHorizontal: spacing.screenPadding},
    target: {paddingVertical: spacing.xs, borderRadius: radii.pill, outlineOffset: -borderWidths.selected},
    chip: {
        justifyContent: 'center',
        minHeight: sizes.chip,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.pill,
        borderWidth: borderWidths.card,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    selected: {borderColor: colors.surfaceInverse, backgroundColor: colors.surfaceInverse},
}));
