import {useState} from 'react';

/** True from the first render in which `value` is true. */
export function useHasBeenTrue(value: boolean): boolean {
    const [hasBeenTrue, setHasBeenTrue] = useState(value);
    if (value && !hasBeenTrue) {
        setHasBeenTrue(true);
    }
    return hasBeenTrue;
}
