import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {TextButton} from '../../../components/buttons/TextButton';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {LoadErrorBanner} from '../../../components/feedback/LoadErrorBanner';
import {SkeletonRows} from '../../../components/feedback/SkeletonRows';
import {Stack} from '../../../components/layout/Stack';
import type {MenuItem} from '../../../definitions/api';
import type {QueryState} from '../../../definitions/QueryState';

interface MenuPlaceholderProps {
    query: QueryState<MenuItem[]>;
    searchText: string;
    onCustomItem: () => void;
}

/** Stands in for the rows of a menu that is loading, failed to load, is empty or has no match. */
export function MenuPlaceholder({query, searchText, onCustomItem}: MenuPlaceholderProps): ReactElement {
    const {t} = useTranslation('order');
    if (!query.currentData) {
        return query.error ? (
            <LoadErrorBanner
                error={query.error}
                refetch={query.refetch}
                title={t('menu.loadFailed.title')}
                message={t('menu.loadFailed.message')}
            />
        ) : (
            <SkeletonRows count={6} />
        );
    }
    if (query.currentData.length === 0) {
        return (
            <EmptyState
                compact
                illustration="noRestaurants"
                title={t('menu.empty.title')}
                message={t('menu.empty.message')}
            />
        );
    }
    return (
        <Stack gap="none" align="center">
            <EmptyState
                compact
                illustration="noLunch"
                title={t('menu.noMatch.title', {text: searchText})}
                message={t('menu.noMatch.message')}
            />
            <TextButton title={t('menu.addSearchText')} onPress={onCustomItem} />
        </Stack>
    );
}
