import {Picker} from '@react-native-picker/picker';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {UserSummary} from '../../definitions/api';
import {useUserNames} from '../../hooks/useUserNames';
import {makeStyles} from '../../styles/makeStyles';
import {useAppTheme} from '../../styles/useAppTheme';
import {Avatar} from '../Avatar';
import {Row} from '../layout/Row';
import {Field, type FieldProps} from './Field';
import {FieldBox} from './FieldBox';

interface MemberPickerProps extends FieldProps {
    members: UserSummary[];
    /** A member's id, or '' until one is chosen. */
    value: string;
    onChange: (userId: string) => void;
}

/** The platform's picker: a wheel on iOS, and a drop-down list elsewhere. */
export function MemberPicker({members, value, onChange, ...fieldProps}: MemberPickerProps): ReactElement {
    const {t} = useTranslation();
    const {colors} = useAppTheme();
    const styles = useStyles();
    const {getFullName, getUser} = useUserNames(members);
    const options = [{id: '', name: t('choose')}, ...members.map(({id}) => ({id, name: getFullName(id)}))];
    return (
        <Field {...fieldProps}>
            <FieldBox icon={value ? undefined : 'user-round'} hasError={Boolean(fieldProps.error)}>
                <Row grow style={styles.content}>
                    {value ? <Avatar person={getUser(value)} /> : null}
                    <View style={styles.container}>
                        <Picker
                            mode="dropdown"
                            accessibilityLabel={fieldProps.label}
                            selectedValue={value}
                            onValueChange={userId => onChange(userId)}
                            dropdownIconColor={colors.textSecondary}
                            style={[styles.text, styles.picker]}
                            itemStyle={styles.text}>
                            {options.map(({id, name}) => (
                                <Picker.Item
                                    key={id}
                                    value={id}
                                    label={name}
                                    color={colors.textPrimary}
                                    style={styles.text}
                                />
                            ))}
                        </Picker>
                    </View>
                </Row>
            </FieldBox>
        </Field>
    );
}

const useStyles = makeStyles(({colors, sizes, spacing, typography}) => ({
    content: {paddingHorizontal: spacing.sm, paddingVertical: spacing.xs},
    container: {flex: 1},
    picker: {width: '100%', minHeight: sizes.touchTarget, borderWidth: 0},
    text: {
        color: colors.textPrimary,
        backgroundColor: colors.surface,
        fontFamily: typography.bodyStrong.fontFamily,
        fontSize: typography.bodyStrong.fontSize,
    },
}));
