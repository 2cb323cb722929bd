import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../styles/colors';
import type {TextVariant} from '../styles/typography';
import {Amount} from './Amount';
import {AppText} from './AppText';
import {Row} from './layout/Row';

interface AmountRowProps {
    title: string;
    /** Follows the title in the secondary colour, such as the note of a dish. */
    detail?: string | null;
    cents: number;
    variant?: TextVariant;
    color?: ColorName;
}

/** One line of a bill. */
export function AmountRow({title, detail, cents, variant = 'body', color}: AmountRowProps): ReactElement {
    return (
        <Row accessible gap="md" align="flex-start" justify="space-between">
            <AppText variant={variant} color={color} style={styles.title}>
                {title}
                {detail ? <AppText color="textSecondary">{` · ${detail}`}</AppText> : null}
            </AppText>
            <Amount cents={cents} variant={variant} color={color} />
        </Row>
    );
}

// Lets a browser break a long word instead of pushing the amount out of the row.
const styles = StyleSheet.create({title: {minWidth: 0}});
