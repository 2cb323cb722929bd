import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../components/feedback/Banner';
import {useApiMutation} from '../../hooks/useApiMutation';
import {api} from '../../services/api/api';

export function NoOrdererBanner({orderId}: {orderId: string}): ReactElement {
    const {t} = useTranslation('order');
    const [claimOrder] = useApiMutation(api.endpoints.claimOrder);
    return (
        <Banner
            tone="warning"
            title={t('noOrderer.title')}
            message={t('noOrderer.message')}
            action={{label: t('steps.claim'), onPress: () => claimOrder({orderId})}}
        />
    );
}
