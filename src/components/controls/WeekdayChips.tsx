import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {getTileStyle} from '../../styles/getTileStyle';
import {makeStyles} from '../../styles/makeStyles';
import {AppText} from '../AppText';
import {Touchable} from '../buttons/Touchable';
import {Row} from '../layout/Row';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface WeekdayChipsProps {
    /** Accessible name of the group. */
    label: string;
    /** ISO weekdays: Monday is 1. */
    value: number[];
    onChange: (weekdays: number[]) => void;
    /** The weekdays that can be selected. Defaults to all. */
    enabledWeekdays?: number[];
}

export function WeekdayChips({
    label,
    value,
    onChange,
    enabledWeekdays = ISO_WEEKDAYS,
}: WeekdayChipsProps): ReactElement {
    const styles = useStyles();
    const {formatWeekday} = useFormatters();

    function toggleWeekday(toggledWeekday: number): void {
        onChange(
            ISO_WEEKDAYS.filter(weekday =>
                weekday === toggledWeekday ? !value.includes(weekday) : value.includes(weekday),
            ),
        );
    }

    return (
        <Row role="group" aria-label={label} gap="none" justify="space-between">
            {ISO_WEEKDAYS.map(weekday => {
                const isSelected = value.includes(weekday);
                const isDisabled = !enabledWeekdays.includes(weekday);
                return (
                    <Touchable
                        key={weekday}
                        role="checkbox"
                        aria-label={formatWeekday(weekday)}
                        aria-checked={isSelected}
                        disabled={isDisabled}
                        onPress={() => toggleWeekday(weekday)}
                        style={styles.target}>
                        <View style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}>
                            <AppText
                                variant="label"
                                color={isSelected ? 'onInverse' : 'textPrimary'}
                                maxFontSizeMultiplier={1.3}>
                                {formatWeekday(weekday, 'narrow')}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </Row>
    );
}

const useStyles = makeStyles(theme => ({
    target: {
        flexShrink: 1,
        justifyContent: 'center',
        width: theme.sizes.touchTarget,
        minHeight: theme.sizes.touchTarget,
        padding: (theme.sizes.touchTarget - theme.sizes.weekdayChip) / 2,
        borderRadius: theme.radii.pill,
    },
    chip: {
        ...getTileStyle(theme, 'pill'),
        width: '100%',
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: theme.colors.surfaceMuted,
    },
    selected: {backgroundColor: theme.colors.surfaceInverse},
    disabled: {opacity: 0.4},
}));
