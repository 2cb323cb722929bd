import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {IconTile} from '../../../components/IconTile';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {BottomSheet} from '../../../components/overlays/BottomSheet';
import {useAppDispatch} from '../../../hooks/useAppDispatch';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useNavigator} from '../../../hooks/useNavigator';
import {exportData} from '../../../services/export/exportData';

const CONTENTS = [
    {id: 'records', icon: 'braces'},
    {id: 'tables', icon: 'sheet'},
    {id: 'photos', icon: 'image'},
] as const;

export function DataExportSheet(): ReactElement {
    const {t} = useTranslation('profile');
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const {runAction, isPending, errorMessage} = useAsyncAction(async () => {
        const result = await dispatch(exportData());
        if (result !== 'cancelled') {
            navigator.close();
        }
        if (result === 'downloaded') {
            navigator.showSnackbar({message: t('export.downloaded')});
        }
    });
    return (
        <BottomSheet
            title={t('export.title')}
            onClose={navigator.requestClose}
            footer={<PrimaryButton icon="download" title={t('export.submit')} busy={isPending} onPress={runAction} />}
            footerHint={t('export.warning')}
            footerError={errorMessage}>
            <AppText color="textSecondary">{t('export.message')}</AppText>
            <ListCard>
                {CONTENTS.map(({id, icon}) => (
                    <ListItem
                        key={id}
                        leading={<IconTile icon={icon} />}
                        title={t(`export.${id}.title`)}
                        subtitle={t(`export.${id}.detail`)}
                    />
                ))}
            </ListCard>
        </BottomSheet>
    );
}
