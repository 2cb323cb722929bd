import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {SkeletonCards} from '../../components/feedback/SkeletonCards';
import {Screen} from '../../components/layout/Screen';
import {useNavigator} from '../../hooks/useNavigator';
import {useTodayQuery} from '../../hooks/useTodayQuery';
import {ClosedPoll} from './ClosedPoll';
import {OpenPoll} from './OpenPoll';
import {usePollTopBar} from './usePollTopBar';

export function PollScreen(): ReactElement {
    const query = useTodayQuery();
    usePollTopBar(query.currentData);
    return (
        <QueryScreen query={query} skeleton={<SkeletonCards />}>
            {today => {
                if (!today.poll) {
                    return <NoPoll />;
                }
                const Content = today.poll.status === 'open' ? OpenPoll : ClosedPoll;
                return <Content today={today} poll={today.poll} query={query} />;
            }}
        </QueryScreen>
    );
}

function NoPoll(): ReactElement {
    const {t} = useTranslation('poll');
    const navigator = useNavigator();
    return (
        <Screen footer={<PrimaryButton title={t('none.back')} onPress={navigator.popToRoot} />}>
            <EmptyState illustration="noLunch" title={t('none.title')} message={t('none.message')} />
        </Screen>
    );
}
