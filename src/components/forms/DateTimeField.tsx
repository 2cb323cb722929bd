import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {usePlatform} from '../../hooks/usePlatform';
import {getLocale} from '../../locales/createFormatters';
import {makeStyles} from '../../styles/makeStyles';
import {useAppTheme} from '../../styles/useAppTheme';
import {AppText} from '../AppText';
import {Field, type FieldProps} from './Field';
import {FieldBox} from './FieldBox';

interface DateTimeFieldProps extends FieldProps {
    mode: 'time' | 'date';
    /** `HH:mm` in time mode, `YYYY-MM-DD` in date mode. */
    value: string | null;
    onChange: (value: string) => void;
    minimumDate?: string;
    placeholder?: string;
    disabled?: boolean;
}

/** Opens the platform's time or date picker. */
export function DateTimeField({
    mode,
    value,
    onChange,
    minimumDate,
    placeholder,
    disabled,
    compact = true,
    ...fieldProps
}: DateTimeFieldProps): ReactElement {
    const {t, i18n} = useTranslation();
    const {DateTimeInput} = usePlatform();
    const {colors, colorScheme, radii, typography} = useAppTheme();
    const styles = useStyles();
    const {formatLongDate, formatTimeOfDay} = useFormatters();
    const isTime = mode === 'time';
    const appearance = {
        colorScheme,
        accentColor: colors.accent,
        backgroundColor: colors.surface,
        textColor: colors.textPrimary,
        fontFamily: typography.bodyStrong.fontFamily,
        borderRadius: radii.md,
    };
    return (
        <Field {...fieldProps} compact={compact}>
            <DateTimeInput
                {...{mode, value, onChange, minimumDate, disabled, appearance}}
                accessibilityLabel={fieldProps.label}
                locale={getLocale(i18n.language)}>
                <FieldBox
                    icon={isTime ? 'clock' : 'calendar'}
                    compact={compact}
                    hasError={Boolean(fieldProps.error)}
                    disabled={disabled}>
                    {value ? (
                        <AppText variant={isTime ? 'amount' : 'bodyStrong'} style={styles.value}>
                            {isTime ? formatTimeOfDay(value) : formatLongDate(value)}
                        </AppText>
                    ) : (
                        <AppText color="textSecondary" style={styles.value}>
                            {placeholder ?? t('choose')}
                        </AppText>
                    )}
                </FieldBox>
            </DateTimeInput>
        </Field>
    );
}

const useStyles = makeStyles(({spacing}) => ({value: {paddingHorizontal: spacing.md, paddingVertical: spacing.sm}}));
