import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon, type IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ListItem} from '../../components/layout/ListItem';
import {useCopyText} from '../../hooks/useCopyText';

interface CopyRowProps {
    label: string;
    text: string;
    /** The form of `text` that another app's field accepts. */
    clipboardText?: string;
    icon?: IconName;
}

export function CopyRow({label, text, clipboardText = text, icon}: CopyRowProps): ReactElement {
    const {t} = useTranslation('ledger');
    const copyText = useCopyText();
    return (
        <ListItem
            {...(icon
                ? {leading: <IconTile icon={icon} />, title: label, subtitle: text}
                : {overline: label, title: text})}
            label={t('pay.copy', {label, text})}
            trailing={<Icon name="copy" color="accentText" />}
            chevron={false}
            onPress={() => copyText(clipboardText)}
        />
    );
}
