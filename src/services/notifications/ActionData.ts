/** The values that the server attaches to a notification. Which keys exist depends on its category. */
export type ActionData = Partial<Record<string, string>>;

export function requireValue(data: ActionData, key: string): string {
    const value = data[key];
    if (value === undefined) {
        throw new Error(`The notification's data has no key "${key}".`);
    }
    return value;
}
