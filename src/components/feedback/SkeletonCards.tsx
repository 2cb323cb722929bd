import type {ReactElement} from 'react';
import {useAppTheme} from '../../styles/useAppTheme';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {Skeleton} from './Skeleton';
import {SkeletonGroup} from './SkeletonGroup';

interface SkeletonCardsProps {
    count?: number;
}

/** The placeholder of cards with an illustration. */
export function SkeletonCards({count = 3}: SkeletonCardsProps): ReactElement {
    const tileSize = useAppTheme().sizes.cuisineTile.lg;
    return (
        <SkeletonGroup>
            <Stack>
                {Array.from({length: count}, (_, index) => (
                    <Card key={index} padding="md">
                        <Row gap="md">
                            <Skeleton width={tileSize} height={tileSize} radius="lg" />
                            <Stack grow gap="sm">
                                <Skeleton width="65%" height={18} />
                                <Skeleton width="45%" height={12} />
                                <Skeleton width="55%" height={12} />
                            </Stack>
                        </Row>
                    </Card>
                ))}
            </Stack>
        </SkeletonGroup>
    );
}
