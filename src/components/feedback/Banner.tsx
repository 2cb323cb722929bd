import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {softColors, type Tone} from '../../styles/colors';
import {getTileStyle} from '../../styles/getTileStyle';
import {makeStyles} from '../../styles/makeStyles';
import {useSoftBackground} from '../../styles/useSoftBackground';
import {AppText} from '../AppText';
import {CompactButton} from '../buttons/CompactButton';
import {IconButton} from '../buttons/IconButton';
import {Icon, type IconName} from '../Icon';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {useAnnouncement} from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
    neutral: 'info',
    accent: 'info',
    positive: 'circle-check',
    negative: 'info',
    warning: 'triangle-alert',
    error: 'circle-alert',
};

interface BannerProps {
    tone?: Tone;
    icon?: IconName;
    title?: string;
    message?: string;
    action?: {label: string; busy?: boolean; onPress: () => void};
    /** A button beside `action`. */
    secondaryAction?: ReactNode;
    onDismiss?: () => void;
}

export function Banner({
    tone = 'neutral',
    icon = DEFAULT_ICONS[tone],
    title,
    message,
    action,
    secondaryAction,
    onDismiss,
}: BannerProps): ReactElement {
    const {t} = useTranslation();
    const styles = useStyles();
    const background = useSoftBackground(tone);
    const {foreground} = softColors[tone];
    useAnnouncement(tone === 'error' ? (title ?? message) : undefined);
    return (
        <Row gap="md" padding="md" style={[styles.banner, background]}>
            <Icon name={icon} color={foreground} />
            <Stack grow gap="none">
                <View accessible role={tone === 'error' ? 'alert' : 'status'} aria-live="polite">
                    {title ? (
                        <AppText variant="label" color={foreground}>
                            {title}
                        </AppText>
                    ) : null}
                    {message ? (
                        <AppText variant="secondary" color={foreground}>
                            {message}
                        </AppText>
                    ) : null}
                </View>
                {action && (
                    <Row wrap style={styles.action}>
                        <CompactButton
                            variant="surface"
                            tone={tone}
                            title={action.label}
                            busy={action.busy}
                            onPress={action.onPress}
                        />
                        {secondaryAction}
                    </Row>
                )}
            </Stack>
            {onDismiss && (
                <View style={styles.dismiss}>
                    <IconButton icon="x" tone={tone} label={t('dismiss')} onPress={onDismiss} />
                </View>
            )}
        </Row>
    );
}

const useStyles = makeStyles(theme => ({
    banner: getTileStyle(theme, 'lg'),
    action: {marginTop: theme.spacing.sm},
    dismiss: {margin: -theme.spacing.sm},
}));
