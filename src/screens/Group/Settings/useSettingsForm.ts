import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Group, SchedulePreview} from '../../../definitions/api';
import type {QueryState} from '../../../definitions/QueryState';
import {getChangedSettings, getRefusedField, type GroupDraft, type RefusedField} from '../../../entities/groupDraft';
import {getErrorCode} from '../../../entities/RequestError';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useAppDispatch} from '../../../hooks/useAppDispatch';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {useLatestRef} from '../../../hooks/useLatestRef';
import {useNavigator} from '../../../hooks/useNavigator';
import {getErrorMessage} from '../../../locales/getErrorMessage';
import {api} from '../../../services/api/api';
import {clearGroupDraft, updateGroupDraft} from '../../../store/groupDraftSlice';
import {useSchedulePreview} from './useSchedulePreview';

interface SettingsError {
    message: string;
    /** Undefined if the failure is not caused by a value, such as a lost connection. */
    field?: RefusedField;
}

export interface SettingsForm {
    /** The saved settings with the draft applied. */
    settings: Group;
    previewQuery: QueryState<SchedulePreview>;
    error: SettingsError | undefined;
    isDirty: boolean;
    isSaving: boolean;
    getFieldError: (field: RefusedField) => string | undefined;
    updateSettings: (values: GroupDraft) => void;
    saveChanges: () => Promise<void>;
}

/** The preview is refused for the same reasons as a save, so the reason shows while the admin is still editing. */
function findPreviewRefusal({error}: QueryState<SchedulePreview>): SettingsError | undefined {
    const field = getRefusedField(getErrorCode(error));
    return field && {field, message: getErrorMessage(error)};
}

export function useSettingsForm(group: Group): SettingsForm {
    const {t} = useTranslation(['group', 'common']);
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const draft = useAppSelector(state => state.groupDraft);
    const draftRef = useLatestRef(draft);
    const changes = getChangedSettings(group, draft);
    const settings = {...group, ...changes};
    const previewQuery = useSchedulePreview(group.id, changes);
    const [saveError, setSaveError] = useState<SettingsError>();
    const [updateGroup, isSaving] = useApiMutation(api.endpoints.updateGroup, {
        onError: (message, code) => setSaveError({message, field: getRefusedField(code)}),
    });
    const error = saveError ?? findPreviewRefusal(previewQuery);
    const isDirty = Object.keys(changes).length > 0;
    useDiscardConfirmation(isDirty);
    useEffect(() => setSaveError(undefined), [draft]);
    useEffect(
        () => () => {
            dispatch(clearGroupDraft());
        },
        [dispatch],
    );

    async function saveChanges(): Promise<void> {
        setSaveError(undefined);
        if (changes.domain?.trim() === '') {
            setSaveError({field: 'domain', message: t('common:validation.required')});
        } else if (await updateGroup({groupId: group.id, groupUpdate: changes})) {
            const changesDuringSave = getChangedSettings(settings, draftRef.current);
            dispatch(clearGroupDraft());
            dispatch(updateGroupDraft(changesDuringSave));
            navigator.showSnackbar({message: t('settings.saved')});
        }
    }

    return {
        settings,
        previewQuery,
        error,
        isDirty,
        isSaving,
        getFieldError: field => (error?.field === field ? error.message : undefined),
        updateSettings: values => dispatch(updateGroupDraft(values)),
        saveChanges,
    };
}
