import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Option, OptionProps} from '../../components/controls/OptionProps';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import type {OrderMode} from '../../definitions/api';

export function OrderModeControl({value, onChange}: Pick<OptionProps<OrderMode>, 'value' | 'onChange'>): ReactElement {
    const {t} = useTranslation('order');
    const options: Option<OrderMode>[] = [
        {value: 'delivery', label: t('mode.delivery'), icon: 'bike'},
        {value: 'pickup', label: t('mode.pickup'), icon: 'footprints'},
    ];
    return <SegmentedControl label={t('mode.label')} options={options} value={value} onChange={onChange} />;
}
