import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {CuisineTile} from '../../../components/illustrations/CuisineTile';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {SecondaryContent} from '../../../components/layout/SecondaryContent';
import {Stack} from '../../../components/layout/Stack';
import type {Order} from '../../../definitions/api';
import {getArrivalProgress} from '../../../entities/orderArrival';

export function ArrivalProgressCard({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('arrival');
    const isSettled = order.status === 'settled';
    const {checkedCount, totalCount} = getArrivalProgress(order.items);
    return (
        <Card gap="sm">
            <Row gap="md">
                <Stack grow gap="none">
                    <AppText role="heading" variant="title">
                        {t(isSettled ? 'settledHeading' : 'heading')}
                    </AppText>
                    <SecondaryContent>{t(isSettled ? 'settledExplanation' : 'explanation')}</SecondaryContent>
                </Stack>
                <CuisineTile cuisine={order.restaurant.cuisine} size="md" />
            </Row>
            <Row gap="md">
                <Stack grow>
                    <ProgressBar
                        label={t('progressLabel')}
                        progress={checkedCount / totalCount}
                        color={checkedCount === totalCount ? 'positive' : 'accent'}
                    />
                </Stack>
                <AppText variant="label" aria-live="polite">
                    {t('progress', {checked: checkedCount, total: totalCount})}
                </AppText>
            </Row>
        </Card>
    );
}
