import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {z} from 'zod';

import {useApiMutation} from '../../hooks/useApiMutation';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {api} from '../../services/api/api';
import {limits} from '../../services/api/generated/limits';
import {createTextSchema} from '../forms/fieldSchemas';

const displayNameSchema = z.object({displayName: createTextSchema(limits.nameLength)});

export interface DisplayNameForm extends Pick<
    UseFormReturn<z.infer<typeof displayNameSchema>>,
    'control' | 'formState'
> {
    submitForm: () => Promise<void>;
}

/** A failed save is reported as the form's root error. */
export function useDisplayNameForm(onSaved?: () => void): DisplayNameForm {
    const {displayName} = useCurrentUser();
    const {control, handleSubmit, setError, formState} = useForm({
        resolver: zodResolver(displayNameSchema),
        defaultValues: {displayName},
    });
    const [updateUser] = useApiMutation(api.endpoints.updateCurrentUser, {
        onError: message => setError('root', {message}),
    });
    const submitForm = handleSubmit(async userUpdate => {
        if (await updateUser({userUpdate})) {
            onSaved?.();
        }
    });
    return {control, formState, submitForm};
}
