import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {IconLabel} from '../../../components/IconLabel';
import {CardSection} from '../../../components/layout/CardSection';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {Row} from '../../../components/layout/Row';
import {SecondaryContent} from '../../../components/layout/SecondaryContent';
import {Stack} from '../../../components/layout/Stack';
import {LabeledAmount} from '../../../components/money/LabeledAmount';
import {getBalanceCents, listPairRequests} from '../../../entities/ledger';
import {findBankAccount} from '../../../entities/transfer';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';
import {BankAccountRows} from '../BankAccountRows';
import {PaymentRequestRow} from '../PaymentRequestRow';
import type {CounterpartData} from '../useCounterpartQuery';

export function ProfileHeader({profile, ledger, names}: CounterpartData): ReactElement {
    const {t} = useTranslation(['ledger', 'common']);
    const isOwnProfile = useCurrentUser().id === profile.id;
    // The server hides all roles from a former member.
    const isViewerActive = useCurrentGroup().status === 'active';
    const name = names.getName(profile.id);
    const balanceCents = getBalanceCents(ledger, profile.id);
    const account = profile.paymentDetails && findBankAccount(profile.paymentDetails);
    return (
        <>
            <ListCard>
                <Row gap="md" padding="cardPadding">
                    <Avatar person={profile} size="xl" />
                    <Stack grow gap="none">
                        <AppText role="heading" variant="title">
                            {profile.displayName ?? t('common:formerMember')}
                        </AppText>
                        <SecondaryContent>
                            {isViewerActive && t(`profile.roles.${profile.role ?? 'former'}`)}
                        </SecondaryContent>
                    </Stack>
                </Row>
                {!isOwnProfile && <PairBalance name={name} cents={balanceCents} />}
                {!isOwnProfile &&
                    listPairRequests(ledger, profile.id).map(request => (
                        <PaymentRequestRow key={request.id} request={request} names={names} />
                    ))}
            </ListCard>
            {balanceCents > 0 && <CreditorActions userId={profile.id} />}
            {account && (
                <>
                    <ListCard>
                        <BankAccountRows account={account} />
                    </ListCard>
                    <IconLabel centered icon="lock" text={t('pay.privacy', {name})} />
                </>
            )}
        </>
    );
}

function PairBalance({name, cents}: {name: string; cents: number}): ReactElement {
    const {t} = useTranslation('ledger');
    const tone = cents < 0 ? 'negative' : 'positive';
    return (
        <CardSection tone={tone}>
            {cents === 0 ? (
                <IconLabel icon="circle-check" variant="bodyStrong" color={tone} text={t('pairBalance.zero', {name})} />
            ) : (
                <LabeledAmount large label={t(`pairBalance.${tone}`, {name})} cents={Math.abs(cents)} color={tone} />
            )}
        </CardSection>
    );
}

function CreditorActions({userId}: {userId: string}): ReactElement {
    const {t} = useTranslation('ledger');
    const navigator = useNavigator();
    return (
        <ListCard>
            <ListItem
                icon="banknote"
                title={t('debtReduction.cash.title')}
                onPress={() => navigator.showSheet('DebtReduction', {userId, kind: 'cash'})}
            />
            <ListItem
                icon="gift"
                title={t('debtReduction.writeOff.title')}
                onPress={() => navigator.showSheet('DebtReduction', {userId, kind: 'writeOff'})}
            />
        </ListCard>
    );
}
