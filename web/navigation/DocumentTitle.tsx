import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

/** React moves the element to the document's head, ahead of earlier titles, so the latest screen names the page. */
export function DocumentTitle({title}: {title: string}): ReactElement | null {
    const {t} = useTranslation('navigation');
    return title ? <title>{t('documentTitle', {title})}</title> : null;
}
