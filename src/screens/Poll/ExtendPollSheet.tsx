import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {DeadlineField} from '../../components/forms/DeadlineField';
import {BottomSheet} from '../../components/overlays/BottomSheet';
import type {ScreenParams} from '../../definitions/screenParams';
import {getDeadlineAfter} from '../../entities/deadline';
import {useFormMutation} from '../../hooks/useFormMutation';
import {useNavigator} from '../../hooks/useNavigator';
import {api} from '../../services/api/api';

const DEFAULT_EXTENSION_MINUTES = 10;

export function ExtendPollSheet({pollId, currentDeadline}: ScreenParams['ExtendPoll']): ReactElement {
    const {t} = useTranslation(['poll', 'common']);
    const navigator = useNavigator();
    const [deadline, setDeadline] = useState(() => getDeadlineAfter(currentDeadline, DEFAULT_EXTENSION_MINUTES));
    const [setPollDeadline, isPending, errorMessage] = useFormMutation(api.endpoints.setPollDeadline);

    async function saveDeadline(): Promise<void> {
        if (await setPollDeadline({pollId, pollDeadlineInput: {deadline}})) {
            navigator.close();
        }
    }

    return (
        <BottomSheet
            title={t('extend.title')}
            onClose={navigator.requestClose}
            footerError={errorMessage}
            footer={<PrimaryButton title={t('common:actions.save')} busy={isPending} onPress={saveDeadline} />}>
            <DeadlineField
                label={t('deadline')}
                value={deadline}
                currentDeadline={currentDeadline}
                onChange={setDeadline}
            />
        </BottomSheet>
    );
}
