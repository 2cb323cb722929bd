import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {UserSummary} from '../../definitions/api';
import {useUserNames} from '../../hooks/useUserNames';
import {SelectField, type SelectFieldProps} from './SelectField';

interface MemberPickerProps extends Omit<SelectFieldProps<string>, 'options'> {
    members: UserSummary[];
}

/** `value` is a member's id, or '' until one is chosen. */
export function MemberPicker({members, ...fieldProps}: MemberPickerProps): ReactElement {
    const {t} = useTranslation();
    const {getFullName} = useUserNames(members);
    const options = [{value: '', label: t('choose')}, ...members.map(({id}) => ({value: id, label: getFullName(id)}))];
    return <SelectField {...fieldProps} options={options} />;
}
