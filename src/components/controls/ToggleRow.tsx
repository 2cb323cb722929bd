import type {ReactElement} from 'react';
import {ListItem, type ListItemProps} from '../layout/ListItem';
import {SelectionMark} from './SelectionMark';
import {SwitchMark} from './SwitchMark';

interface ToggleRowProps extends Pick<ListItemProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'disabled'> {
    type: 'switch' | 'checkbox' | 'radio';
    checked: boolean;
    /** A radio row always passes true. */
    onChange: (checked: boolean) => void;
}

/** A row that is one switch, checkbox or radio button as a whole. */
export function ToggleRow({type, checked, onChange, ...itemProps}: ToggleRowProps): ReactElement {
    const state = {checked, disabled: itemProps.disabled};
    return (
        <ListItem
            label={itemProps.title}
            {...itemProps}
            role={type}
            aria-checked={checked}
            chevron={false}
            trailing={type === 'switch' ? <SwitchMark {...state} /> : <SelectionMark {...state} shape={type} />}
            onPress={() => onChange(type === 'radio' || !checked)}
        />
    );
}
