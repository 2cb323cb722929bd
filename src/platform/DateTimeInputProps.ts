import type {ReactNode} from 'react';

/** Theme values for the parts that the platform draws. */
interface DateTimeInputAppearance {
    colorScheme: 'light' | 'dark';
    accentColor: string;
    backgroundColor: string;
    textColor: string;
    fontFamily: string;
    borderRadius: number;
}

/** Makes `children`, the closed field, a control that opens the platform's time or date picker. */
export interface DateTimeInputProps {
    mode: 'time' | 'date';
    /** `HH:mm` in time mode, `YYYY-MM-DD` in date mode, or null when empty. */
    value: string | null;
    onChange: (value: string) => void;
    /** Earliest selectable date, as `YYYY-MM-DD`. */
    minimumDate?: string;
    disabled?: boolean;
    accessibilityLabel: string;
    /** BCP 47 language tag. */
    locale: string;
    appearance: DateTimeInputAppearance;
    children: ReactNode;
}
