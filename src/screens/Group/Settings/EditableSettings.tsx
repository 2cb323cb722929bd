import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {Screen} from '../../../components/layout/Screen';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {Group} from '../../../definitions/api';
import type {QueryState} from '../../../definitions/QueryState';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useNavigator} from '../../../hooks/useNavigator';
import {selectServerToday} from '../../../store/selectors';
import {DetailsSection} from './DetailsSection';
import {DiscoveryFields} from './DiscoveryFields';
import {PeopleSection} from './PeopleSection';
import {ScheduleFields} from './ScheduleFields';
import {SchedulePreviewCard} from './SchedulePreviewCard';
import {TimingCard} from './TimingCard';
import {useSettingsForm} from './useSettingsForm';

export function EditableSettings({group, query}: {group: Group; query: QueryState<Group>}): ReactElement {
    const {t} = useTranslation(['group', 'schedule']);
    const navigator = useNavigator();
    const requestCount = useAppSelector(state => selectServerToday(state)?.pendingMemberCount ?? 0);
    const form = useSettingsForm(group);
    const {settings, error} = form;
    const saveButton = (
        <PrimaryButton
            title={t('settings.save')}
            disabled={!form.isDirty}
            busy={form.isSaving}
            onPress={form.saveChanges}
        />
    );
    return (
        <Screen
            footer={saveButton}
            footerError={error?.field ? t(`settings.refused.${error.field}`) : error?.message}
            onRefresh={query.refetch}>
            <ConnectionBanner error={query.error} />
            {requestCount > 0 && (
                <ListCard>
                    <ListItem
                        tone="warning"
                        icon="user-plus"
                        title={t('requests.review', {count: requestCount})}
                        onPress={() => navigator.push('Members')}
                    />
                </ListCard>
            )}
            <SectionHeader title={t('schedule:orderDays')} />
            <ScheduleFields form={form} />
            <SchedulePreviewCard settings={settings} query={form.previewQuery} />
            <TimingCard settings={settings} isEditable />
            <PeopleSection requestCount={requestCount}>
                <DiscoveryFields form={form} savedGroup={group} />
            </PeopleSection>
            <DetailsSection group={group} isEditable />
        </Screen>
    );
}
