import {CheckBox} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {makeStyles} from '../../styles/makeStyles';
import {pressedStyle} from '../../styles/motion';
import {AppText} from '../AppText';
import {SelectionMark} from './SelectionMark';

interface CheckboxProps {
    label: string;
    /** Keeps the label for assistive technology only, as in a table of checkboxes. */
    hideLabel?: boolean;
    checked: boolean;
    onChange: (checked: boolean) => void;
}

export function Checkbox({label, hideLabel, checked, onChange}: CheckboxProps): ReactElement {
    const styles = useStyles();
    const [isPressed, setIsPressed] = useState(false);
    const mark = <SelectionMark shape="checkbox" checked={checked} />;
    return (
        <CheckBox
            role="checkbox"
            aria-label={label}
            aria-checked={checked}
            checked={checked}
            checkedIcon={mark}
            uncheckedIcon={mark}
            title={hideLabel ? undefined : <AppText>{label}</AppText>}

            onPress={() => onChange(!checked)}
            onPressIn={() => setIsPressed(true)}
            onPressOut={() => setIsPressed(false)}
            center={hideLabel}
            containerStyle={[styles.container, isPressed && pressedStyle]}
            wrapperStyle={styles.content}
        />
    );
}

const useStyles = makeStyles(({sizes, spacing}) => ({
    container: {
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        justifyContent: 'center',
        margin: 0,
        marginLeft: 0,
        marginRight: 0,
        padding: 0,
        backgroundColor: 'transparent',
    },
    content: {gap: spacing.md},
}));
