import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {SkeletonCards} from '../../components/feedback/SkeletonCards';
import {createOptionalTextSchema, createTextSchema} from '../../components/forms/fieldSchemas';
import {FormTextField} from '../../components/forms/FormTextField';
import {Screen} from '../../components/layout/Screen';
import type {Group} from '../../definitions/api';
import type {ScreenParams} from '../../definitions/screenParams';
import {getChangedSettings} from '../../entities/groupDraft';
import {useDiscardConfirmation} from '../../hooks/useDiscardConfirmation';
import {useFormMutation} from '../../hooks/useFormMutation';
import {useGroupQuery} from '../../hooks/useGroupQuery';
import {useNavigator} from '../../hooks/useNavigator';
import {useTopBar} from '../../hooks/useTopBar';
import {api} from '../../services/api/api';
import {limits} from '../../services/api/generated/limits';

const schema = z.object({
    name: createTextSchema(limits.nameLength),
    deliveryAddress: createOptionalTextSchema(limits.noteLength),
});

export function GroupEditorScreen({focusedField}: ScreenParams['GroupEditor']): ReactElement {
    const {t} = useTranslation('group');
    useTopBar({title: t('editor.title')});
    return (
        <QueryScreen query={useGroupQuery()} skeleton={<SkeletonCards count={2} />}>
            {group => <GroupForm group={group} focusedField={focusedField} />}
        </QueryScreen>
    );
}

function GroupForm({group, focusedField}: ScreenParams['GroupEditor'] & {group: Group}): ReactElement {
    const {t} = useTranslation(['group', 'common']);
    const navigator = useNavigator();
    const [initialGroup] = useState(group);
    const [updateGroup, isPending, error] = useFormMutation(api.endpoints.updateGroup);
    const {control, handleSubmit, formState, setFocus} = useForm({
        resolver: zodResolver(schema),
        defaultValues: {name: group.name, deliveryAddress: group.deliveryAddress ?? ''},
    });
    useDiscardConfirmation(formState.isDirty);

    const submitForm = handleSubmit(async values => {
        if (await updateGroup({groupId: group.id, groupUpdate: getChangedSettings(initialGroup, values)})) {
            navigator.close();
        }
    });

    return (
        <Screen
            footer={<PrimaryButton title={t('common:actions.save')} busy={isPending} onPress={submitForm} />}
            footerError={error}>
            <FormTextField
                control={control}
                name="name"
                label={t('details.name')}
                autoFocus={focusedField === 'name'}
                autoCapitalize="words"
                autoComplete="off"
                enterKeyHint="next"
                onSubmitEditing={() => setFocus('deliveryAddress')}
            />
            <FormTextField
                control={control}
                name="deliveryAddress"
                label={t('details.deliveryAddress')}
                hint={t('editor.deliveryAddressHint')}
                autoFocus={focusedField === 'deliveryAddress'}
                autoComplete="street-address"
                counterLimit={limits.noteLength}
                multiline
            />
        </Screen>
    );
}
