import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {shallowEqual} from 'react-redux';
import {z} from 'zod';

import {useFormatters} from '../../../hooks/useFormatters';
import {detailsSchema} from './restaurantSchemas';

export type RestaurantDetails = z.output<typeof detailsSchema>;

export type DetailsForm = UseFormReturn<z.input<typeof detailsSchema>, unknown, RestaurantDetails>;

/** A new restaurant starts as a favourite, so that the next poll holds it. */
const NEW_RESTAURANT: RestaurantDetails = {
    name: '',
    cuisine: 'other',
    phone: null,
    website: null,
    minOrderCents: 0,
    favourite: true,
    closedWeekdays: [],
};

export function useDetailsForm(details = NEW_RESTAURANT): DetailsForm {
    const {formatAmount} = useFormatters();
    const {name, cuisine, phone, website, minOrderCents, favourite, closedWeekdays} = details;
    return useForm({
        resolver: zodResolver(detailsSchema),
        defaultValues: {
            name,
            cuisine,
            favourite,
            closedWeekdays,
            phone: phone ?? '',
            website: website ?? '',
            minOrderCents: minOrderCents > 0 ? formatAmount(minOrderCents) : '',
        },
    });
}

/** The fields of `details` that the user has edited, so that saving keeps another member's changes to the others. */
export function pickEditedFields(form: DetailsForm, details: RestaurantDetails): Partial<RestaurantDetails> {
    const initialDetails = detailsSchema.parse(form.formState.defaultValues);
    const editedNames = detailsSchema
        .keyof()
        .options.filter(name => !shallowEqual(details[name], initialDetails[name]));
    return Object.fromEntries(editedNames.map(name => [name, details[name]]));
}
