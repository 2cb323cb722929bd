import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {TextButton} from '../../../components/buttons/TextButton';
import {Banner} from '../../../components/feedback/Banner';
import {EmptyState} from '../../../components/feedback/EmptyState';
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
    const {t} = useTranslation(['order', 'common']);
    if (!query.currentData) {
        return query.error ? (
            <Banner
                tone="error"
                title={t('menu.loadFailed.title')}
                message={t('menu.loadFailed.message')}
                action={{label: t('common:actions.retry'), onPress: query.refetch}}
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
