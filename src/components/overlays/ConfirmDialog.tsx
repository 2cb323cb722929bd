import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, ScrollView, View} from 'react-native';
import {getTileStyle} from '../../styles/getTileStyle';
import {makeStyles} from '../../styles/makeStyles';
import {useTransitionValue} from '../../styles/useTransitionValue';
import {AppText} from '../AppText';
import {PrimaryButton} from '../buttons/PrimaryButton';
import {SecondaryButton} from '../buttons/SecondaryButton';
import {Stack} from '../layout/Stack';
import {Scrim} from './Scrim';

interface ConfirmDialogProps {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
    onConfirm: () => void;
    onCancel: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
    const {title, message, confirmLabel, cancelLabel, destructive, onConfirm, onCancel} = props;
    const {t} = useTranslation();
    const styles = useStyles();
    const opacity = useTransitionValue(1, 'stateChange', 0);
    return (
        <View style={styles.overlay}>
            <Scrim onPress={onCancel} />
            <Animated.View
                role="alertdialog"
                aria-modal
                aria-label={title}
                onAccessibilityEscape={onCancel}
                style={[styles.dialog, {opacity}]}>
                <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                    <Stack gap="sm">
                        <AppText role="heading" variant="title">
                            {title}
                        </AppText>
                        {message ? <AppText color="textSecondary">{message}</AppText> : null}
                    </Stack>
                    <Stack gap="sm">
                        <SecondaryButton title={cancelLabel ?? t('actions.cancel')} onPress={onCancel} />
                        <PrimaryButton
                            title={confirmLabel}
                            tone={destructive ? 'error' : 'accent'}
                            onPress={onConfirm}
                        />
                    </Stack>
                </ScrollView>
            </Animated.View>
        </View>
    );
}

const useStyles = makeStyles(theme => ({
    overlay: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: theme.spacing.xxl,
        paddingVertical: theme.spacing.section,
    },
    dialog: {
        ...getTileStyle(theme, 'sheet'),
        flexShrink: 1,
        width: '100%',
        maxWidth: theme.sizes.maxDialogWidth,
        backgroundColor: theme.colors.surface,
        boxShadow: theme.cardShadow,
    },
    content: {gap: theme.spacing.xl, padding: theme.spacing.xxl},
}));
