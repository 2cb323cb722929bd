import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {IconLabel} from '../../components/IconLabel';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import type {Report} from '../../definitions/api';
import {useFormatDay} from '../../hooks/useFormatDay';
import {useFormatters} from '../../hooks/useFormatters';
import {ReportedContent} from './ReportedContent';
import {ResolutionButton} from './ResolutionButton';

export function ReportCard({report}: {report: Report}): ReactElement {
    const {t} = useTranslation('moderation');
    const {formatTime} = useFormatters();
    const formatDay = useFormatDay();
    const {targetType, reportedText, reportedUser, reason, comment, createdAt, allowedResolutions} = report;
    return (
        <Card>
            <Row wrap justify="space-between">
                <Badge icon="flag" tone={report.resolution ? 'neutral' : 'warning'} text={t(`reasons.${reason}`)} />
                <AppText variant="caption" color="textSecondary">
                    {`${formatDay(createdAt)} · ${formatTime(createdAt)}`}
                </AppText>
            </Row>
            <ReportedContent targetType={targetType} text={reportedText} author={reportedUser} />
            {comment ? (
                <Stack gap="none">
                    <AppText variant="caption" color="textSecondary">
                        {t('reports.comment')}
                    </AppText>
                    <AppText>{comment}</AppText>
                </Stack>
            ) : null}
            {report.resolution ? (
                <IconLabel icon="circle-check" text={t(`resolutions.${report.resolution}`)} />
            ) : (
                <Row wrap key={report.id}>
                    {allowedResolutions.map(resolution => (
                        <ResolutionButton key={resolution} report={report} resolution={resolution} />
                    ))}
                </Row>
            )}
        </Card>
    );
}
