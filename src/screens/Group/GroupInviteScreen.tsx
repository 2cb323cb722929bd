import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {CompactButton} from '../../components/buttons/CompactButton';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {LoadErrorBanner} from '../../components/feedback/LoadErrorBanner';
import {SkeletonFigure} from '../../components/feedback/SkeletonFigure';
import {Row} from '../../components/layout/Row';
import {BottomSheet} from '../../components/overlays/BottomSheet';
import {QrCode} from '../../components/QrCode';
import type {Group} from '../../definitions/api';
import {useCopyText} from '../../hooks/useCopyText';
import {useGroupQuery} from '../../hooks/useGroupQuery';
import {useNavigator} from '../../hooks/useNavigator';
import {useShareText} from '../../hooks/useShareText';
import {RegenerateInviteButton} from './RegenerateInviteButton';

export function GroupInviteScreen(): ReactElement {
    const {t} = useTranslation('group');
    const navigator = useNavigator();
    const shareText = useShareText();
    const {currentData: group, error, refetch} = useGroupQuery();
    const shareButton = group && (
        <PrimaryButton
            icon="share"
            title={t('invite.share')}
            onPress={() => shareText(t('invite.shareText', {name: group.name, url: group.inviteUrl}))}
        />
    );
    const placeholder = error ? <LoadErrorBanner error={error} refetch={refetch} /> : <SkeletonFigure />;
    return (
        <BottomSheet title={t('invite.title')} footer={shareButton} onClose={navigator.requestClose}>
            {group ? <InviteLink group={group} /> : placeholder}
        </BottomSheet>
    );
}

function InviteLink({group: {name, inviteUrl}}: {group: Group}): ReactElement {
    const {t} = useTranslation('group');
    const copyText = useCopyText();
    return (
        <>
            <AppText color="textSecondary">{t('invite.message', {name})}</AppText>
            <QrCode value={inviteUrl} label={t('invite.qrCode', {name})} />
            <AppText selectable variant="secondary" color="textSecondary" align="center">
                {inviteUrl}
            </AppText>
            <Row wrap justify="center">
                <CompactButton icon="copy" title={t('invite.copy')} onPress={() => copyText(inviteUrl)} />
                <RegenerateInviteButton />
            </Row>
        </>
    );
}
