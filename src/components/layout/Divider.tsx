import {Divider as ElementsDivider} from '@rneui/themed';
import {memo, type ReactElement} from 'react';
import {useAppTheme} from '../../styles/useAppTheme';

function DividerContent(): ReactElement {
    const {borderWidths, colors} = useAppTheme();
    return <ElementsDivider width={borderWidths.divider} color={colors.border} />;
}

export const Divider = memo(DividerContent);
