import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {ToggleRow} from '../../../components/controls/ToggleRow';
import {ListCard} from '../../../components/layout/ListCard';
import {BottomSheet} from '../../../components/overlays/BottomSheet';
import type {ScreenParams} from '../../../definitions/screenParams';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNavigator} from '../../../hooks/useNavigator';
import {useApplyChoice} from './useApplyChoice';

const PRESET_MINUTES = [10, 15, 20, 30, 45, 60, 120];

export function OrderWindowScreen({orderWindowMinutes}: ScreenParams['OrderWindow']): ReactElement {
    const {t} = useTranslation('schedule');
    const navigator = useNavigator();
    const {formatDuration} = useFormatters();
    const applyChoice = useApplyChoice();
    const options = [...new Set([...PRESET_MINUTES, orderWindowMinutes])].sort((left, right) => left - right);
    return (
        <BottomSheet title={t('orderWindow.title')} onClose={navigator.requestClose}>
            <AppText color="textSecondary">{t('orderWindow.message')}</AppText>
            <ListCard>
                {options.map(minutes => (
                    <ToggleRow
                        key={minutes}
                        type="radio"
                        title={formatDuration(minutes)}
                        checked={minutes === orderWindowMinutes}
                        onChange={() => applyChoice({orderWindowMinutes: minutes})}
                    />
                ))}
            </ListCard>
        </BottomSheet>
    );
}
