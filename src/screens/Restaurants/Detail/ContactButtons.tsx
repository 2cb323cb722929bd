import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {CompactButton} from '../../../components/buttons/CompactButton';
import {Row} from '../../../components/layout/Row';
import type {Restaurant} from '../../../definitions/api';
import {useCallPhone} from '../../../hooks/useCallPhone';
import {useNavigator} from '../../../hooks/useNavigator';

export function ContactButtons({restaurant: {phone, website}}: {restaurant: Restaurant}): ReactElement | null {
    const {t} = useTranslation('restaurants');
    const navigator = useNavigator();
    const callPhone = useCallPhone();

    function openWebsite(url: string): void {
        Linking.openURL(url).catch(() => navigator.showSnackbar({message: t('detail.websiteFailed', {url})}));
    }

    if (!phone && !website) {
        return null;
    }
    return (
        <Row wrap>
            {phone ? (
                <CompactButton
                    grow
                    icon="phone"
                    title={phone}
                    label={t('detail.call', {phone})}
                    onPress={() => callPhone(phone)}
                />
            ) : null}
            {website ? (
                <CompactButton grow icon="globe" title={t('editor.website')} onPress={() => openWebsite(website)} />
            ) : null}
        </Row>
    );
}
