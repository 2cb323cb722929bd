import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {Screen} from '../../../components/layout/Screen';
import {ScreenIntro} from '../../../components/layout/ScreenIntro';
import {useAppDispatch} from '../../../hooks/useAppDispatch';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';
import {deleteAccount} from '../../../services/account/deleteAccount';
import {selectAccessibleGroups} from '../../../store/selectors';

export function DeletionConfirmation(): ReactElement {
    const {t} = useTranslation('profile', {keyPrefix: 'deletion'});
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const {email} = useCurrentUser();
    const isAdmin = useAppSelector(selectAccessibleGroups).some(group => group.role === 'admin');
    const deletion = useAsyncAction(async () => {
        await dispatch(deleteAccount());
        navigator.showSnackbar({message: t('done')});
    });

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await navigator.confirm({
            title: t('confirm.title'),
            message: t('confirm.message', {email}),
            confirmLabel: t('confirm.action'),
            destructive: true,
        });
        if (isConfirmed) {
            await deletion.runAction();
        }
    }

    return (
        <Screen
            footer={
                <PrimaryButton tone="error" title={t('submit')} busy={deletion.isPending} onPress={confirmDeletion} />
            }
            footerError={deletion.errorMessage}>
            <ScreenIntro icon="trash-2" tone="error" title={t('ready.title')} message={t('ready.message')} />
            <ListCard>
                <ListItem icon="eraser" title={t('erased.title')} subtitle={t('erased.detail')} />
                <ListItem icon="users" title={t('kept.title')} subtitle={t('kept.detail')} />
                {isAdmin && <ListItem icon="shield" title={t('admin.title')} subtitle={t('admin.detail')} />}
            </ListCard>
            <ListCard>
                <ListItem icon="download" title={t('exportFirst')} onPress={() => navigator.showSheet('DataExport')} />
            </ListCard>
        </Screen>
    );
}
