import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SecondaryButton} from '../../components/buttons/SecondaryButton';
import {ToggleRow} from '../../components/controls/ToggleRow';
import {GroupTile} from '../../components/group/GroupTile';
import {JoinRequestRow} from '../../components/group/JoinRequestRow';
import {ListCard} from '../../components/layout/ListCard';
import {BottomSheet} from '../../components/overlays/BottomSheet';
import {hasJoinRequest} from '../../entities/membership';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {useNavigator} from '../../hooks/useNavigator';
import {usePolling} from '../../hooks/usePolling';
import {api} from '../../services/api/api';
import {selectAccessibleGroups, selectGroups} from '../../store/selectors';
import {selectGroup} from '../../store/settingsSlice';

export function GroupSwitcherScreen(): ReactElement {
    const {t} = useTranslation(['group', 'join']);
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const currentGroup = useCurrentGroup();
    const groups = useAppSelector(selectAccessibleGroups);
    const requestedGroups = useAppSelector(selectGroups)?.filter(hasJoinRequest) ?? [];
    usePolling(api.endpoints.listGroups.useQuerySubscription());

    function switchGroup(groupId: string): void {
        if (groupId === currentGroup.id) {
            navigator.close();
            return;
        }
        navigator.confirmDiscard(() => {
            dispatch(selectGroup(groupId));
            navigator.close();
        });
    }

    const openJoin = (): void => navigator.showModal('AddGroup');
    return (
        <BottomSheet
            title={t('switcher.title')}
            footer={<SecondaryButton icon="plus" title={t('switcher.add')} onPress={openJoin} />}
            onClose={navigator.requestClose}>
            <ListCard>
                {groups.map(({id, name, status, memberCount}) => (
                    <ToggleRow
                        key={id}
                        type="radio"
                        leading={<GroupTile groupId={id} />}
                        title={name}
                        subtitle={
                            status === 'active'
                                ? t('join:memberCount', {count: memberCount})
                                : t('switcher.formerGroup')
                        }
                        checked={id === currentGroup.id}
                        onChange={() => switchGroup(id)}
                    />
                ))}
                {requestedGroups.map(group => (
                    <JoinRequestRow key={group.id} group={group} onPress={openJoin} />
                ))}
            </ListCard>
        </BottomSheet>
    );
}
