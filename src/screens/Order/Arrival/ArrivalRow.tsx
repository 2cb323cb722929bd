import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {IconButton} from '../../../components/buttons/IconButton';
import {PRESS_COOLDOWN_MS} from '../../../components/buttons/pressCooldown';
import {QuantityStepper} from '../../../components/controls/QuantityStepper';
import {ListItem} from '../../../components/layout/ListItem';
import {SecondaryContent} from '../../../components/layout/SecondaryContent';
import type {ItemArrival, OrderItem} from '../../../definitions/api';
import {formatQuantityAndName} from '../../../entities/order';
import {type ArrivalStatus, getArrivalStatus} from '../../../entities/orderArrival';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import type {UserNames} from '../../../hooks/useUserNames';
import type {Tone} from '../../../styles/colors';
import {ArrivalStatusText} from './ArrivalStatusText';

/** Only the rows that change the bill are tinted. */
const ROW_TONES: Partial<Record<ArrivalStatus, Tone>> = {partial: 'warning', missing: 'error'};

interface ArrivalRowProps {
    item: OrderItem;
    userNames: UserNames;
    /** Undefined if the user cannot check the item. */
    onChange?: (arrival: ItemArrival) => void;
}

export function ArrivalRow({item, userNames, onChange}: ArrivalRowProps): ReactElement {
    const isNarrow = useIsNarrowLayout();
    const ownerName = userNames.getName(item.userId);
    return (
        <ListItem
            tone={ROW_TONES[getArrivalStatus(item)]}
            leading={!isNarrow && <Avatar person={userNames.getUser(item.userId)} />}
            title={formatQuantityAndName(item)}
            subtitle={
                <>
                    <SecondaryContent>{item.note}</SecondaryContent>
                    <AppText variant="secondary" color="textSecondary">
                        {ownerName} · <ArrivalStatusText item={item} />
                    </AppText>
                </>
            }
            action={
                onChange && (
                    <ArrivalControl
                        item={item}
                        label={`${item.name}, ${ownerName}`}
                        onChange={arrivedQuantity => onChange({itemId: item.id, arrivedQuantity})}
                    />
                )
            }
        />
    );
}

interface ArrivalControlProps {
    item: OrderItem;
    label: string;
    onChange: (arrivedQuantity: number | null) => void;
}

/** Two toggles. Once an item of several units is checked, a stepper sets how many of them arrived. */
function ArrivalControl({item: {quantity, arrivedQuantity}, label, onChange}: ArrivalControlProps): ReactElement {
    const {t} = useTranslation('arrival');
    const checkTimeMs = useRef(0);
    if (quantity > 1 && arrivedQuantity !== null) {
        return <QuantityStepper label={label} value={arrivedQuantity} min={0} max={quantity} onChange={onChange} />;
    }
    const toggles = [
        {value: 0, icon: 'x', tone: 'error', labelKey: 'markMissing'},
        {value: quantity, icon: 'check', tone: 'positive', labelKey: 'markArrived'},
    ] as const;

    // A double tap must not clear the check: "Everything arrived" would then charge for the missing item.
    function toggleCheck(value: number): void {
        if (value !== arrivedQuantity) {
            checkTimeMs.current = Date.now();
            onChange(value);
        } else if (Date.now() - checkTimeMs.current >= PRESS_COOLDOWN_MS) {
            onChange(null);
        }
    }

    return (
        <>
            {toggles.map(({value, icon, tone, labelKey}) => {
                const isChecked = arrivedQuantity === value;
                return (
                    <IconButton
                        key={icon}
                        icon={icon}
                        label={t(labelKey, {item: label})}
                        checked={isChecked}
                        variant={isChecked ? 'solid' : 'soft'}
                        tone={isChecked ? tone : 'neutral'}
                        onPress={() => toggleCheck(value)}
                    />
                );
            })}
        </>
    );
}
