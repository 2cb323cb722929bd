import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CompactButton} from '../../../components/buttons/CompactButton';
import {TextField} from '../../../components/forms/TextField';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {urlInputProps} from '../urlInputProps';
import type {MenuImport} from './useMenuImport';

export function WebsiteImportCard({menuImport}: {menuImport: MenuImport}): ReactElement {
    const {t} = useTranslation(['restaurants', 'common']);
    const urlText = menuImport.urlText ?? '';
    const url = urlText.trim();

    function importWebsite(): void {
        if (url) {
            menuImport.startImport({url});
        }
    }

    return (
        <Card>
            <TextField
                {...urlInputProps}
                autoFocus={url === ''}
                label={t('import.url')}
                hint={t('import.urlHint')}
                placeholder={t('import.urlPlaceholder')}
                value={urlText}
                error={menuImport.errorMessage}
                enterKeyHint="go"
                onChangeText={menuImport.setUrlText}
                onSubmitEditing={importWebsite}
            />
            <Row wrap>
                <CompactButton grow title={t('common:actions.cancel')} onPress={() => menuImport.setUrlText(null)} />
                <CompactButton
                    grow
                    tone="accent"
                    title={t('import.start')}
                    disabled={url === ''}
                    onPress={importWebsite}
                />
            </Row>
        </Card>
    );
}
