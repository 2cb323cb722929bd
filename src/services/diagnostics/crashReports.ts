import {hasChanged} from '../../store/hasChanged';
import {selectIsRehydrated, selectUser} from '../../store/selectors';
import type {RootState, StartListening} from '../../store/types';

/** Undefined until the stored state has been read. Until then the reporter keeps the setting of the last launch. */
function selectCrashReportsEnabled(state: RootState): boolean | undefined {
    return selectIsRehydrated(state) ? selectUser(state)?.crashReportsEnabled === true : undefined;
}

export function addCrashReportsListener(startListening: StartListening): void {
    startListening({
        predicate: hasChanged(selectCrashReportsEnabled),
        effect: (_action, {getState, extra}) =>
            extra.adapters.crashReporter.setEnabled(selectCrashReportsEnabled(getState()) === true),
    });
}
