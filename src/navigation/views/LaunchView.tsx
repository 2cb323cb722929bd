import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Illustration} from '../../components/illustrations/Illustration';
import {makeStyles} from '../../styles/makeStyles';

const LOGO_SIZE = 96;

/** Continues the native launch screen while the stored session is restored. */
export function LaunchView(): ReactElement {
    const {t} = useTranslation('navigation');
    const styles = useStyles();
    return (
        <View accessible role="progressbar" aria-label={t('loading')} style={styles.screen}>
            <Illustration name="logo" width={LOGO_SIZE} />
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    screen: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background},
}));
