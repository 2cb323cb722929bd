const CONTROL_SELECTOR = '[role=checkbox], [role=radio], [role=switch], [role=tab]';

/** ARIA expects Space to activate these roles, which react-native-web presses only on Enter. */
export function pressControlOnSpace(event: KeyboardEvent): void {
    if (event.key === ' ' && event.target instanceof HTMLDivElement && event.target.matches(CONTROL_SELECTOR)) {
        event.preventDefault();
        if (!event.repeat) {
            event.target.click();
        }
    }
}
