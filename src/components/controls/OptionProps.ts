import type {IconName} from '../Icon';
import type {IllustrationName} from '../illustrations/Illustration';

export interface Option<Value> {
    value: Value;
    label: string;
    icon?: IconName;
    illustration?: IllustrationName;
}

/** The props of every control that selects one of several options. */
export interface OptionProps<Value> {
    /** Accessible name of the group. */
    label: string;
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}
