import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {IconButton} from '../../components/buttons/IconButton';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/layout/ListCard';
import {ListItem} from '../../components/layout/ListItem';
import {useCopyText} from '../../hooks/useCopyText';
import {usePlatform} from '../../hooks/usePlatform';

/** The operator's address, if one is configured. On a device without a mail app, pressing it copies it. */
export function ContactCard(): ReactElement | null {
    const {t} = useTranslation('help');
    const {supportEmail} = usePlatform().configuration;
    const copyText = useCopyText();
    if (!supportEmail) {
        return null;
    }
    return (
        <ListCard>
            <ListItem
                leading={<IconTile icon="mail" tone="accent" />}
                title={t('contact.title')}
                subtitle={supportEmail}
                action={<IconButton icon="copy" label={t('contact.copy')} onPress={() => copyText(supportEmail)} />}
                onPress={() => Linking.openURL(`mailto:${supportEmail}`).catch(() => copyText(supportEmail))}
            />
        </ListCard>
    );
}
