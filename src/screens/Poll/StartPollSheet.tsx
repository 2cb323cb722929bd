import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {Banner} from '../../components/feedback/Banner';
import {DeadlineField} from '../../components/forms/DeadlineField';
import {BottomSheet} from '../../components/overlays/BottomSheet';
import {getDeadlineAfter} from '../../entities/deadline';
import {findUpcomingOccurrence, getOccurrenceKind} from '../../entities/today';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {useFormatters} from '../../hooks/useFormatters';
import {useFormMutation} from '../../hooks/useFormMutation';
import {useNavigator} from '../../hooks/useNavigator';
import {useServerClock} from '../../hooks/useServerClock';
import {api} from '../../services/api/api';
import {selectToday} from '../../store/selectors';

const DEFAULT_DURATION_MINUTES = 30;

export function StartPollSheet(): ReactElement {
    const {t} = useTranslation('poll');
    const {formatTime} = useFormatters();
    const navigator = useNavigator();
    const getServerTime = useServerClock();
    const groupId = useCurrentGroup().id;
    const today = useAppSelector(selectToday);
    const occurrence = today && findUpcomingOccurrence(today);
    const [deadline, setDeadline] = useState(
        () => occurrence?.deadline ?? getDeadlineAfter(getServerTime(), DEFAULT_DURATION_MINUTES),
    );
    const [startPoll, isPending, errorMessage] = useFormMutation(api.endpoints.startPoll);

    async function submitPoll(): Promise<void> {
        if (await startPoll({groupId, pollDeadlineInput: {deadline}})) {
            navigator.close();
        }
    }

    return (
        <BottomSheet
            title={t('start.title')}
            onClose={navigator.requestClose}
            footerError={errorMessage}
            footer={<PrimaryButton title={t('start.submit')} busy={isPending} onPress={submitPoll} />}>
            <AppText color="textSecondary">{t('start.message')}</AppText>
            <DeadlineField label={t('deadline')} value={deadline} onChange={setDeadline} />
            {occurrence && (
                <Banner
                    icon="calendar-clock"
                    message={t(`start.replaces.${getOccurrenceKind(occurrence)}`, {
                        time: formatTime(occurrence.opensAt),
                    })}
                />
            )}
        </BottomSheet>
    );
}
