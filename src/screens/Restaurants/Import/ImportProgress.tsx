import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image} from 'react-native';

import {AppText} from '../../../components/AppText';
import {CompactButton} from '../../../components/buttons/CompactButton';
import {useAnnouncement} from '../../../components/feedback/useAnnouncement';
import {IconTile} from '../../../components/IconTile';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {SecondaryContent} from '../../../components/layout/SecondaryContent';
import {Stack} from '../../../components/layout/Stack';
import type {MenuSource} from '../../../services/api/api';
import {makeStyles} from '../../../styles/makeStyles';
import {useAppTheme} from '../../../styles/useAppTheme';

interface ImportProgressProps {
    source: MenuSource;
    onCancel: () => void;
}

export function ImportProgress({source, onCancel}: ImportProgressProps): ReactElement {
    const {t} = useTranslation(['restaurants', 'common']);
    const {colors} = useAppTheme();
    const styles = useStyles();
    useAnnouncement(t('import.reading'));
    return (
        <Card>
            <Row gap="md">
                {'photo' in source ? (
                    <Image aria-hidden source={{uri: source.photo.previewUri}} style={styles.thumbnail} />
                ) : (
                    <IconTile icon="globe" tone="accent" />
                )}
                <Stack grow gap="xxs">
                    <AppText variant="bodyStrong">{t('import.reading')}</AppText>
                    <SecondaryContent>{t('import.duration')}</SecondaryContent>
                </Stack>
                <ActivityIndicator aria-label={t('import.reading')} color={colors.accent} />
            </Row>
            <CompactButton title={t('common:actions.cancel')} onPress={onCancel} />
        </Card>
    );
}

const useStyles = makeStyles(({borderWidths, colors, radii, sizes}) => ({
    thumbnail: {
        width: sizes.cuisineTile.md,
        height: sizes.cuisineTile.md,
        borderRadius: radii.md,
        borderWidth: borderWidths.card,
        borderColor: colors.border,
    },
}));
