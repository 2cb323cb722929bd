import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, type AppTextProps} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './layout/Row';

interface IconLabelProps extends Pick<AppTextProps, 'variant' | 'color' | 'role'> {
    icon: IconName;
    text: string;
    centered?: boolean;
}

/** A short status line, such as "Not sent yet". */
export function IconLabel({
    icon,
    text,
    variant = 'secondary',
    color = 'textSecondary',
    role,
    centered,
}: IconLabelProps): ReactElement {
    return (
        <Row gap="xs" justify={centered ? 'center' : undefined} style={styles.row}>
            <Icon name={icon} size="sm" color={color} />
            <AppText role={role} variant={variant} color={color}>
                {text}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({row: {flexShrink: 1}});
