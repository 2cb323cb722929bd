import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getTimeZone} from 'react-native-localize';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';

import {AppText} from '../../components/AppText';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {ToggleRow} from '../../components/controls/ToggleRow';
import {Banner} from '../../components/feedback/Banner';
import {createTextSchema} from '../../components/forms/fieldSchemas';
import {FormTextField} from '../../components/forms/FormTextField';
import {ListCard} from '../../components/layout/ListCard';
import {Screen} from '../../components/layout/Screen';
import {getIanaTimezone, getTimezoneCity} from '../../entities/timezone';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useDiscardConfirmation} from '../../hooks/useDiscardConfirmation';
import {useEnterGroup} from '../../hooks/useEnterGroup';
import {useFormMutation} from '../../hooks/useFormMutation';
import {useTopBar} from '../../hooks/useTopBar';
import {api} from '../../services/api/api';
import {limits} from '../../services/api/generated/limits';

const schema = z.object({name: createTextSchema(limits.nameLength), domainDiscovery: z.boolean()});

export function CreateGroupScreen(): ReactElement {
    const {t} = useTranslation('join');
    const {companyDomain} = useCurrentUser();
    const enterGroup = useEnterGroup();
    const [clientId] = useState(() => createUuid());
    const [timezone] = useState(() => getIanaTimezone(getTimeZone()));
    const [createGroup, isPending, error] = useFormMutation(api.endpoints.createGroup);
    const {control, handleSubmit, formState} = useForm({
        resolver: zodResolver(schema),
        defaultValues: {name: '', domainDiscovery: false},
    });
    const {field: discoveryField} = useController({control, name: 'domainDiscovery'});
    useTopBar({title: t('create.title')});
    useDiscardConfirmation(formState.isDirty);

    const submitForm = handleSubmit(async values => {
        const result = await createGroup({groupCreate: {...values, clientId, timezone}});
        if (result) {
            enterGroup(result.data.id);
        }
    });

    return (
        <Screen
            footer={<PrimaryButton title={t('create.action')} busy={isPending} onPress={submitForm} />}
            footerError={error}>
            <AppText role="heading" variant="display">
                {t('create.heading')}
            </AppText>
            <AppText color="textSecondary">{t('create.message')}</AppText>
            <FormTextField
                control={control}
                name="name"
                label={t('create.name')}
                placeholder={t('create.namePlaceholder')}
                autoFocus
                autoCapitalize="words"
                autoComplete="off"
                enterKeyHint="done"
            />
            {companyDomain ? (
                <ListCard>
                    <ToggleRow
                        type="switch"
                        title={t('create.discovery')}
                        subtitle={t('create.discoveryHint', {domain: companyDomain})}
                        checked={discoveryField.value}
                        onChange={discoveryField.onChange}
                    />
                </ListCard>
            ) : null}
            <Banner icon="globe" message={t('create.timezone', {city: getTimezoneCity(timezone)})} />
        </Screen>
    );
}
