import type {ReactElement} from 'react';

import {Skeleton} from '../../../components/feedback/Skeleton';
import {SkeletonGroup} from '../../../components/feedback/SkeletonGroup';
import {Stack} from '../../../components/layout/Stack';

export function RestaurantSkeleton(): ReactElement {
    return (
        <SkeletonGroup>
            <Stack>
                <Skeleton height={200} radius="card" />
                <Skeleton height={64} radius="card" />
                <Skeleton width="30%" height={20} />
                <Skeleton height={192} radius="card" />
            </Stack>
        </SkeletonGroup>
    );
}
