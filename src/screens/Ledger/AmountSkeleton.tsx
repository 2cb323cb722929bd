import type {ReactElement} from 'react';

import {Skeleton} from '../../components/feedback/Skeleton';
import {SkeletonRows} from '../../components/feedback/SkeletonRows';
import {Stack, type StackProps} from '../../components/layout/Stack';

/** A large amount above a list. */
export function AmountSkeleton({align}: Pick<StackProps, 'align'>): ReactElement {
    return (
        <>
            <Stack gap="sm" align={align}>
                <Skeleton width={100} height={16} />
                <Skeleton width={150} height={44} radius="sm" />
            </Stack>
            <SkeletonRows count={4} leading="avatar" />
        </>
    );
}
