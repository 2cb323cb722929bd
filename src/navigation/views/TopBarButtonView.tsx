import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '../../components/buttons/IconButton';
import type {TopBarButton} from '../../definitions/TopBar';
import {makeStyles} from '../../styles/makeStyles';

const BADGE_SIZE = 12;

export function TopBarButtonView({button}: {button: TopBarButton}): ReactElement {
    const {icon, label, hasBadge, onPress} = button;
    const {t} = useTranslation('navigation');
    const styles = useStyles();
    return (
        <View>
            <IconButton
                icon={icon}
                iconSize="lg"
                color="onTopBar"
                label={hasBadge ? t('badgeLabel', {label}) : label}
                onPress={onPress}
            />
            {hasBadge && <View style={styles.badge} />}
        </View>
    );
}

const useStyles = makeStyles(({colors, radii}) => ({
    badge: {
        position: 'absolute',
        top: BADGE_SIZE / 2,
        right: BADGE_SIZE / 2,
        width: BADGE_SIZE,
        height: BADGE_SIZE,
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: colors.topBar,
        backgroundColor: colors.tabActive,
        pointerEvents: 'none',
    },
}));
