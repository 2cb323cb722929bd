import type {ReactElement} from 'react';

import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import type {Order} from '../../../definitions/api';
import type {OrderCommand} from '../../../entities/orderCommands';
import {useOrderCommands} from '../useOrderCommands';

const COMMANDS: OrderCommand[] = ['addMemberItem', 'editFees', 'extend', 'reopen'];

/** The orderer's common commands, which the overflow menu also lists. */
export function OrdererTools({order}: {order: Order}): ReactElement {
    const commands = useOrderCommands(order);
    return (
        <ListCard>
            {COMMANDS.flatMap(command => commands.get(command) ?? []).map(({label, icon, onPress}) => (
                <ListItem key={label} icon={icon} title={label} onPress={onPress} />
            ))}
        </ListCard>
    );
}
