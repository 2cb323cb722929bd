import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CompactButton} from '../../components/buttons/CompactButton';
import type {Report, ReportResolution} from '../../definitions/api';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useNavigator} from '../../hooks/useNavigator';
import {api} from '../../services/api/api';

export function ResolutionButton({report, resolution}: {report: Report; resolution: ReportResolution}): ReactElement {
    const {t} = useTranslation('moderation');
    const navigator = useNavigator();
    const [resolveReport, isPending] = useApiMutation(api.endpoints.resolveReport);
    const removedType = resolution === 'member_removed' ? 'member' : report.targetType;

    async function submitResolution(): Promise<void> {
        if (await resolveReport({reportId: report.id, resolutionInput: {resolution}})) {
            navigator.showSnackbar({message: t('reports.done')});
        }
    }

    async function confirmRemoval(): Promise<void> {
        const isConfirmed = await navigator.confirm({
            title: t(`removal.${removedType}.title`, {name: report.reportedUser?.displayName ?? report.reportedText}),
            message: t(`removal.${removedType}.message`),
            confirmLabel: t(`removal.${removedType}.action`),
            destructive: true,
        });
        if (isConfirmed) {
            await submitResolution();
        }
    }

    return resolution === 'dismissed' ? (
        <CompactButton grow title={t('reports.dismiss')} busy={isPending} onPress={submitResolution} />
    ) : (
        <CompactButton
            grow
            tone="error"
            title={t(`removal.${removedType}.action`)}
            busy={isPending}
            onPress={confirmRemoval}
        />
    );
}
