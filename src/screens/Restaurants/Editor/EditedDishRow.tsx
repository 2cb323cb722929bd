import type {ReactElement} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {CompactButton} from '../../../components/buttons/CompactButton';
import {Checkbox} from '../../../components/controls/Checkbox';
import {CardSection} from '../../../components/layout/CardSection';
import {Row} from '../../../components/layout/Row';
import type {MenuItem} from '../../../definitions/api';
import {useNavigator} from '../../../hooks/useNavigator';
import {DishFormFields} from './DishFormFields';
import type {DishEditor} from './useDishEditor';
import type {MenuDraft} from './useMenuDraft';

interface EditedDishRowProps {
    item: MenuItem;
    draft: MenuDraft;
    dishEditor: DishEditor;
}

export function EditedDishRow({item, draft, dishEditor}: EditedDishRowProps): ReactElement {
    const {t} = useTranslation(['restaurants', 'common']);
    const navigator = useNavigator();
    const {control} = dishEditor.form;
    const category = useWatch({control, name: 'category'});
    const categorySize = draft.items.filter(other => other.category === item.category).length;
    const canRenameCategory = item.category !== null && item.category !== category.trim() && categorySize > 1;
    const closeRow = (): unknown => dishEditor.switchTarget(null);

    function removeDish(): void {
        dishEditor.discardInput();
        draft.removeItem(item.id);
        navigator.showSnackbar({
            message: t('dish.removed', {name: item.name}),
            action: {label: t('common:actions.undo'), onPress: () => draft.upsertItems([item])},
        });
    }

    return (
        <CardSection>
            <DishFormFields form={dishEditor.form} onSubmit={closeRow} />
            {canRenameCategory && (
                <Controller
                    control={control}
                    name="renameCategory"
                    render={({field}) => (
                        <Checkbox
                            label={t('dish.renameCategory', {category: item.category})}
                            checked={field.value}
                            onChange={field.onChange}
                        />
                    )}
                />
            )}
            <Row wrap>
                <CompactButton
                    grow
                    tone="error"
                    icon="trash-2"
                    title={t('common:actions.remove')}
                    onPress={removeDish}
                />
                <CompactButton grow icon="check" title={t('common:actions.done')} onPress={closeRow} />
            </Row>
        </CardSection>
    );
}
