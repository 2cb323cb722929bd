import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {CompactButton} from '../../../components/buttons/CompactButton';
import {IconLabel} from '../../../components/IconLabel';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {Order} from '../../../definitions/api';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useCallPhone} from '../../../hooks/useCallPhone';
import {useCopyText} from '../../../hooks/useCopyText';
import {selectServerToday} from '../../../store/selectors';
import {useOrderText} from '../useOrderText';

/** Shows the text that the restaurant gets, to copy it or to read it out on the phone. */
export function OrderTextCard({order}: {order: Order}): ReactElement {
    const {t} = useTranslation(['order', 'common']);
    const orderText = useOrderText(order);
    const copyText = useCopyText();
    const callPhone = useCallPhone();
    const hasAddress = useAppSelector(state => Boolean(selectServerToday(state)?.deliveryAddress));
    const {phone} = order.restaurant;
    return (
        <>
            <SectionHeader title={t('text.title')} />
            <Card>
                <AppText selectable>{orderText}</AppText>
                {order.mode === 'delivery' && !hasAddress && <IconLabel icon="info" text={t('text.addressHint')} />}
                <Row wrap>
                    <CompactButton
                        grow
                        icon="copy"
                        title={t('common:actions.copy')}
                        label={t('commands.copyText')}
                        onPress={() => copyText(orderText)}
                    />
                    {phone ? (
                        <CompactButton
                            grow
                            icon="phone"
                            title={t('text.call')}
                            label={t('commands.callRestaurant')}
                            onPress={() => callPhone(phone)}
                        />
                    ) : null}
                </Row>
            </Card>
        </>
    );
}
