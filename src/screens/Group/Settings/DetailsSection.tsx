import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {Group} from '../../../definitions/api';
import {useNavigator} from '../../../hooks/useNavigator';
import {useLeaveGroup} from '../useLeaveGroup';

export function DetailsSection({group, isEditable}: {group: Group; isEditable?: boolean}): ReactElement {
    const {t} = useTranslation('group');
    const navigator = useNavigator();
    const [leaveGroup, isLeaving] = useLeaveGroup();
    const editName = (): void => navigator.showModal('GroupEditor', {focusedField: 'name'});
    const editAddress = (): void => navigator.showModal('GroupEditor', {focusedField: 'deliveryAddress'});
    return (
        <>
            <SectionHeader title={t('details.title')} />
            <ListCard>
                <ListItem
                    icon="building-2"
                    overline={t('details.name')}
                    title={group.name}
                    onPress={isEditable ? editName : undefined}
                />
                <ListItem
                    icon="map-pin"
                    overline={t('details.deliveryAddress')}
                    title={group.deliveryAddress ?? t('details.noAddress')}
                    onPress={isEditable ? editAddress : undefined}
                />
            </ListCard>
            <ListCard>
                <ListItem
                    icon="log-out"
                    title={t('leave.action')}
                    titleColor="error"
                    chevron={false}
                    disabled={isLeaving}
                    onPress={leaveGroup}
                />
            </ListCard>
        </>
    );
}
