import type {ReactElement} from 'react';
import {makeStyles} from '../../styles/makeStyles';
import {Touchable} from '../buttons/Touchable';
import {OptionGroup} from './OptionGroup';
import {OptionLabel} from './OptionLabel';
import type {OptionProps} from './OptionProps';

export function TabStrip<Value extends string>({label, options, value, onChange}: OptionProps<Value>): ReactElement {
    const styles = useStyles();
    return (
        <OptionGroup role="tablist" label={label} style={styles.strip}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-label={option.label}
                        aria-selected={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.tab, isSelected && styles.selected]}>
                        <OptionLabel option={option} color={isSelected ? 'accentText' : 'textSecondary'} />
                    </Touchable>
                );
            })}
        </OptionGroup>
    );
}

const useStyles = makeStyles(({borderWidths, colors, sizes, spacing}) => ({
    strip: {
        paddingHorizontal: spacing.screenPadding,
        borderBottomWidth: borderWidths.divider,
        borderColor: colors.border,
    },
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: 'center',
        minHeight: sizes.segmentedControl,
        paddingHorizontal: spacing.md,
        borderBottomWidth: borderWidths.selected + borderWidths.tile,
        borderColor: 'transparent',
        outlineOffset: -borderWidths.selected,
    },
    selected: {borderColor: colors.accent},
}));
