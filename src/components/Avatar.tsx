import {Avatar as ElementsAvatar} from '@rneui/themed';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {UserSummary} from '../definitions/api';
import {getInitials} from '../entities/text';
import {getAvatarTint} from '../styles/getAvatarTint';
import {getTileStyle} from '../styles/getTileStyle';
import {useAppTheme} from '../styles/useAppTheme';
import {AppText} from './AppText';

const TEXT_VARIANTS = {sm: 'caption', md: 'caption', lg: 'label', xl: 'heading'} as const;

interface AvatarProps {
    person: UserSummary;
    size?: keyof typeof TEXT_VARIANTS;
}

/** Decorative: the name is expected beside it. */
function AvatarContent({person, size = 'md'}: AvatarProps): ReactElement {
    const theme = useAppTheme();
    const tint = getAvatarTint(theme, person.id);
    const initials = getInitials(person.displayName ?? '?').slice(0, size === 'sm' ? 1 : 2);
    return (
        <View aria-hidden>
            <ElementsAvatar
                size={theme.sizes.avatar[size]}
                containerStyle={[getTileStyle(theme, 'pill'), {backgroundColor: tint?.background}]}>
                <AppText
                    variant={TEXT_VARIANTS[size]}
                    align="center"
                    allowFontScaling={false}
                    style={{color: tint?.text}}>
                    {initials.join('')}
                </AppText>
            </ElementsAvatar>
        </View>
    );
}

export const Avatar = memo(AvatarContent);
