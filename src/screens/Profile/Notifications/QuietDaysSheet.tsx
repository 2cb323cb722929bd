import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {WeekdayChips} from '../../../components/controls/WeekdayChips';
import {BottomSheet} from '../../../components/overlays/BottomSheet';
import {useChangeSettings} from '../../../hooks/useChangeSettings';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';

export function QuietDaysSheet(): ReactElement {
    const {t} = useTranslation(['notifications', 'common']);
    const navigator = useNavigator();
    const user = useCurrentUser();
    const changeSettings = useChangeSettings();
    return (
        <BottomSheet
            title={t('quietDays.title')}
            onClose={navigator.requestClose}
            footer={<PrimaryButton title={t('common:actions.done')} onPress={navigator.close} />}>
            <AppText color="textSecondary">{t('quietDays.explanation')}</AppText>
            <WeekdayChips
                label={t('quietDays.title')}
                value={user.quietWeekdays}
                onChange={quietWeekdays => changeSettings({quietWeekdays})}
            />
        </BottomSheet>
    );
}
