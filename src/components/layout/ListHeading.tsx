import type {ReactElement} from 'react';

import {makeStyles} from '../../styles/makeStyles';
import {AppText} from '../AppText';

interface ListHeadingProps {
    title: string;
    isFirst: boolean;
}

/** The heading above a group of `CardRow`s in a virtualized list. */
export function ListHeading({title, isFirst}: ListHeadingProps): ReactElement {
    const styles = useStyles();
    return (
        <AppText role="heading" variant="heading" style={[styles.heading, !isFirst && styles.belowCard]}>
            {title}
        </AppText>
    );
}

const useStyles = makeStyles(({spacing}) => ({
    heading: {paddingBottom: spacing.sm},
    belowCard: {paddingTop: spacing.lg},
}));
