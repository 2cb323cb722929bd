import {useState, type ChangeEvent, type CSSProperties, type ReactElement} from 'react';
import {View} from 'react-native';
import type {DateTimeInputProps} from '../../src/platform/DateTimeInputProps';

/** Without a four-digit `max`, Chromium accepts years of up to six digits. */
const MAXIMUM_DATE = '9999-12-31';

function getInputStyle(appearance: DateTimeInputProps['appearance'], isVisible: boolean): CSSProperties {
    return {
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        boxSizing: 'border-box',
        paddingInline: 14,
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
    // Null while unfocused. An incomplete entry is the empty string and is not passed to `onChange`.
    const [draftValue, setDraftValue] = useState<string | null>(null);

    function handleChange({target: {value}}: ChangeEvent<HTMLInputElement>): void {
        setDraftValue(value);
        if (value !== '') {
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
                min={props.minimumDate}
                max={props.mode === 'date' ? MAXIMUM_DATE : undefined}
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
