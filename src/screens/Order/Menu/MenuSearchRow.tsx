import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CompactButton} from '../../../components/buttons/CompactButton';
import {IconButton} from '../../../components/buttons/IconButton';
import {SearchField} from '../../../components/forms/SearchField';
import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';

interface MenuSearchRowProps {
    value: string;
    onChangeText: (text: string) => void;
    onCustomItem: () => void;
}

function MenuSearchRowContent({onCustomItem, ...searchProps}: MenuSearchRowProps): ReactElement {
    const {t} = useTranslation('order');
    const isNarrow = useIsNarrowLayout();
    return (
        <Row>
            <Stack grow>
                <SearchField {...searchProps} label={t('menu.search')} />
            </Stack>
            {isNarrow ? (
                <IconButton icon="pencil-line" variant="soft" label={t('menu.customItem')} onPress={onCustomItem} />
            ) : (
                <CompactButton icon="pencil-line" title={t('menu.customItem')} onPress={onCustomItem} />
            )}
        </Row>
    );
}

export const MenuSearchRow = memo(MenuSearchRowContent);
