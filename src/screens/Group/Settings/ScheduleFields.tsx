import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {SegmentedControl} from '../../../components/controls/SegmentedControl';
import {WeekdayChips} from '../../../components/controls/WeekdayChips';
import {DateTimeField} from '../../../components/forms/DateTimeField';
import {FieldError} from '../../../components/forms/FieldError';
import {CardSection} from '../../../components/layout/CardSection';
import {ListCard} from '../../../components/layout/ListCard';
import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';
import type {VoteMode} from '../../../definitions/api';
import {useNavigator} from '../../../hooks/useNavigator';
import {FixedRestaurantRow} from './FixedRestaurantRow';
import type {SettingsForm} from './useSettingsForm';

const VOTE_MODES: VoteMode[] = ['single', 'multi'];
const MIN_TIME_FIELD_WIDTH = 120;

export function ScheduleFields({form}: {form: SettingsForm}): ReactElement {
    const {t} = useTranslation('schedule');
    const navigator = useNavigator();
    const {settings, updateSettings} = form;
    return (
        <ListCard>
            <CardSection>
                <WeekdayChips
                    label={t('orderDays')}
                    value={settings.orderWeekdays}
                    onChange={orderWeekdays => updateSettings({orderWeekdays})}
                />
                <TimeFields form={form} />
            </CardSection>
            <CardSection>
                <Row wrap justify="space-between">
                    <AppText variant="bodyStrong">{t('voteMode.title')}</AppText>
                    <SegmentedControl
                        label={t('voteMode.title')}
                        options={VOTE_MODES.map(value => ({value, label: t(`voteMode.${value}`)}))}
                        value={settings.voteMode}
                        onChange={voteMode => updateSettings({voteMode})}
                    />
                </Row>
            </CardSection>
            <Stack gap="none">
                <FixedRestaurantRow
                    settings={settings}
                    onPress={() => navigator.showSheet('FixedRestaurant', {restaurantId: settings.fixedRestaurantId})}
                />
                {settings.fixedRestaurantId ? <FixedWeekdaysField form={form} /> : null}
            </Stack>
        </ListCard>
    );
}

function TimeFields({form: {settings, updateSettings, getFieldError}}: {form: SettingsForm}): ReactElement {
    const {t} = useTranslation('schedule');
    const error = getFieldError('deadlineTime');
    return (
        <>
            <Row wrap gap="md" align="flex-start">
                <Stack grow minWidth={MIN_TIME_FIELD_WIDTH}>
                    <DateTimeField
                        mode="time"
                        label={t('pollOpenTime')}
                        value={settings.pollOpenTime}
                        onChange={pollOpenTime => updateSettings({pollOpenTime})}
                    />
                </Stack>
                <Stack grow minWidth={MIN_TIME_FIELD_WIDTH}>
                    <DateTimeField
                        mode="time"
                        label={t('deadlineTime')}
                        value={settings.deadlineTime}
                        error={error}
                        hideErrorMessage
                        onChange={deadlineTime => updateSettings({deadlineTime})}
                    />
                </Stack>
            </Row>
            {error ? <FieldError message={error} /> : null}
        </>
    );
}

function FixedWeekdaysField({form: {settings, updateSettings, getFieldError}}: {form: SettingsForm}): ReactElement {
    const {t} = useTranslation('schedule');
    const error = getFieldError('fixedWeekdays');
    // A selected weekday that is no longer an order day stays enabled, so that it can be deselected.
    const enabledWeekdays = [...settings.orderWeekdays, ...settings.fixedWeekdays];
    return (
        <CardSection style={styles.belowRow}>
            <AppText variant="secondary" color="textSecondary">
                {t(settings.fixedWeekdays.length > 0 ? 'fixedRestaurant.someDays' : 'fixedRestaurant.allDays')}
            </AppText>
            <WeekdayChips
                label={t('fixedRestaurant.weekdays')}
                value={settings.fixedWeekdays}
                enabledWeekdays={enabledWeekdays}
                onChange={fixedWeekdays => updateSettings({fixedWeekdays})}
            />
            {error ? <FieldError message={error} /> : null}
        </CardSection>
    );
}

const styles = StyleSheet.create({belowRow: {paddingTop: 0}});
