import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/feedback/EmptyState';
import {QueryScreen} from '../../../components/feedback/QueryScreen';
import {SkeletonCards} from '../../../components/feedback/SkeletonCards';
import {Screen} from '../../../components/layout/Screen';
import type {ScreenParams} from '../../../definitions/screenParams';
import {listCorrectableUsers} from '../../../entities/corrections';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useOrderQuery} from '../../../hooks/useOrderQuery';
import {useTopBar} from '../../../hooks/useTopBar';
import {selectToday} from '../../../store/selectors';
import {CorrectionEditor} from './CorrectionEditor';

export function CorrectionScreen({orderId, userId}: ScreenParams['Correction']): ReactElement {
    const {t} = useTranslation('settlement');
    const query = useOrderQuery(orderId);
    const groupMembers = useAppSelector(selectToday)?.members ?? [];
    useTopBar({title: t('correction.title'), subtitle: query.currentData?.restaurant.name});
    return (
        <QueryScreen query={query} skeleton={<SkeletonCards count={2} />}>
            {order => {
                const members = listCorrectableUsers(order, groupMembers);
                const defaultMember = userId ? members.find(({id}) => id === userId) : members[0];
                return defaultMember ? (
                    <CorrectionEditor order={order} members={members} defaultUserId={defaultMember.id} />
                ) : (
                    <Screen>
                        <EmptyState
                            illustration="allSettled"
                            title={t('correction.noMember.title')}
                            message={t('correction.noMember.message')}
                        />
                    </Screen>
                );
            }}
        </QueryScreen>
    );
}
