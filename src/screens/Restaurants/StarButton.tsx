import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/buttons/Touchable';
import {StarIcon} from '../../components/restaurants/StarIcon';
import {makeStyles} from '../../styles/makeStyles';
import {useAppTheme} from '../../styles/useAppTheme';

interface StarButtonProps {
    role: 'checkbox' | 'radio';
    label: string;
    caption?: string;
    checked: boolean;
    filled: boolean;
    onPress: () => void;
}

export function StarButton({role, label, caption, checked, filled, onPress}: StarButtonProps): ReactElement {
    const {sizes} = useAppTheme();
    const styles = useStyles();
    return (
        <Touchable role={role} aria-label={label} aria-checked={checked} onPress={onPress} style={styles.button}>
            <StarIcon size={sizes.icon.lg} filled={filled} color={filled ? 'accent' : 'borderStrong'} />
            {caption ? (
                <AppText variant="caption" color="textSecondary">
                    {caption}
                </AppText>
            ) : null}
        </Touchable>
    );
}

const useStyles = makeStyles(({radii, sizes}) => ({
    button: {
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.md,
    },
}));
