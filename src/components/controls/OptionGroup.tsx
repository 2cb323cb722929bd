import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

const MAX_FIXED_OPTION_COUNT = 3;

interface OptionGroupProps {
    role: 'radiogroup' | 'tablist';
    label: string;
    style: StyleProp<ViewStyle>;
    children: ReactElement[];
}

/** A row of options that scrolls when it has more than three. */
export function OptionGroup({role, label, style, children}: OptionGroupProps): ReactElement {
    const options = (
        <View role={role} aria-label={label} style={styles.options}>
            {children}
        </View>
    );
    return (
        <View style={style}>
            {children.length > MAX_FIXED_OPTION_COUNT ? (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.options}>
                    {options}
                </ScrollView>
            ) : (
                options
            )}
        </View>
    );
}

const styles = StyleSheet.create({options: {flexDirection: 'row', flexGrow: 1}});
