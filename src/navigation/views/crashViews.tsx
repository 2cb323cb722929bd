import type {ReactElement} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {BottomSheet} from '../../components/overlays/BottomSheet';
import {useNavigator} from '../../hooks/useNavigator';

function CrashMessage({compact}: {compact?: boolean}): ReactElement {
    const {t} = useTranslation('navigation');
    return <EmptyState compact={compact} illustration="error" title={t('crash.title')} message={t('crash.message')} />;
}

function RetryButton(): ReactElement {
    const {t} = useTranslation('navigation');
    const {resetBoundary} = useErrorBoundary();
    return <PrimaryButton icon="refresh-cw" title={t('crash.retry')} onPress={resetBoundary} />;
}

/** Replaces a screen that threw while rendering. Its Back button and the tabs keep working. */
export function CrashScreen(): ReactElement {
    return (
        <Screen footer={<RetryButton />}>
            <CrashMessage />
        </Screen>
    );
}

export function CrashSheet(): ReactElement {
    const {t} = useTranslation('navigation');
    const navigator = useNavigator();
    return (
        <BottomSheet label={t('crash.title')} onClose={navigator.close} footer={<RetryButton />}>
            <CrashMessage compact />
        </BottomSheet>
    );
}
