import type {ReactElement, ReactNode} from 'react';

import {Banner} from '../../../components/feedback/Banner';
import {Row} from '../../../components/layout/Row';
import {usePickImage} from '../../../hooks/usePickImage';
import type {ImageSource} from '../../../platform/PlatformAdapters';
import {ImportProgress} from './ImportProgress';
import {SourceButton} from './SourceButton';
import type {MenuImport} from './useMenuImport';
import {WebsiteImportCard} from './WebsiteImportCard';

interface ImportPanelProps {
    menuImport: MenuImport;
    getDefaultUrl?: () => string;
    /** Further `SourceButton`s. */
    children?: ReactNode;
}

/** Offers the sources of an import, and then shows its progress or the reason for its failure. */
export function ImportPanel({menuImport, getDefaultUrl, children}: ImportPanelProps): ReactElement {
    const pickImage = usePickImage();
    const {errorMessage} = menuImport;
    const isEnteringUrl = menuImport.urlText !== null;

    async function importPhoto(source: ImageSource): Promise<void> {
        const photo = await pickImage(source);
        if (photo) {
            menuImport.setUrlText(null);
            menuImport.startImport({photo});
        }
    }

    if (menuImport.runningSource) {
        return <ImportProgress source={menuImport.runningSource} onCancel={menuImport.cancelImport} />;
    }
    // A failed page keeps the photo sources in view, because a screenshot often works where the page does not.
    return (
        <>
            {isEnteringUrl && <WebsiteImportCard menuImport={menuImport} />}
            {errorMessage && !isEnteringUrl ? <Banner tone="error" message={errorMessage} /> : null}
            {(!isEnteringUrl || errorMessage !== undefined) && (
                <Row wrap align="stretch">
                    {!isEnteringUrl && (
                        <SourceButton source="website" onPress={() => menuImport.setUrlText(getDefaultUrl?.() ?? '')} />
                    )}
                    <SourceButton source="camera" onPress={() => importPhoto('camera')} />
                    <SourceButton source="library" onPress={() => importPhoto('library')} />
                    {children}
                </Row>
            )}
        </>
    );
}
