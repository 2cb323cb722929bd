import type {ReactElement} from 'react';

import {getAvatarTint} from '../../styles/getAvatarTint';
import {useAppTheme} from '../../styles/useAppTheme';
import {IconTile} from '../IconTile';

export function GroupTile({groupId}: {groupId: string}): ReactElement {
    return <IconTile icon="building-2" tint={getAvatarTint(useAppTheme(), groupId)?.background} />;
}
