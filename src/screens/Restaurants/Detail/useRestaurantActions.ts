import {useTranslation} from 'react-i18next';

import type {GroupSummary, Restaurant} from '../../../definitions/api';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useModerationActions} from '../../../hooks/useModerationActions';
import {useNavigator} from '../../../hooks/useNavigator';
import {api} from '../../../services/api/api';
import {selectAccessibleGroups} from '../../../store/selectors';

/** Returns a function that opens a restaurant's action list. */
export function useRestaurantActions(): (restaurant: Restaurant) => void {
    const {t} = useTranslation(['restaurants', 'common']);
    const navigator = useNavigator();
    const groups = useAppSelector(selectAccessibleGroups);
    const listModerationActions = useModerationActions();
    const [copyRestaurant] = useApiMutation(api.endpoints.copyRestaurant);
    const [archiveRestaurant] = useApiMutation(api.endpoints.archiveRestaurant);
    const [restoreRestaurant] = useApiMutation(api.endpoints.restoreRestaurant);

    async function copyToGroup({id: restaurantId, name}: Restaurant, group: GroupSummary): Promise<void> {
        if (await copyRestaurant({restaurantId, restaurantCopyInput: {targetGroupId: group.id}})) {
            navigator.showSnackbar({message: t('share.done', {name, group: group.name})});
        }
    }

    function chooseTargetGroup(restaurant: Restaurant): void {
        const targetGroups = groups.filter(({id, status}) => status === 'active' && id !== restaurant.groupId);
        if (targetGroups.length === 0) {
            navigator.showSnackbar({message: t('share.noGroup')});
            return;
        }
        navigator.showActions({
            title: t('share.title'),
            actions: targetGroups.map(group => ({
                label: group.name,
                icon: 'users',
                onPress: () => copyToGroup(restaurant, group),
            })),
        });
    }

    async function confirmArchiving({id: restaurantId, name}: Restaurant): Promise<void> {
        const isConfirmed = await navigator.confirm({
            title: t('archive.title', {name}),
            message: t('archive.message'),
            confirmLabel: t('archive.action'),
            destructive: true,
        });
        if (isConfirmed && (await archiveRestaurant({restaurantId}))) {
            navigator.close();
            navigator.showSnackbar({
                message: t('archive.done', {name}),
                action: {label: t('common:actions.undo'), onPress: () => restoreRestaurant({restaurantId})},
            });
        }
    }

    return restaurant =>
        navigator.showActions({
            title: restaurant.name,
            actions: [
                {label: t('share.action'), icon: 'copy', onPress: () => chooseTargetGroup(restaurant)},
                ...listModerationActions({
                    targetType: 'restaurant',
                    targetId: restaurant.id,
                    text: restaurant.name,
                    author: null,
                }),
                {
                    label: t('archive.action'),
                    icon: 'archive',
                    destructive: true,
                    onPress: () => confirmArchiving(restaurant),
                },
            ],
        });
}
