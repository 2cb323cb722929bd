import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {useAppTheme} from '../../styles/useAppTheme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Illustration} from '../illustrations/Illustration';
import {Row} from '../layout/Row';
import type {Option} from './OptionProps';

interface OptionLabelProps {
    option: Option<unknown>;
    color: ColorName;
}

export function OptionLabel({option: {label, icon, illustration}, color}: OptionLabelProps): ReactElement {
    const {sizes} = useAppTheme();
    return (
        <Row justify="center">
            {icon && <Icon name={icon} color={color} />}
            {illustration && <Illustration name={illustration} width={sizes.icon.lg} />}
            <AppText variant="label" color={color} align="center" numberOfLines={2} style={styles.label}>
                {label}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({label: {maxWidth: 220}});
