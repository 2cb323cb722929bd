import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {ToggleRow} from '../../components/controls/ToggleRow';
import {CardSection} from '../../components/layout/CardSection';
import {ListCard} from '../../components/layout/ListCard';
import {ListItem} from '../../components/layout/ListItem';
import {useChangeSettings} from '../../hooks/useChangeSettings';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {useNavigator} from '../../hooks/useNavigator';
import {useThemeName} from '../../hooks/useThemeName';
import {LANGUAGE_NAMES} from './languageNames';

const THEME_OPTIONS = [
    {value: 'light', icon: 'sun'},
    {value: 'dark', icon: 'moon'},
    {value: 'retro', icon: 'gamepad-2'},
] as const;

export function AppearanceCard(): ReactElement {
    const {t} = useTranslation('profile');
    const navigator = useNavigator();
    const user = useCurrentUser();
    const themeName = useThemeName();
    const isNarrow = useIsNarrowLayout();
    const changeSettings = useChangeSettings();
    return (
        <ListCard>
            <CardSection>
                <SegmentedControl
                    label={t('theme.label')}
                    options={THEME_OPTIONS.map(({value, icon}) => ({
                        value,
                        label: t(`theme.${value}`),
                        icon: isNarrow ? undefined : icon,
                    }))}
                    value={themeName}
                    onChange={theme => changeSettings({theme})}
                />
            </CardSection>
            <ToggleRow
                type="switch"
                icon="sun-moon"
                title={t('theme.system')}
                checked={user.theme === null}
                onChange={followsSystem => changeSettings({theme: followsSystem ? null : themeName})}
            />
            <ListItem
                icon="languages"
                title={t('language.title')}
                value={LANGUAGE_NAMES[user.locale]}
                onPress={() => navigator.showSheet('Language')}
            />
        </ListCard>
    );
}
