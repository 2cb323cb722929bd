import type {ReactElement} from 'react';

import {Touchable} from '../../components/buttons/Touchable';
import {StarIcon} from '../../components/restaurants/StarIcon';
import {makeStyles} from '../../styles/makeStyles';
import {useAppTheme} from '../../styles/useAppTheme';

interface StarButtonProps {
    role: 'checkbox' | 'radio';
    label: string;
    checked: boolean;
    filled: boolean;
    onPress: () => void;
}

export function StarButton({role, label, checked, filled, onPress}: StarButtonProps): ReactElement {
    const {sizes} = useAppTheme();
    const styles = useStyles();
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={checked}
            onPress={() => {
                onPress();
            }}
            style={styles.button}>
            <StarIcon size={sizes.icon.lg} filled={filled} color={filled ? 'accent' : 'borderStrong'} />
        </Touchable>
    );
}

const useStyles = makeStyles(({radii, sizes}) => ({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.md,
    },
}));
