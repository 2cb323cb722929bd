import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CompactButton} from '../../components/buttons/CompactButton';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Row} from '../../components/layout/Row';
import {Screen} from '../../components/layout/Screen';
import {useNavigator} from '../../hooks/useNavigator';

export function FormerMemberNotice({groupName}: {groupName: string}): ReactElement {
    const {t} = useTranslation('today');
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
            <EmptyState
                illustration="noLunch"
                title={t('formerMember.title', {group: groupName})}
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
