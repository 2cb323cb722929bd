import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Amount} from '../../../components/Amount';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {Icon} from '../../../components/Icon';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';
import type {PaymentRequest} from '../../../definitions/api';
import type {UserNames} from '../../../hooks/useUserNames';

export function UnconfirmedPayment({request, names}: {request: PaymentRequest; names: UserNames}): ReactElement {
    const {t} = useTranslation('ledger');
    const name = names.getName(request.creditorId);
    return (
        <Stack gap="xxl" padding="lg" align="center" justify="center" style={styles.container}>
            <Card padding="xxl" align="center">
                <Row gap="lg">
                    <Avatar person={names.getUser(request.debtorId)} size="xl" />
                    <Icon name="move-right" size="lg" color="textSecondary" />
                    <Avatar person={names.getUser(request.creditorId)} size="xl" />
                </Row>
                <Amount variant="amountHero" cents={request.amountCents} />
                <Badge tone="warning" icon="clock" text={t('requests.unconfirmed')} />
            </Card>
            <Stack gap="sm">
                <AppText role="heading" variant="title" align="center">
                    {t('pay.waiting.title', {name})}
                </AppText>
                <AppText color="textSecondary" align="center">
                    {t('pay.waiting.message', {name})}
                </AppText>
            </Stack>
        </Stack>
    );
}

const styles = StyleSheet.create({container: {flexGrow: 1}});
