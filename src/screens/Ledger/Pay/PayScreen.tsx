import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {QueryScreen} from '../../../components/feedback/QueryScreen';
import {Screen} from '../../../components/layout/Screen';
import type {ScreenParams} from '../../../definitions/screenParams';
import {findRequestByCreditor, getBalanceCents} from '../../../entities/ledger';
import {useHasBeenTrue} from '../../../hooks/useHasBeenTrue';
import {useNavigator} from '../../../hooks/useNavigator';
import {useTopBar} from '../../../hooks/useTopBar';
import {AmountSkeleton} from '../AmountSkeleton';
import {type CounterpartData, useCounterpartQuery} from '../useCounterpartQuery';
import {PayForm} from './PayForm';
import {UnconfirmedPayment} from './UnconfirmedPayment';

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
                    <ResultScreen error={query.error}>
                        <UnconfirmedPayment
                            request={request}
                            names={data.names}
                            details={data.profile.paymentDetails}
                        />
                    </ResultScreen>
                ) : (
                    <UnpaidDebt {...data} error={query.error} />
                );
            }}
        </QueryScreen>
    );
}

/** The form stays when another lunch cancels the debt, so that a transfer that was already made can be reported. */
function UnpaidDebt(props: CounterpartData & {error: unknown}): ReactElement {
    const {t} = useTranslation('ledger');
    const {profile, ledger, names, error} = props;
    const hasHadDebt = useHasBeenTrue(getBalanceCents(ledger, profile.id) < 0);
    if (hasHadDebt) {
        return <PayForm {...props} />;
    }
    return (
        <ResultScreen error={error}>
            <EmptyState
                illustration="allSettled"
                title={t('pay.noDebt.title')}
                message={t('pay.noDebt.message', {name: names.getName(profile.id)})}
            />
        </ResultScreen>
    );
}

function ResultScreen({error, children}: {error: unknown; children: ReactElement}): ReactElement {
    const {t} = useTranslation();
    const navigator = useNavigator();
    return (
        <Screen footer={<PrimaryButton title={t('actions.done')} onPress={navigator.close} />}>
            <ConnectionBanner error={error} />
            {children}
        </Screen>
    );
}
