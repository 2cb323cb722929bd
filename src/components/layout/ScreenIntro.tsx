import type {ReactElement} from 'react';

import {AppText} from '../AppText';
import type {IconName} from '../Icon';
import {IconTile} from '../IconTile';
import {Stack} from './Stack';
import type {Tone} from '../../styles/colors';

interface ScreenIntroProps {
    icon: IconName;
    tone: Tone;
    title: string;
    message: string;
}

/** The headline of a screen that is mostly text. */
export function ScreenIntro({icon, tone, title, message}: ScreenIntroProps): ReactElement {
    return (
        <Stack gap="sm" align="flex-start">
            <IconTile icon={icon} tone={tone} />
            <AppText role="heading" variant="title">
                {title}
            </AppText>
            <AppText>{message}</AppText>
        </Stack>
    );
}
