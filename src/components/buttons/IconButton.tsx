import type {ReactElement} from 'react';
import type {ColorName} from '../../styles/colors';
import {makeStyles} from '../../styles/makeStyles';
import {Icon, type IconName} from '../Icon';
import {ButtonBase, type CommonButtonProps} from './ButtonBase';
import {getButtonColors} from './getButtonColors';

interface IconButtonProps extends CommonButtonProps {
    icon: IconName;
    label: string;
    iconSize?: 'md' | 'lg';
    /** Replaces the tone's icon colour, for example on a top bar. */
    color?: ColorName;
    round?: boolean;
}

export function IconButton({
    icon,
    iconSize,
    color,
    round,
    variant = 'plain',
    ...buttonProps
}: IconButtonProps): ReactElement {
    const styles = useStyles();
    const {foreground} = getButtonColors({...buttonProps, variant});
    return (
        <ButtonBase
            {...buttonProps}
            variant={variant}
            radius={round ? 'pill' : 'md'}
            contentStyle={[styles.content, buttonProps.disabled && styles.disabled]}>
            <Icon name={icon} size={iconSize} color={color ?? foreground} />
        </ButtonBase>
    );
}

const useStyles = makeStyles(({sizes}) => ({
    content: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget},
    disabled: {opacity: 0.5},
}));
