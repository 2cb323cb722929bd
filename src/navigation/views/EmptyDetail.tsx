import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '../../components/feedback/EmptyState';
import type {TabName} from '../../definitions/Route';

const ILLUSTRATIONS = {
    Today: 'other',
    Restaurants: 'noodles',
    Ledger: 'allSettled',
    Profile: 'signInHero',
} as const;

export function EmptyDetail({tabName}: {tabName: TabName}): ReactElement {
    const {t} = useTranslation('navigation');
    return (
        <View style={styles.column}>
            <EmptyState
                illustration={ILLUSTRATIONS[tabName]}
                title={t(`emptyDetail.${tabName}.title`)}
                message={t(`emptyDetail.${tabName}.message`)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    column: {flex: 1, justifyContent: 'center'},
});
