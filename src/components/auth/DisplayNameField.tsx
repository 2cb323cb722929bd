import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '../forms/FormTextField';
import type {DisplayNameForm} from './useDisplayNameForm';

export function DisplayNameField({control, submitForm}: Pick<DisplayNameForm, 'control' | 'submitForm'>): ReactElement {
    const {t} = useTranslation('auth');
    return (
        <FormTextField
            autoFocus
            selectTextOnFocus
            control={control}
            name="displayName"
            label={t('displayName.label')}
            hint={t('displayName.hint')}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={() => submitForm()}
        />
    );
}
