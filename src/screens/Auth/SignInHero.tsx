import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Illustration} from '../../components/illustrations/Illustration';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import {makeStyles} from '../../styles/makeStyles';

const LOGO_SIZE = 36;
const MIN_ILLUSTRATION_HEIGHT = 96;

/** The logo, the headline, and an illustration that takes the height that the form leaves. */
export function SignInHero(): ReactElement {
    const {t} = useTranslation('auth');
    const styles = useStyles();
    return (
        <>
            <Row justify="center">
                <Illustration name="logo" width={LOGO_SIZE} />
                <AppText variant="title">{t('appName')}</AppText>
            </Row>
            <View style={styles.illustration}>
                <View style={StyleSheet.absoluteFill}>
                    <Illustration name="signInHero" width="100%" />
                </View>
            </View>
            <Stack gap="sm" style={styles.text}>
                <AppText role="heading" variant="display">
                    {t('signIn.headline')}
                </AppText>
                <AppText color="textSecondary">{t('signIn.tagline')}</AppText>
            </Stack>
        </>
    );
}

const useStyles = makeStyles(({spacing}) => ({
    illustration: {flexGrow: 1, minHeight: MIN_ILLUSTRATION_HEIGHT},
    text: {marginBottom: spacing.md},
}));
