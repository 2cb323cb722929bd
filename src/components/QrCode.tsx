import type {ReactElement} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {makeStyles} from '../styles/makeStyles';
import {useAppTheme} from '../styles/useAppTheme';

const SIZE = 180;
/** At least four modules for symbols from 33 modules across, the size of a link or a bank transfer. */
const QUIET_ZONE = 22;

interface QrCodeProps {
    value: string;
    label: string;
}

/** Black on white in every theme, at error correction level M, as bank transfer codes require. */
export function QrCode({value, label}: QrCodeProps): ReactElement {
    const {colors} = useAppTheme();
    const styles = useStyles();
    return (
        <View accessible role="img" aria-label={label} style={styles.quietZone}>
            <QRCode
                value={value}
                size={SIZE}
                ecl="M"
                color={colors.qrForeground}
                backgroundColor={colors.qrBackground}
            />
        </View>
    );
}

const useStyles = makeStyles(({colors, radii}) => ({
    quietZone: {alignSelf: 'center', padding: QUIET_ZONE, borderRadius: radii.md, backgroundColor: colors.qrBackground},
}));
