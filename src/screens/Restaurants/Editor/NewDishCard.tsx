import {type ReactElement, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {CompactButton} from '../../../components/buttons/CompactButton';
import {useAnnouncement} from '../../../components/feedback/useAnnouncement';
import {IconLabel} from '../../../components/IconLabel';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {DishFormFields} from './DishFormFields';
import type {DishEditor} from './useDishEditor';

export function NewDishCard({dishEditor}: {dishEditor: DishEditor}): ReactElement {
    const {t} = useTranslation(['restaurants', 'common']);
    const [addedMessage, setAddedMessage] = useState<string>();
    const {form} = dishEditor;
    const {isDirty} = useFormState({control: form.control});
    useAnnouncement(addedMessage);

    async function addDish(): Promise<void> {
        const item = await dishEditor.addDish();
        setAddedMessage(item && t('dish.added', {name: item.name}));
    }

    return (
        <Card>
            <DishFormFields autoFocus form={form} onSubmit={addDish} />
            <Row wrap>
                <CompactButton
                    grow
                    title={isDirty ? t('common:actions.cancel') : t('common:actions.done')}
                    onPress={dishEditor.discardInput}
                />
                <CompactButton grow tone="accent" icon="plus" title={t('dish.add')} onPress={addDish} />
            </Row>
            {addedMessage ? <IconLabel role="status" icon="circle-check" color="positive" text={addedMessage} /> : null}
        </Card>
    );
}
