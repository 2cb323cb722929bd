import type {ReactElement, ReactNode} from 'react';

import {AppText} from '../../components/AppText';
import {AvatarStack} from '../../components/AvatarStack';
import {UnsentLabel} from '../../components/feedback/UnsentLabel';
import {CuisineTile} from '../../components/illustrations/CuisineTile';
import {CardSection} from '../../components/layout/CardSection';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import type {RestaurantSummary} from '../../definitions/api';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import type {Voters} from '../../components/poll/useVoters';

/** More names move below the row, where they have the card's full width. */
const MAX_INLINE_NAME_COUNT = 3;

interface OptionHeaderProps {
    restaurant: RestaurantSummary;
    voters: Voters;
    isUnsent?: boolean;
    trailing?: ReactNode;
}

export function OptionHeader({restaurant, voters, isUnsent, trailing}: OptionHeaderProps): ReactElement {
    const isNarrow = useIsNarrowLayout();
    const isInline = voters.users.length <= MAX_INLINE_NAME_COUNT;
    const voterNames = (
        <AppText variant="secondary" color="textSecondary">
            {voters.text}
        </AppText>
    );
    return (
        <CardSection>
            <Row gap="md">
                <CuisineTile cuisine={restaurant.cuisine} size={isNarrow ? 'sm' : 'md'} />
                <Stack grow gap="xs">
                    <AppText variant="heading">{restaurant.name}</AppText>
                    <Row wrap>
                        <AvatarStack people={voters.users} />
                        {isInline && voterNames}
                    </Row>
                    {isUnsent && <UnsentLabel />}
                </Stack>
                {trailing}
            </Row>
            {!isInline && voterNames}
        </CardSection>
    );
}
