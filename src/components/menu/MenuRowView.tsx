import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {MenuItem} from '../../definitions/api';
import type {MenuRow} from '../../entities/menuRows';
import {useFormatters} from '../../hooks/useFormatters';
import {Amount} from '../Amount';
import {CardRow} from '../layout/CardRow';
import {ListHeading} from '../layout/ListHeading';
import {ListItem} from '../layout/ListItem';

interface MenuRowViewProps {
    row: MenuRow;
    index: number;
    onPress?: (menuItem: MenuItem) => void;
    renderAction?: (menuItem: MenuItem) => ReactNode;
}

/** One row of `useMenuRows` in a `ScreenList`. */
export function MenuRowView({row, index, onPress, renderAction}: MenuRowViewProps): ReactElement {
    const {t} = useTranslation('order');
    const {formatAmount} = useFormatters();
    if (row.type === 'category') {
        return <ListHeading title={row.category ?? t('menu.otherCategory')} isFirst={index === 0} />;
    }
    const {menuItem, isFirst, isLast} = row;
    const price = formatAmount(menuItem.priceCents);
    const dishNumber = menuItem.dishNumber ? t('dishNumber', {number: menuItem.dishNumber}) : undefined;
    return (
        <CardRow isFirst={isFirst} isLast={isLast}>
            {onPress || renderAction ? (
                <ListItem
                    title={menuItem.name}
                    subtitle={dishNumber ? `${price} · ${dishNumber}` : price}
                    action={renderAction?.(menuItem)}
                    onPress={onPress && (() => onPress(menuItem))}
                />
            ) : (
                <ListItem
                    title={menuItem.name}
                    subtitle={dishNumber}
                    trailing={<Amount cents={menuItem.priceCents} />}
                />
            )}
        </CardRow>
    );
}
