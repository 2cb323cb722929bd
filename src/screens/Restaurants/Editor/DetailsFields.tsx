import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {ToggleRow} from '../../../components/controls/ToggleRow';
import {WeekdayChips} from '../../../components/controls/WeekdayChips';
import {Field} from '../../../components/forms/Field';
import {FormMoneyField} from '../../../components/forms/FormMoneyField';
import {FormTextField} from '../../../components/forms/FormTextField';
import {ListCard} from '../../../components/layout/ListCard';
import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';
import {urlInputProps} from '../urlInputProps';
import {CuisinePicker} from './CuisinePicker';
import {DuplicateNameWarning} from './DuplicateNameWarning';
import type {DetailsForm} from './useDetailsForm';

const MIN_FIELD_WIDTH = 160;

interface DetailsFieldsProps {
    form: DetailsForm;
    checksDuplicateName: boolean;
}

export function DetailsFields({form, checksDuplicateName}: DetailsFieldsProps): ReactElement {
    const {t} = useTranslation('restaurants');
    const {fontScale} = useWindowDimensions();
    const minFieldWidth = MIN_FIELD_WIDTH * Math.min(fontScale, 1.5);
    const {control} = form;
    return (
        <Stack gap="lg">
            <FormTextField
                control={control}
                name="name"
                label={t('editor.name')}
                autoFocus={form.getValues('name') === ''}
                autoCapitalize="words"
                autoCorrect={false}
                enterKeyHint="done"
            />
            {checksDuplicateName && <DuplicateNameWarning form={form} />}
            <Controller
                control={control}
                name="cuisine"
                render={({field}) => <CuisinePicker value={field.value} onChange={field.onChange} />}
            />
            <FormTextField
                {...urlInputProps}
                control={control}
                name="website"
                label={t('editor.website')}
                placeholder={t('editor.optional')}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('phone')}
            />
            <Row wrap gap="md" align="flex-start">
                <Stack grow minWidth={minFieldWidth}>
                    <FormTextField
                        control={control}
                        name="phone"
                        label={t('editor.phone')}
                        placeholder={t('editor.optional')}
                        inputMode="tel"
                        autoComplete="off"
                    />
                </Stack>
                <Stack grow minWidth={minFieldWidth}>
                    <FormMoneyField
                        control={control}
                        name="minOrderCents"
                        label={t('editor.minimum')}
                        compact={false}
                    />
                </Stack>
            </Row>
            <Field label={t('editor.closedWeekdays')} hint={t('editor.closedWeekdaysHint')}>
                <Controller
                    control={control}
                    name="closedWeekdays"
                    render={({field}) => (
                        <WeekdayChips
                            label={t('editor.closedWeekdays')}
                            value={field.value}
                            onChange={field.onChange}
                        />
                    )}
                />
            </Field>
            <ListCard>
                <Controller
                    control={control}
                    name="favourite"
                    render={({field}) => (
                        <ToggleRow
                            type="switch"
                            icon="star"
                            title={t('editor.favourite')}
                            subtitle={t('editor.favouriteHint')}
                            checked={field.value}
                            onChange={field.onChange}
                        />
                    )}
                />
            </ListCard>
        </Stack>
    );
}
