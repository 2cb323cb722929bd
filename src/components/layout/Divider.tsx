import {Divider as ElementsDivider} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useAppTheme} from '../../styles/useAppTheme';

export function Divider(): ReactElement {
    const {borderWidths, colors} = useAppTheme();
    return <ElementsDivider width={borderWidths.divider} color={colors.border} />;
}
