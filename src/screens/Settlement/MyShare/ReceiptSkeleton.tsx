import type {ReactElement} from 'react';

import {Skeleton} from '../../../components/feedback/Skeleton';
import {SkeletonGroup} from '../../../components/feedback/SkeletonGroup';
import {Row} from '../../../components/layout/Row';
import {DashedDivider, ReceiptFrame} from './ReceiptFrame';

const LINE_WIDTHS = ['45%', '35%', '55%'] as const;

export function ReceiptSkeleton(): ReactElement {
    return (
        <SkeletonGroup>
            <ReceiptFrame>
                <Row gap="md">
                    <Skeleton width={56} height={56} radius="lg" />
                    <Skeleton width="45%" height={20} />
                </Row>
                <DashedDivider />
                {LINE_WIDTHS.map(width => (
                    <Row key={width} justify="space-between">
                        <Skeleton width={width} height={16} />
                        <Skeleton width={48} height={16} />
                    </Row>
                ))}
                <DashedDivider />
                <Row justify="flex-end">
                    <Skeleton width={140} height={44} radius="sm" />
                </Row>
            </ReceiptFrame>
        </SkeletonGroup>
    );
}
