import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {TextButton} from '../../../components/buttons/TextButton';
import {useAnnouncement} from '../../../components/feedback/useAnnouncement';
import {CuisineTile} from '../../../components/illustrations/CuisineTile';
import {Row} from '../../../components/layout/Row';
import {SecondaryContent} from '../../../components/layout/SecondaryContent';
import {Stack} from '../../../components/layout/Stack';
import type {Cuisine} from '../../../definitions/api';
import {ImportPanel} from './ImportPanel';
import type {MenuImport} from './useMenuImport';
import type {MenuReview} from './useMenuReview';

const MIN_TEXT_WIDTH = 200;

interface ReviewHeaderProps {
    review: MenuReview;
    cuisine: Cuisine;
    menuImport: MenuImport;
}

export function ReviewHeader({review: {dishes, selectAll}, cuisine, menuImport}: ReviewHeaderProps): ReactElement {
    const {t} = useTranslation('restaurants');
    const [isAddingPage, setIsAddingPage] = useState(false);
    const areAllSelected = dishes.every(({isSelected}) => isSelected);
    const title = t('review.found', {count: dishes.length});
    useAnnouncement(title);
    return (
        <>
            <Row wrap gap="md">
                <CuisineTile cuisine={cuisine} size="lg" />
                <Stack grow gap="xxs" minWidth={MIN_TEXT_WIDTH}>
                    <AppText role="heading" variant="title">
                        {title}
                    </AppText>
                    <SecondaryContent>{t('review.instructions')}</SecondaryContent>
                </Stack>
            </Row>
            <Row wrap justify="space-between">
                <TextButton
                    icon={isAddingPage ? 'chevron-up' : 'plus'}
                    title={t('review.addPage')}
                    onPress={() => setIsAddingPage(!isAddingPage)}
                />
                <TextButton
                    title={areAllSelected ? t('review.deselectAll') : t('review.selectAll')}
                    onPress={() => selectAll(!areAllSelected)}
                />
            </Row>
            {(isAddingPage || menuImport.runningSource) && <ImportPanel menuImport={menuImport} />}
        </>
    );
}
