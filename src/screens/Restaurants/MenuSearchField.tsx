import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SearchField} from '../../components/forms/SearchField';
import type {TextFieldProps} from '../../components/forms/TextField';

const MIN_SEARCHABLE_DISH_COUNT = 10;

interface MenuSearchFieldProps extends Pick<TextFieldProps, 'value' | 'onChangeText' | 'onFocus'> {
    dishCount: number;
}

/** Hidden for a menu that is short enough to read. */
export function MenuSearchField({dishCount, ...fieldProps}: MenuSearchFieldProps): ReactElement | null {
    const {t} = useTranslation('restaurants');
    const isShown = dishCount >= MIN_SEARCHABLE_DISH_COUNT || fieldProps.value !== '';
    return isShown ? <SearchField {...fieldProps} label={t('menu.search')} /> : null;
}
