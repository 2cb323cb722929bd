import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/feedback/EmptyState';
import {BottomSheet} from '../../../components/overlays/BottomSheet';
import {useNavigator} from '../../../hooks/useNavigator';

/** For a dish that left the menu or the order between the tap and the opening of its sheet. */
export function MissingItemSheet(): ReactElement {
    const {t} = useTranslation('order');
    const navigator = useNavigator();
    return (
        <BottomSheet label={t('item.unavailable')} onClose={navigator.close}>
            <EmptyState compact illustration="error" title={t('item.unavailable')} />
        </BottomSheet>
    );
}
