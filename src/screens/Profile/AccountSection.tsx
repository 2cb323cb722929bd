import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../components/layout/ListCard';
import {ListItem} from '../../components/layout/ListItem';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {useNavigator} from '../../hooks/useNavigator';
import {useSignOut} from '../../hooks/useSignOut';

export function AccountSection(): ReactElement {
    const {t} = useTranslation(['profile', 'help']);
    const navigator = useNavigator();
    const signOut = useSignOut();
    return (
        <>
            <SectionHeader title={t('sections.account')} />
            <ListCard>
                <ListItem icon="life-buoy" title={t('help:title')} onPress={() => navigator.openDetail('Help')} />
                <ListItem icon="download" title={t('export.title')} onPress={() => navigator.showSheet('DataExport')} />
                <ListItem icon="log-out" title={t('signOut')} chevron={false} onPress={signOut} />
                <ListItem
                    icon="trash-2"
                    title={t('deletion.title')}
                    titleColor="error"
                    onPress={() => navigator.openDetail('AccountDeletion')}
                />
            </ListCard>
        </>
    );
}
