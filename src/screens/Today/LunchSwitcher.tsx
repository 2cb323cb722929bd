import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import type {Option} from '../../components/controls/OptionProps';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {Stack} from '../../components/layout/Stack';
import {isPoll, type Lunch} from '../../entities/lunch';
import {useFormatters} from '../../hooks/useFormatters';

/** A third restaurant name and illustration do not fit the width of a phone. */
const MAX_FIXED_LUNCH_COUNT = 2;

interface LunchSwitcherProps {
    lunches: Lunch[];
    selectedId: string;
    onSelect: (lunchId: string) => void;
}

export function LunchSwitcher({lunches, selectedId, onSelect}: LunchSwitcherProps): ReactElement {
    const {t} = useTranslation('today');
    const {formatTime} = useFormatters();
    const isScrollable = lunches.length > MAX_FIXED_LUNCH_COUNT;

    function getOption(lunch: Lunch): Option<string> {
        if (isPoll(lunch)) {
            return {value: lunch.id, label: t('switcher.poll'), icon: 'vote'};
        }
        const {name, cuisine} = lunch.restaurant;
        const isAmbiguous = lunches.some(other => other !== lunch && !isPoll(other) && other.restaurant.name === name);
        const label = isAmbiguous ? t('switcher.orderAt', {restaurant: name, time: formatTime(lunch.deadline)}) : name;
        return {value: lunch.id, label, ...(lunch.status === 'cancelled' ? {icon: 'ban'} : {illustration: cuisine})};
    }

    return (
        <Stack gap="xs">
            {isScrollable && (
                <AppText variant="caption" color="textSecondary">
                    {t('switcher.count', {count: lunches.length})}
                </AppText>
            )}
            <SegmentedControl
                scrollable={isScrollable}
                label={t('switcher.label')}
                options={lunches.map(getOption)}
                value={selectedId}
                onChange={onSelect}
            />
        </Stack>
    );
}
