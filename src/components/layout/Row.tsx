import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Stack, type StackProps} from './Stack';

interface RowProps extends StackProps {
    /** Moves children to the next line when they do not fit, as with long translations or large text. */
    wrap?: boolean;
}

export function Row({gap = 'sm', align = 'center', wrap, style, ...stackProps}: RowProps): ReactElement {
    return <Stack {...stackProps} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}, wrap: {flexWrap: 'wrap'}});
