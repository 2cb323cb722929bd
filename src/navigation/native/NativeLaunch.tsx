import {type ReactElement, useEffect} from 'react';

import {useAppTheme} from '../../styles/useAppTheme';
import {LaunchView} from '../views/LaunchView';
import {setDefaultTheme} from './themeOptions';

export function NativeLaunch(): ReactElement {
    const theme = useAppTheme();
    useEffect(() => setDefaultTheme(theme), [theme]);
    return <LaunchView />;
}
