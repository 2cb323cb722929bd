import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {MAX_FIXED_OPTION_COUNT} from '../../components/controls/OptionGroup';
import type {Option} from '../../components/controls/OptionProps';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {Stack} from '../../components/layout/Stack';
import {isPoll, type Lunch} from '../../entities/lunch';
import {useFormatters} from '../../hooks/useFormatters';

interface LunchSwitcherProps {
    lunches: Lunch[];
    selectedId: string;
    onSelect: (lunchId: string) => void;
}

export function LunchSwitcher({lunches, selectedId, onSelect}: LunchSwitcherProps): ReactElement {
    const {t} = useTranslation('today');
    const {formatTime} = useFormatters();

    function getOption(lunch: Lunch): Option<string> {
        if (isPoll(lunch)) {
            return {value: lunch.id, label: t('switcher.poll'), icon: 'vote'};
        }
        const {name, cuisine} = lunch.restaurant;
        const isAmbiguous = lunches.some(other => other !== lunch && !isPoll(other) && other.restaurant.name === name);
        const label = isAmbiguous ? t('switcher.orderAt', {restaurant: name, time: formatTime(lunch.deadline)}) : name;
        return {value: lunch.id, label, illustration: cuisine};
    }

    return (
        <Stack gap="xs">
            {lunches.length > MAX_FIXED_OPTION_COUNT && (
                <AppText variant="caption" color="textSecondary">
                    {t('switcher.count', {count: lunches.length})}
                </AppText>
            )}
            <SegmentedControl
                label={t('switcher.label')}
                options={lunches.map(getOption)}
                value={selectedId}
                onChange={onSelect}
            />
        </Stack>
    );
}
