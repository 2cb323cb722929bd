import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import {IconButton} from '../../../components/buttons/IconButton';
import {createOptionalTextSchema} from '../../../components/forms/fieldSchemas';
import {TextField} from '../../../components/forms/TextField';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {useFormMutation} from '../../../hooks/useFormMutation';
import {api} from '../../../services/api/api';
import {limits} from '../../../services/api/generated/limits';

const messageSchema = createOptionalTextSchema(limits.messageLength);

interface MessageDraft {
    text: string;
    /** Changes with the text, so that a retry is stored once and an edited message is not taken for a retry. */
    clientId: string;
}

function createDraft(text = ''): MessageDraft {
    return {text, clientId: createUuid()};
}

export function MessageComposer({orderId}: {orderId: string}): ReactElement {
    const {t} = useTranslation('order');
    const [draft, setDraft] = useState(createDraft);
    const [addMessage, isSending, sendError] = useFormMutation(api.endpoints.addOrderMessage);
    const {data: text, error: validationError} = messageSchema.safeParse(draft.text);
    useDiscardConfirmation(draft.text.trim() !== '');

    async function sendMessage(): Promise<void> {
        if (!text || isSending) {
            return;
        }
        if (await addMessage({orderId, messageInput: {clientId: draft.clientId, text}})) {
            // What the user typed while the request was running stays in the field.
            setDraft(current => createDraft(current.text.replace(draft.text, '').trimStart()));
        }
    }

    return (
        <TextField
            hideLabel
            label={t('messages.label')}
            placeholder={t('messages.placeholder')}
            value={draft.text}
            onChangeText={newText => setDraft(createDraft(newText))}
            error={validationError?.issues[0]?.message ?? sendError}
            enterKeyHint="send"
            submitBehavior="submit"
            onSubmitEditing={sendMessage}
            action={
                <IconButton
                    icon="send-horizontal"
                    variant="solid"
                    tone="accent"
                    label={t('messages.send')}
                    busy={isSending}
                    disabled={!text}
                    onPress={sendMessage}
                />
            }
        />
    );
}
