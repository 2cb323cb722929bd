import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {UserSummary} from '../definitions/api';
import {useFormatters} from '../hooks/useFormatters';
import {makeStyles} from '../styles/makeStyles';
import {useAppTheme} from '../styles/useAppTheme';
import {AppText} from './AppText';
import {Avatar} from './Avatar';
import {Tile} from './Tile';

const MAX_AVATAR_COUNT = 4;
const RING_WIDTH = 2;

interface AvatarStackProps {
    people: UserSummary[];
    size?: 'sm' | 'md';
}

export function AvatarStack({people, size = 'sm'}: AvatarStackProps): ReactElement | null {
    const {t} = useTranslation();
    const {sizes} = useAppTheme();
    const styles = useStyles();
    const {formatList} = useFormatters();
    const overflowCount = people.length - MAX_AVATAR_COUNT;
    const names = people.map(person => person.displayName ?? t('formerMember'));

    if (people.length === 0) {
        return null;
    }
    return (
        <View accessible role="img" aria-label={formatList(names, MAX_AVATAR_COUNT + 1)} style={styles.stack}>
            {people.slice(0, MAX_AVATAR_COUNT).map((person, index) => (
                <View key={person.id} style={[styles.ring, index > 0 && styles.overlap]}>
                    <Avatar person={person} size={size} />
                </View>
            ))}
            {overflowCount > 0 && (
                <View style={[styles.ring, styles.overlap]}>
                    <Tile size={sizes.avatar[size]} radius="pill">
                        <AppText
                            variant="caption"
                            color="textSecondary"
                            allowFontScaling={false}
                            style={styles.count}>{`+${overflowCount}`}</AppText>
                    </Tile>
                </View>
            )}
        </View>
    );
}

const useStyles = makeStyles(({borderWidths, colors, isPixelated, radii, spacing}) => {
    // Outlined avatars need no ring: they share their borders.
    const ringWidth = isPixelated ? 0 : RING_WIDTH;
    return {
        stack: {flexDirection: 'row', margin: -ringWidth},
        ring: {padding: ringWidth, borderRadius: radii.pill, backgroundColor: colors.surface},
        overlap: {marginLeft: isPixelated ? -borderWidths.tile : -spacing.xs - 2 * ringWidth},
        count: {paddingHorizontal: spacing.xs},
    };
});
