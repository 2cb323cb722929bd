import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CompactButton} from '../../components/buttons/CompactButton';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {Banner} from '../../components/feedback/Banner';
import {ConnectionBanner} from '../../components/feedback/ConnectionBanner';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Row} from '../../components/layout/Row';
import {Screen} from '../../components/layout/Screen';
import type {GroupSummary} from '../../definitions/api';
import {useNavigator} from '../../hooks/useNavigator';

export function FormerMemberNotice({group: {name, status}}: {group: GroupSummary}): ReactElement {
    const {t} = useTranslation(['today', 'join']);
    const navigator = useNavigator();
    const footer = (
        <PrimaryButton
            icon="wallet"
            title={t('formerMember.openLedger')}
            onPress={() => navigator.selectTab('Ledger')}
        />
    );
    return (
        <Screen footer={footer}>
            <ConnectionBanner />
            {(status === 'pending' || status === 'declined') && (
                <Banner
                    title={t(`join:request.${status}.title`)}
                    message={t(`join:request.${status}.message`, {name})}
                />
            )}
            <EmptyState
                illustration="noLunch"
                title={t('formerMember.title', {group: name})}
                message={t('formerMember.message')}
            />
            <Row wrap>
                <CompactButton
                    grow
                    title={t('formerMember.orders')}
                    onPress={() => navigator.openDetail('OrderHistory')}
                />
                <CompactButton
                    grow
                    title={t('formerMember.addGroup')}
                    onPress={() => navigator.showModal('AddGroup')}
                />
            </Row>
        </Screen>
    );
}
