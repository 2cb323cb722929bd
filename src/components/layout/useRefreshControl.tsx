import {useState} from 'react';
import {RefreshControl, ScrollView} from 'react-native';
import {useAppTheme} from '../../styles/useAppTheme';

/** The spinner shows until the returned promise settles. */
export type RefreshHandler = () => unknown;

export function useRefreshControl(onRefresh: RefreshHandler | undefined): ScrollView['props']['refreshControl'] {
    const {colors} = useAppTheme();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function refreshContent(): Promise<void> {
        setIsRefreshing(true);
        try {
            await onRefresh?.();
        } finally {
            setIsRefreshing(false);
        }
    }

    return (
        onRefresh && (
            <RefreshControl
                refreshing={isRefreshing}
                onRefresh={refreshContent}
                tintColor={colors.textSecondary}
                colors={[colors.accent]}
                progressBackgroundColor={colors.surface}
            />
        )
    );
}
