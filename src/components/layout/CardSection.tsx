import type {ReactElement} from 'react';
import type {Tone} from '../../styles/colors';
import {makeStyles} from '../../styles/makeStyles';
import {useSoftBackground} from '../../styles/useSoftBackground';
import {Stack, type StackProps} from './Stack';

interface CardSectionProps extends StackProps {
    tone?: Tone;
}

/** A padded block of free content in a `ListCard`. */
export function CardSection({tone, gap = 'sm', style, ...stackProps}: CardSectionProps): ReactElement {
    const styles = useStyles();
    const background = useSoftBackground(tone);
    return <Stack {...stackProps} gap={gap} style={[styles.section, background, style]} />;
}

const useStyles = makeStyles(({spacing}) => ({
    section: {paddingHorizontal: spacing.cardPadding, paddingVertical: spacing.md},
}));
