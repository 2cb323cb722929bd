import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {TextButton} from '../../../components/buttons/TextButton';
import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';
import {isBlocking, isPriceMissing, type ReviewDish} from './reviewDishes';

interface ReviewFooterProps {
    dishes: ReviewDish[];
    isSaving: boolean;
    isImporting: boolean;
    onShowDish: (index: number) => void;
    onSave: () => void;
}

export function ReviewFooter({dishes, isSaving, isImporting, onShowDish, onSave}: ReviewFooterProps): ReactElement {
    const {t} = useTranslation('restaurants');
    const blockingDishes = dishes.filter(isBlocking);
    const isBlocked = blockingDishes.length > 0;
    const selectedCount = dishes.filter(({isSelected}) => isSelected).length;
    const errorKey = blockingDishes.every(isPriceMissing) ? 'review.missingPrices' : 'review.invalidDishes';
    return (
        <Stack gap="none">
            {isBlocked && (
                <Row justify="center">
                    <AppText role="status" variant="label" color="error">
                        {t(errorKey, {count: blockingDishes.length})}
                    </AppText>
                    <TextButton
                        title={t('review.showProblem')}
                        icon="arrow-right"
                        onPress={() => {
                            onShowDish(dishes.findIndex(isBlocking));
                        }}
                    />
                </Row>
            )}
            <PrimaryButton
                title={selectedCount > 0 ? t('review.save', {count: selectedCount}) : t('review.nothingSelected')}
                disabled={isBlocked || isImporting || selectedCount === 0}
                busy={isSaving}
                onPress={onSave}
            />
        </Stack>
    );
}
