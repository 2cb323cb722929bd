import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '../../src/components/AppText';
import {Icon} from '../../src/components/Icon';
import type {TabName} from '../../src/definitions/Route';
import {useLedgerBadgeCount} from '../../src/hooks/useLedgerBadgeCount';
import {TAB_ICONS, TAB_NAMES} from '../../src/navigation/roots';
import {makeStyles} from '../../src/styles/makeStyles';

const TAB_MAX_WIDTH = 152;
const BADGE_SIZE = 18;

interface TabButtonProps {
    tabName: TabName;
    isSelected: boolean;
    badgeCount: number;
    onPress: () => void;
}

interface TabBarProps {
    selectedTabName: TabName;
    onSelect: (tabName: TabName) => void;
}

function TabButton({tabName, isSelected, badgeCount, onPress}: TabButtonProps): ReactElement {
    const {t} = useTranslation('navigation');
    const styles = useStyles();
    const label = t(`tabs.${tabName}`);
    const color = isSelected ? 'tabActive' : 'tabInactive';

    return (
        <Pressable
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? t('tabBadgeLabel', {label, count: badgeCount}) : label}
            onPress={onPress}
            style={({pressed}) => [styles.tab, pressed && styles.pressed]}>
            <Icon name={TAB_ICONS[tabName]} size="lg" color={color} />
            <AppText variant="tabLabel" color={color} numberOfLines={1}>
                {label}
            </AppText>
            {badgeCount > 0 && (
                <View style={styles.badge}>
                    <AppText variant="tabLabel" color="onAccent">
                        {badgeCount}
                    </AppText>
                </View>
            )}
        </Pressable>
    );
}

export function TabBar({selectedTabName, onSelect}: TabBarProps): ReactElement {
    const styles = useStyles();
    const ledgerBadgeCount = useLedgerBadgeCount();
    return (
        <View role="tablist" style={styles.bar}>
            {TAB_NAMES.map(tabName => (
                <TabButton
                    key={tabName}
                    tabName={tabName}
                    isSelected={tabName === selectedTabName}
                    badgeCount={tabName === 'Ledger' ? ledgerBadgeCount : 0}
                    onPress={() => onSelect(tabName)}
                />
            ))}
        </View>
    );
}

const useStyles = makeStyles(({borderWidths, colors, radii, spacing}) => ({
    bar: {
        flexDirection: 'row',
        justifyContent: 'center',
        borderTopWidth: borderWidths.divider,
        borderColor: colors.border,
        backgroundColor: colors.tabBar,
    },
    tab: {flex: 1, maxWidth: TAB_MAX_WIDTH, alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
    pressed: {opacity: 0.6},
    badge: {
        position: 'absolute',
        top: spacing.xs,
        left: '50%',
        marginLeft: spacing.sm,
        minWidth: BADGE_SIZE,
        height: BADGE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.accent,
    },
}));
