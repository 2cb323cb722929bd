import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {CompactButton} from '../../../components/buttons/CompactButton';
import {TextButton} from '../../../components/buttons/TextButton';
import {CardSection} from '../../../components/layout/CardSection';
import {ListCard} from '../../../components/layout/ListCard';
import {Row} from '../../../components/layout/Row';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {Stack} from '../../../components/layout/Stack';
import type {Member} from '../../../definitions/api';
import {useMemberUpdate} from './useMemberUpdate';

/** The requests are the header of a list, which is not virtualized. */
const PAGE_SIZE = 10;

export function PendingMembers({members}: {members: Member[]}): ReactElement | null {
    const {t} = useTranslation('group');
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
    return members.length === 0 ? null : (
        <>
            <SectionHeader
                title={t('requests.title')}
                trailing={<Badge tone="warning" text={t('requests.count', {count: members.length})} />}
            />
            <ListCard>
                {members.slice(0, visibleCount).map(member => (
                    <PendingMemberRow key={member.id} member={member} />
                ))}
            </ListCard>
            {members.length > visibleCount && (
                <TextButton title={t('requests.showMore')} onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
            )}
        </>
    );
}

function PendingMemberRow({member}: {member: Member}): ReactElement {
    const {t} = useTranslation('group');
    const [approveRequest, isApproving] = useMemberUpdate(member.id);
    const [declineRequest, isDeclining] = useMemberUpdate(member.id);
    const name = member.displayName;
    return (
        <CardSection>
            <Row gap="md" align="flex-start">
                <Avatar person={member} size="lg" />
                <Stack grow gap="sm">
                    <Stack gap="none">
                        <AppText variant="bodyStrong">{name}</AppText>
                        <AppText variant="secondary" color="textSecondary">
                            {member.email}
                        </AppText>
                    </Stack>
                    <Row wrap>
                        <CompactButton
                            grow
                            title={t('requests.decline')}
                            label={t('requests.declineLabel', {name})}
                            busy={isDeclining}
                            disabled={isApproving}
                            onPress={() => declineRequest({status: 'declined'}, t('requests.declined', {name}))}
                        />
                        <CompactButton
                            grow
                            tone="positive"
                            icon="check"
                            title={t('requests.approve')}
                            label={t('requests.approveLabel', {name})}
                            busy={isApproving}
                            disabled={isDeclining}
                            onPress={() => approveRequest({status: 'active'}, t('requests.approved', {name}))}
                        />
                    </Row>
                </Stack>
            </Row>
        </CardSection>
    );
}
