import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {IconButton} from '../../components/buttons/IconButton';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {useNavigator} from '../../hooks/useNavigator';

export function ProfileHeader(): ReactElement {
    const {t} = useTranslation('profile');
    const navigator = useNavigator();
    const user = useCurrentUser();
    const isNarrow = useIsNarrowLayout();

    function showEditActions(): void {
        navigator.showActions({
            title: t('edit'),
            actions: [
                {label: t('name.title'), icon: 'user-pen', onPress: () => navigator.showSheet('NameChange')},
                {label: t('email.title'), icon: 'at-sign', onPress: () => navigator.showModal('EmailChange')},
            ],
        });
    }

    return (
        <Row gap="md">
            <Avatar size="xl" person={user} />
            <Stack grow gap="none">
                <AppText role="heading" variant={isNarrow ? 'heading' : 'title'} numberOfLines={3}>
                    {user.displayName}
                </AppText>
                <AppText variant="secondary" color="textSecondary">
                    {user.email}
                </AppText>
            </Stack>
            <IconButton icon="pencil" color="textSecondary" label={t('edit')} onPress={showEditActions} />
        </Row>
    );
}
