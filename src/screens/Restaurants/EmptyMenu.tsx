import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/feedback/EmptyState';

interface EmptyMenuProps {
    searchText: string;
    /** For a menu without dishes. */
    title: string;
}

export function EmptyMenu({searchText, title}: EmptyMenuProps): ReactElement {
    const {t} = useTranslation('restaurants');
    return searchText ? (
        <EmptyState compact illustration="noLunch" title={t('menu.noMatchTitle')} message={t('menu.noMatchMessage')} />
    ) : (
        <EmptyState compact illustration="noLunch" title={title} message={t('menu.emptyMessage')} />
    );
}
