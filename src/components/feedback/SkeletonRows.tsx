import {Fragment, type ReactElement} from 'react';
import {useAppTheme} from '../../styles/useAppTheme';
import {Card} from '../layout/Card';
import {CardSection} from '../layout/CardSection';
import {Divider} from '../layout/Divider';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {Skeleton} from './Skeleton';
import {SkeletonGroup} from './SkeletonGroup';

const TITLE_WIDTHS = ['60%', '45%', '70%', '50%'] as const;

interface SkeletonRowsProps {
    count?: number;
    leading?: 'avatar' | 'tile';
}

/** The placeholder of a `ListCard`. */
export function SkeletonRows({count = 5, leading}: SkeletonRowsProps): ReactElement {
    const {sizes} = useAppTheme();
    return (
        <Card padding="none">
            <SkeletonGroup>
                {Array.from({length: count}, (_, index) => (
                    <Fragment key={index}>
                        {index > 0 && <Divider />}
                        <CardSection>
                            <Row gap="md">
                                {leading && (
                                    <Skeleton
                                        width={sizes.avatar.lg}
                                        height={sizes.avatar.lg}
                                        radius={leading === 'avatar' ? 'pill' : 'md'}
                                    />
                                )}
                                <Stack grow gap="sm">
                                    <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={16} />
                                    <Skeleton width="22%" height={12} />
                                </Stack>
                                {!leading && (
                                    <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius="md" />
                                )}
                            </Row>
                        </CardSection>
                    </Fragment>
                ))}
            </SkeletonGroup>
        </Card>
    );
}
