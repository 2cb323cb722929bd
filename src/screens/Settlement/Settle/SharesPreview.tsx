import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../../components/Amount';
import {Banner} from '../../../components/feedback/Banner';
import {SkeletonRows} from '../../../components/feedback/SkeletonRows';
import {IconLabel} from '../../../components/IconLabel';
import {CardSection} from '../../../components/layout/CardSection';
import {ListCard} from '../../../components/layout/ListCard';
import {Row} from '../../../components/layout/Row';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {Order} from '../../../definitions/api';
import {listShareUserIds} from '../../../entities/shareLines';
import {useUserNames} from '../../../hooks/useUserNames';
import {ShareRow} from '../ShareRow';
import type {SettlementPreview} from './useSettlementPreview';

interface SharesPreviewProps {
    order: Order;
    preview: SettlementPreview;
}

export function SharesPreview({order, preview}: SharesPreviewProps): ReactElement {
    const {t} = useTranslation('settlement');
    const legend = t(preview.settlement?.differenceCents ? 'shares.legendWithDifference' : 'shares.legend');
    return (
        <>
            <SectionHeader title={t('shares.title')} trailing={legend} />
            <PreviewCard order={order} preview={preview} />
        </>
    );
}

function PreviewCard({order, preview: {settlement, input, error}}: SharesPreviewProps): ReactElement {
    const {t} = useTranslation('settlement');
    const names = useUserNames(order.users);
    if (error && !input) {
        return <Banner icon="calculator" message={t('shares.unavailable')} />;
    }
    if (!settlement) {
        return <SkeletonRows count={3} leading="avatar" />;
    }
    const {shares, totalCents} = settlement;
    if (shares.length === 0) {
        return <Banner message={t(order.items.length > 0 ? 'shares.noParticipants' : 'shares.noItems')} />;
    }
    return (
        <ListCard aria-busy={!input}>
            {listShareUserIds(order, shares).map(userId => (
                <ShareRow
                    key={userId}
                    userId={userId}
                    names={names}
                    share={shares.find(share => share.userId === userId)}
                />
            ))}
            <CardSection>
                <Row accessible justify="space-between">
                    <TotalLabel input={input} />
                    <Amount cents={totalCents} />
                </Row>
            </CardSection>
        </ListCard>
    );
}

function TotalLabel({input}: Pick<SettlementPreview, 'input'>): ReactElement {
    const {t} = useTranslation('settlement');
    if (!input) {
        return <IconLabel icon="refresh-cw" variant="label" text={t('shares.outdated')} />;
    }
    return input.receiptTotalCents === null ? (
        <IconLabel icon="equal" variant="label" text={t('shares.total')} />
    ) : (
        <IconLabel icon="circle-check" variant="label" color="positive" text={t('shares.matchesReceipt')} />
    );
}
