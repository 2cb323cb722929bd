import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TextButton} from '../../components/buttons/TextButton';
import {TextField} from '../../components/forms/TextField';
import {IconLabel} from '../../components/IconLabel';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {Stack} from '../../components/layout/Stack';
import type {GroupSummary} from '../../definitions/api';
import type {QueryState} from '../../definitions/QueryState';
import {useNavigator} from '../../hooks/useNavigator';
import {usePlatform} from '../../hooks/usePlatform';
import {getErrorMessage} from '../../locales/getErrorMessage';

interface InviteLinkFieldProps {
    text: string;
    onChangeText: (text: string) => void;
    /** Undefined while `text` holds no invite link. */
    inviteQuery: QueryState<GroupSummary> | undefined;
}

export function InviteLinkField({text, onChangeText, inviteQuery}: InviteLinkFieldProps): ReactElement {
    const {t} = useTranslation('join');
    const {clipboard} = usePlatform();
    const navigator = useNavigator();
    const [isFocused, setIsFocused] = useState(false);

    async function pasteText(): Promise<void> {
        const clipboardText = await clipboard.readText().catch(() => '');
        if (clipboardText) {
            onChangeText(clipboardText);
        } else {
            navigator.showSnackbar({message: t('link.pasteFailed')});
        }
    }

    function getError(): string | undefined {
        if (inviteQuery) {
            return inviteQuery.error ? getErrorMessage(inviteQuery.error) : undefined;
        }
        return text.trim() && !isFocused ? t('link.notFound') : undefined;
    }

    return (
        <>
            <SectionHeader title={t('link.heading')} />
            <Stack gap="sm">
                <TextField
                    hideLabel
                    label={t('link.label')}
                    placeholder={t('link.placeholder')}
                    icon="link"
                    action={<TextButton title={t('link.paste')} onPress={pasteText} />}
                    inputMode="url"
                    autoCapitalize="none"
                    autoComplete="off"
                    autoCorrect={false}
                    enterKeyHint="done"
                    value={text}
                    error={getError()}
                    onChangeText={onChangeText}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    onSubmitEditing={() => inviteQuery?.refetch()}
                />
                {inviteQuery && !inviteQuery.error && <InviteStatus group={inviteQuery.currentData} />}
            </Stack>
        </>
    );
}

function InviteStatus({group}: {group: GroupSummary | undefined}): ReactElement {
    const {t} = useTranslation('join');
    return group ? (
        <IconLabel role="status" icon="circle-check" color="positive" text={t('link.valid', {name: group.name})} />
    ) : (
        <IconLabel role="status" icon="circle-dashed" text={t('link.checking')} />
    );
}
