import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {ToggleRow} from '../../components/controls/ToggleRow';
import {ListCard} from '../../components/layout/ListCard';
import {BottomSheet} from '../../components/overlays/BottomSheet';
import type {Locale} from '../../definitions/api';
import {useChangeSettings} from '../../hooks/useChangeSettings';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigator} from '../../hooks/useNavigator';
import {LOCALES} from '../../services/session/language';
import {LANGUAGE_NAMES} from './languageNames';

export function LanguageSheet(): ReactElement {
    const {t} = useTranslation('profile');
    const navigator = useNavigator();
    const user = useCurrentUser();
    const changeSettings = useChangeSettings();

    function selectLocale(locale: Locale): void {
        navigator.close();
        changeSettings({locale});
    }

    return (
        <BottomSheet title={t('language.title')} onClose={navigator.requestClose}>
            <AppText color="textSecondary">{t('language.hint')}</AppText>
            <ListCard role="radiogroup" aria-label={t('language.title')}>
                {LOCALES.map(locale => (
                    <ToggleRow
                        key={locale}
                        type="radio"
                        title={LANGUAGE_NAMES[locale]}
                        checked={locale === user.locale}
                        onChange={() => selectLocale(locale)}
                    />
                ))}
            </ListCard>
        </BottomSheet>
    );
}
