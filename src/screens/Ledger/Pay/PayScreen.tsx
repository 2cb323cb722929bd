import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {QueryScreen} from '../../../components/feedback/QueryScreen';
import {Screen} from '../../../components/layout/Screen';
import type {ScreenParams} from '../../../definitions/screenParams';
import {findRequestByCreditor, getBalanceCents} from '../../../entities/ledger';
import {useFormatters} from '../../../hooks/useFormatters';
import {useHasBeenTrue} from '../../../hooks/useHasBeenTrue';
import {useNavigator} from '../../../hooks/useNavigator';
import {useTopBar} from '../../../hooks/useTopBar';
import {AmountSkeleton} from '../AmountSkeleton';
import {type CounterpartData, useCounterpartQuery} from '../useCounterpartQuery';
import {PayForm} from './PayForm';

type PayProps = CounterpartData & {error: unknown};

export function PayScreen({userId}: ScreenParams['Pay']): ReactElement {
    const {t} = useTranslation('ledger');
    const query = useCounterpartQuery(userId);
    const name = query.currentData?.names.getName(userId);
    useTopBar({title: name ? t('pay.title', {name}) : t('pay.loadingTitle')});
    return (
        <QueryScreen query={query} skeleton={<AmountSkeleton align="center" />}>
            {data => {
                const request = findRequestByCreditor(data.ledger, userId);
                return request?.status === 'marked_paid' ? (
                    <PaymentResult {...data} error={query.error} unconfirmedCents={request.amountCents} />
                ) : (
                    <UnpaidDebt {...data} error={query.error} />
                );
            }}
        </QueryScreen>
    );
}

/** The form stays when another lunch cancels the debt, so that a transfer that was already made can be reported. */
function UnpaidDebt(props: PayProps): ReactElement {
    const hasHadDebt = useHasBeenTrue(getBalanceCents(props.ledger, props.profile.id) < 0);
    return hasHadDebt ? <PayForm {...props} /> : <PaymentResult {...props} />;
}

function PaymentResult({
    profile,
    names,
    error,
    unconfirmedCents,
}: PayProps & {unconfirmedCents?: number}): ReactElement {
    const {t} = useTranslation(['ledger', 'common']);
    const {formatAmount} = useFormatters();
    const navigator = useNavigator();
    const state = unconfirmedCents ? 'waiting' : 'noDebt';
    const values = {name: names.getName(profile.id), amount: formatAmount(unconfirmedCents ?? 0)};
    return (
        <Screen footer={<PrimaryButton title={t('common:actions.done')} onPress={navigator.close} />}>
            <ConnectionBanner error={error} />
            <EmptyState
                illustration={unconfirmedCents ? 'pendingApproval' : 'allSettled'}
                title={t(`pay.${state}.title`, values)}
                message={t(`pay.${state}.message`, values)}
            />
        </Screen>
    );
}
