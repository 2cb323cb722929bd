import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {IconTile} from '../../components/IconTile';
import {Stack} from '../../components/layout/Stack';
import type {TabName} from '../../definitions/Route';
import {TAB_ICONS} from '../roots';

/** Shows beside a loading, empty or failed root screen, so it has no illustration or instruction of its own. */
export function EmptyDetail({tabName}: {tabName: TabName}): ReactElement {
    const {t} = useTranslation('navigation');
    return (
        <Stack grow padding="lg" align="center" justify="center">
            <IconTile icon={TAB_ICONS[tabName]} />
            <AppText color="textSecondary" align="center">
                {t('emptyDetail')}
            </AppText>
        </Stack>
    );
}
