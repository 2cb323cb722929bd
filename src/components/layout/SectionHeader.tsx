import type {ReactElement, ReactNode} from 'react';
import {makeStyles} from '../../styles/makeStyles';
import {AppText} from '../AppText';
import {Row} from './Row';
import {SecondaryContent} from './SecondaryContent';

interface SectionHeaderProps {
    title: string;
    /** `title` is for a section that contains further headings. */
    variant?: 'heading' | 'title';
    /** Secondary text, or an element such as a badge or a text button. */
    trailing?: ReactNode;
}

export function SectionHeader({title, variant = 'heading', trailing}: SectionHeaderProps): ReactElement {
    const styles = useStyles();
    return (
        <Row wrap justify="space-between" style={styles.header}>
            <AppText role="heading" variant={variant}>
                {title}
            </AppText>
            <SecondaryContent>{trailing}</SecondaryContent>
        </Row>
    );
}

// The margins move the header closer to its own section than to the previous one.
const useStyles = makeStyles(({spacing}) => ({header: {marginTop: spacing.xs, marginBottom: -spacing.xs, rowGap: 0}}));
