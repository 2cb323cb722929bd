import type {PollOption} from '../../definitions/api';
import {listVotedOptions} from '../../entities/poll';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {api} from '../../services/api/api';
import {addVote} from '../../services/outbox/operations';
import type {PollProps} from './PollProps';

type AddVolunteer = (option: PollOption) => Promise<void>;

/** Makes the current user the volunteer of an option, and votes for it if they have not voted yet. */
export function useAddVolunteer({today, poll}: PollProps): [addVolunteer: AddVolunteer, isPending: boolean] {
    const dispatch = useAppDispatch();
    const userId = useCurrentUser().id;
    const [sendRequest, isPending] = useApiMutation(api.endpoints.addVolunteer);

    async function addVolunteer({id: optionId}: PollOption): Promise<void> {
        const hasVoted = listVotedOptions(poll, userId).length > 0;
        if ((await sendRequest({optionId})) && !hasVoted) {
            dispatch(addVote(today.groupId, optionId));
        }
    }
    return [addVolunteer, isPending];
}
