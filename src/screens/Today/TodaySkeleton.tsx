import type {ReactElement} from 'react';

import {Skeleton} from '../../components/feedback/Skeleton';
import {SkeletonGroup} from '../../components/feedback/SkeletonGroup';
import {ListCard} from '../../components/layout/ListCard';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import {useAppTheme} from '../../styles/useAppTheme';

const NAME_WIDTHS = ['70%', '55%', '62%'] as const;

export function TodaySkeleton(): ReactElement {
    const {sizes} = useAppTheme();
    const tileSize = sizes.cuisineTile.lg;
    return (
        <SkeletonGroup>
            <Stack gap="lg">
                <Row gap="lg">
                    <Stack grow gap="sm">
                        <Skeleton width="70%" height={28} />
                        <Skeleton width="85%" height={28} />
                    </Stack>
                    <Skeleton width="33%" height={tileSize} radius="lg" />
                </Row>
                <ListCard>
                    {NAME_WIDTHS.map(width => (
                        <Row key={width} gap="md" padding="md">
                            <Skeleton width={tileSize} height={tileSize} radius="lg" />
                            <Stack grow gap="sm">
                                <Skeleton width={width} height={18} />
                                <Skeleton width="40%" height={12} />
                            </Stack>
                        </Row>
                    ))}
                </ListCard>
                <Skeleton height={sizes.listItemTwoLine} radius="card" />
            </Stack>
        </SkeletonGroup>
    );
}
