import type {ReactElement, ReactNode} from 'react';

import {AppText} from '../../components/AppText';
import {Illustration} from '../../components/illustrations/Illustration';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import type {Cuisine} from '../../definitions/api';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {useAppTheme} from '../../styles/useAppTheme';

interface CuisineCardProps {
    cuisine: Cuisine;
    title: string;
    message?: string;
    children?: ReactNode;
}

/** A heading on the cuisine's tint, beside its illustration. */
export function CuisineCard({cuisine, title, message, children}: CuisineCardProps): ReactElement {
    const {cuisineTints, sizes} = useAppTheme();
    const isNarrow = useIsNarrowLayout();
    return (
        <Card tint={cuisineTints[cuisine]}>
            <Row gap="md">
                <Stack grow gap="sm">
                    <Stack gap="xxs">
                        <AppText role="heading" variant={isNarrow ? 'heading' : 'title'}>
                            {title}
                        </AppText>
                        {message ? <AppText variant="secondary">{message}</AppText> : null}
                    </Stack>
                    {children ? <Row>{children}</Row> : null}
                </Stack>
                <Illustration name={cuisine} width={sizes.cuisineTile.lg} />
            </Row>
        </Card>
    );
}
