import {useState, type ChangeEvent, type CSSProperties, type ReactElement} from 'react';
import {View} from 'react-native';
import type {DateTimeInputProps} from '../../src/platform/DateTimeInputProps';

/** Restrict the year to four digits, so that a partly typed one is invalid. */
const MINIMUM_DATE = '1000-01-01';
const MAXIMUM_DATE = '9999-12-31';

function getInputStyle(appearance: DateTimeInputProps['appearance'], isVisible: boolean): CSSProperties {
    return {
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        boxSizing: 'border-box',
        // A narrow field needs its width for a 12-hour time and the picker icon.
        paddingInline: 'min(14px, 4%)',
        border: `2px solid ${appearance.accentColor}`,
        borderRadius: appearance.borderRadius,
        outline: 'none',
        backgroundColor: appearance.backgroundColor,
        color: appearance.textColor,
        colorScheme: appearance.colorScheme,
        fontFamily: appearance.fontFamily,
        // Safari on iOS zooms into an input with a smaller font.
        fontSize: '1rem',
        opacity: isVisible ? 1 : 0,
    };
}

/** The browser's own input lies over `children` and is visible while it has the focus. */
export function DateTimeInput(props: DateTimeInputProps): ReactElement {
    // Null while unfocused. An incomplete or out-of-range entry is not passed to `onChange`.
    const [draftValue, setDraftValue] = useState<string | null>(null);

    function handleChange({target: {value, validity}}: ChangeEvent<HTMLInputElement>): void {
        setDraftValue(value);
        if (value !== '' && validity.valid) {
            props.onChange(value);
        }
    }

    return (
        <View>
            <View aria-hidden>{props.children}</View>
            <input
                type={props.mode}
                aria-label={props.accessibilityLabel}
                lang={props.locale}
                value={draftValue ?? props.value ?? ''}
                {...(props.mode === 'date' && {min: props.minimumDate ?? MINIMUM_DATE, max: MAXIMUM_DATE})}
                disabled={props.disabled}
                style={getInputStyle(props.appearance, draftValue !== null)}
                onChange={handleChange}
                onClick={event => event.currentTarget.showPicker()}
                onFocus={() => setDraftValue(props.value ?? '')}
                onBlur={() => setDraftValue(null)}
            />
        </View>
    );
}
