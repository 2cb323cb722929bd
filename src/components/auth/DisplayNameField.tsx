import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '../forms/FormTextField';
import type {DisplayNameForm} from './useDisplayNameForm';

interface DisplayNameFieldProps extends Pick<DisplayNameForm, 'control' | 'submitForm'> {
    hint: string;
}

export function DisplayNameField({control, submitForm, hint}: DisplayNameFieldProps): ReactElement {
    const {t} = useTranslation('auth');
    return (
        <FormTextField
            autoFocus
            selectTextOnFocus
            control={control}
            name="displayName"
            label={t('displayName.label')}
            hint={hint}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={() => submitForm()}
        />
    );
}
