import type {MemberUpdate} from '../../../definitions/api';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useNavigator} from '../../../hooks/useNavigator';
import {api} from '../../../services/api/api';

type UpdateMember = (memberUpdate: MemberUpdate, successMessage: string) => Promise<void>;

export function useMemberUpdate(userId: string): [updateMember: UpdateMember, isPending: boolean] {
    const navigator = useNavigator();
    const {id: groupId} = useCurrentGroup();
    const [sendUpdate, isPending] = useApiMutation(api.endpoints.updateMember);
    const updateMember: UpdateMember = async (memberUpdate, successMessage) => {
        if (await sendUpdate({groupId, userId, memberUpdate})) {
            navigator.showSnackbar({message: successMessage});
        }
    };
    return [updateMember, isPending];
}
