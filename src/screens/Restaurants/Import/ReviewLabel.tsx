import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {IconLabel} from '../../../components/IconLabel';
import {SecondaryContent} from '../../../components/layout/SecondaryContent';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ReviewDish} from './reviewDishes';

/** A dish's number and name, above its error or its relation to the current menu. */
export function ReviewLabel({dish}: {dish: ReviewDish}): ReactElement {
    return (
        <>
            <AppText variant="bodyStrong" color={dish.isSelected ? 'textPrimary' : 'textSecondary'}>
                {dish.dishNumber ? <AppText color="textSecondary">{`${dish.dishNumber} `}</AppText> : null}
                {dish.name}
            </AppText>
            <DishStatus dish={dish} />
        </>
    );
}

function DishStatus({dish}: {dish: ReviewDish}): ReactElement | null {
    const {t} = useTranslation('restaurants');
    const {formatAmount} = useFormatters();
    const {menuPriceCents, parseResult} = dish;
    const errorMessage = dish.isSelected && parseResult.error?.issues[0]?.message;
    if (errorMessage) {
        return <IconLabel icon="circle-alert" variant="label" color="error" text={errorMessage} />;
    }
    if (menuPriceCents === undefined) {
        return null;
    }
    return menuPriceCents === parseResult.data?.priceCents ? (
        <SecondaryContent>{t('review.unchanged')}</SecondaryContent>
    ) : (
        <IconLabel
            icon="refresh-cw"
            color="warning"
            text={t('review.previousPrice', {amount: formatAmount(menuPriceCents)})}
        />
    );
}
