import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/buttons/Touchable';
import {IconTile} from '../../../components/IconTile';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';

const MIN_WIDTH = 136;

const ICONS = {website: 'globe', camera: 'camera', library: 'image', manual: 'keyboard'} as const;

interface SourceButtonProps {
    source: keyof typeof ICONS;
    onPress: () => void;
}

/** One way of adding dishes. Several fill a wrapping row. */
export function SourceButton({source, onPress}: SourceButtonProps): ReactElement {
    const {t} = useTranslation('restaurants');
    return (
        <Touchable aria-label={t(`import.sources.${source}`)} onPress={onPress} style={styles.button}>
            <Card padding="md" justify="center" style={styles.card}>
                <Row>
                    <IconTile icon={ICONS[source]} tone="accent" />
                    <AppText variant="label">{t(`import.sources.${source}`)}</AppText>
                </Row>
            </Card>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    // A basis above one third limits a row to two buttons.
    button: {flexGrow: 1, flexBasis: '40%', minWidth: MIN_WIDTH},
    card: {flexGrow: 1},
});
