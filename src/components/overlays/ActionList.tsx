import type {ReactElement} from 'react';
import type {IconName} from '../Icon';
import {ListCard} from '../layout/ListCard';
import {ListItem} from '../layout/ListItem';
import {BottomSheet} from './BottomSheet';

interface Action<Id> {
    id: Id;
    label: string;
    icon?: IconName;
    destructive?: boolean;
}

interface ActionListProps<Id> {
    title?: string;
    actions: Action<Id>[];
    onSelect: (id: Id) => void;
    onClose: () => void;
}

export function ActionList<Id extends string | number>({
    title,
    actions,
    onSelect,
    onClose,
}: ActionListProps<Id>): ReactElement {
    return (
        <BottomSheet title={title} onClose={onClose}>
            <ListCard>
                {actions.map(({id, label, icon, destructive}) => (
                    <ListItem
                        key={id}
                        title={label}
                        titleColor={destructive ? 'error' : undefined}
                        icon={icon}
                        chevron={false}
                        onPress={() => onSelect(id)}
                    />
                ))}
            </ListCard>
        </BottomSheet>
    );
}
