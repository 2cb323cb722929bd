import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ToggleRow} from '../../../components/controls/ToggleRow';
import {TextField} from '../../../components/forms/TextField';
import {CardSection} from '../../../components/layout/CardSection';
import type {Group} from '../../../definitions/api';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import type {SettingsForm} from './useSettingsForm';

export function DiscoveryFields({form, savedGroup}: {form: SettingsForm; savedGroup: Group}): ReactElement {
    const {t} = useTranslation('group');
    const {companyDomain} = useCurrentUser();
    const {settings, updateSettings, getFieldError} = form;
    const isAvailable = savedGroup.domainDiscovery || companyDomain !== null;

    function toggleDiscovery(domainDiscovery: boolean): void {
        const isNewlyEnabled = domainDiscovery && !savedGroup.domainDiscovery;
        updateSettings({domainDiscovery, domain: isNewlyEnabled ? companyDomain : savedGroup.domain});
    }

    return (
        <>
            <ToggleRow
                type="switch"
                title={t('discovery.title')}
                subtitle={t(isAvailable ? 'discovery.hint' : 'discovery.unavailable')}
                checked={settings.domainDiscovery}
                disabled={!isAvailable}
                onChange={toggleDiscovery}
            />
            {settings.domainDiscovery && (
                <CardSection style={styles.belowRow}>
                    <TextField
                        compact
                        hideLabel
                        label={t('discovery.domain')}
                        icon="at-sign"
                        inputMode="url"
                        autoCapitalize="none"
                        autoComplete="off"
                        autoCorrect={false}
                        enterKeyHint="done"
                        value={settings.domain ?? ''}
                        error={getFieldError('domain')}
                        onChangeText={domain => updateSettings({domain})}
                    />
                </CardSection>
            )}
        </>
    );
}

const styles = StyleSheet.create({belowRow: {paddingTop: 0}});
