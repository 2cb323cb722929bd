import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {FilterChips} from '../../../components/controls/FilterChips';

interface CategoryChipsProps {
    categories: string[];
    /** Null selects all categories. */
    value: string | null;
    onChange: (category: string | null) => void;
}

function CategoryChipsContent({categories, value, onChange}: CategoryChipsProps): ReactElement {
    const {t} = useTranslation('order');
    const options = [
        {value: null, label: t('menu.allCategories')},
        ...categories.map(name => ({value: name, label: name})),
    ];
    return <FilterChips label={t('menu.categories')} options={options} value={value} onChange={onChange} />;
}

export const CategoryChips = memo(CategoryChipsContent);
