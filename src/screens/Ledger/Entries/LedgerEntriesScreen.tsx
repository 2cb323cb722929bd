import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {Screen} from '../../../components/layout/Screen';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useNavigator} from '../../../hooks/useNavigator';
import {useTopBar} from '../../../hooks/useTopBar';
import {useLedgerQuery} from '../useLedgerQuery';
import {EntryList} from './EntryList';

export function LedgerEntriesScreen(): ReactElement {
    const {t} = useTranslation('ledger');
    const navigator = useNavigator();
    const {error, refetch} = useLedgerQuery();
    useTopBar({title: t('entries.title'), subtitle: useCurrentGroup().name});
    const header = (
        <>
            <ConnectionBanner error={error} />
            <ListCard>
                <ListItem icon="utensils" title={t('pastLunches')} onPress={() => navigator.push('OrderHistory')} />
            </ListCard>
            <SectionHeader title={t('entries.all')} trailing={t('entries.legend')} />
        </>
    );
    return (
        <Screen scroll={false}>
            <EntryList header={header} onRefresh={refetch} />
        </Screen>
    );
}
