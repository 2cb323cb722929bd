import type {ReactElement} from 'react';

import {ActionList} from '../../components/overlays/ActionList';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {type ActiveDialog, closeDialog} from '../overlays';

export function DialogView({dialog: {options}}: {dialog: ActiveDialog}): ReactElement {
    if (options.type === 'confirm') {
        return <ConfirmDialog {...options} onConfirm={() => closeDialog(true)} onCancel={() => closeDialog(false)} />;
    }

    const actions = options.actions.map((action, index) => ({...action, id: String(index)}));

    function selectAction(id: string): void {
        closeDialog(true);
        actions.find(action => action.id === id)?.onPress();
    }

    return (
        <ActionList
            title={options.title}
            actions={actions}
            onSelect={selectAction}
            onClose={() => closeDialog(false)}
        />
    );
}
