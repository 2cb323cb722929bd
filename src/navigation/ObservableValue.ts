/** State that lives outside React, with the interface that `useSyncExternalStore` takes. */
export class ObservableValue<Value> {
    private readonly listeners = new Set<() => void>();
    private value: Value;

    constructor(initialValue: Value) {
        this.value = initialValue;
    }

    getValue = (): Value => this.value;

    setValue = (value: Value): void => {
        this.value = value;
        this.listeners.forEach(listener => listener());
    };

    updateValue = (update: (value: Value) => Value): void => this.setValue(update(this.value));

    subscribe = (listener: () => void): (() => void) => {
        this.listeners.add(listener);
        return () => {
            this.listeners.delete(listener);
        };
    };
}
