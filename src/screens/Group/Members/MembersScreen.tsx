import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {ConnectionBanner} from '../../../components/feedback/ConnectionBanner';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {QueryScreen} from '../../../components/feedback/QueryScreen';
import {SkeletonRows} from '../../../components/feedback/SkeletonRows';
import {SearchField} from '../../../components/forms/SearchField';
import {CardRow} from '../../../components/layout/CardRow';
import {Screen} from '../../../components/layout/Screen';
import {ScreenList} from '../../../components/layout/ScreenList';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {Member} from '../../../definitions/api';
import type {QueryState} from '../../../definitions/QueryState';
import {listActiveMembers} from '../../../entities/membership';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';
import {useSearchResults} from '../../../hooks/useSearchResults';
import {useTodayQuery} from '../../../hooks/useTodayQuery';
import {useTopBar} from '../../../hooks/useTopBar';
import {api} from '../../../services/api/api';
import {useRefetchOnGroupChange} from '../useRefetchOnGroupChange';
import {MemberRow} from './MemberRow';
import {PendingMembers} from './PendingMembers';

const SEARCH_KEYS = ['displayName'];
const MIN_SEARCHABLE_COUNT = 12;

export function MembersScreen(): ReactElement {
    const {t} = useTranslation('group');
    const {id: groupId, name} = useCurrentGroup();
    const query = api.endpoints.listMembers.useQuery({groupId});
    useTodayQuery();
    useRefetchOnGroupChange(query);
    useTopBar({title: t('members.title'), subtitle: name});
    return (
        <QueryScreen query={query} skeleton={<SkeletonRows count={6} leading="avatar" />}>
            {members => <MemberList members={members} query={query} />}
        </QueryScreen>
    );
}

function MemberList({members, query}: {members: Member[]; query: QueryState<Member[]>}): ReactElement {
    const {t} = useTranslation('group');
    const navigator = useNavigator();
    const {id: userId} = useCurrentUser();
    const [searchText, setSearchText] = useState('');
    const activeMembers = useMemo(() => listActiveMembers(members, userId), [members, userId]);
    const matches = useSearchResults(activeMembers, SEARCH_KEYS, searchText);
    const isSearchable = activeMembers.length >= MIN_SEARCHABLE_COUNT || searchText !== '';

    const header = (
        <>
            <ConnectionBanner error={query.error} />
            <PendingMembers members={members.filter(member => member.status === 'pending')} />
            <SectionHeader title={t('members.count', {count: activeMembers.length})} />
            {isSearchable && (
                <SearchField label={t('members.search')} value={searchText} onChangeText={setSearchText} />
            )}
        </>
    );
    const inviteButton = (
        <PrimaryButton icon="user-plus" title={t('invite.title')} onPress={() => navigator.showSheet('GroupInvite')} />
    );
    return (
        <Screen scroll={false} footer={inviteButton}>
            <ScreenList
                data={matches}
                keyExtractor={({id}) => id}
                ListHeaderComponent={header}
                ListEmptyComponent={<EmptyState compact illustration="pendingApproval" title={t('members.noMatch')} />}
                renderItem={({item, index}) => (
                    <CardRow isFirst={index === 0} isLast={index === matches.length - 1}>
                        <MemberRow member={item} />
                    </CardRow>
                )}
                onRefresh={query.refetch}
            />
        </Screen>
    );
}
