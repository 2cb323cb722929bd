import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {IconTile} from '../../components/IconTile';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import type {ScreenParams} from '../../definitions/screenParams';
import {getTileStyle} from '../../styles/getTileStyle';
import {makeStyles} from '../../styles/makeStyles';

export function ReportedContent({targetType, text, author}: Omit<ScreenParams['Report'], 'targetId'>): ReactElement {
    const {t} = useTranslation('moderation');
    const styles = useStyles();
    return (
        <Row gap="md" padding="md" align="flex-start" style={styles.quote}>
            {author ? <Avatar size="lg" person={author} /> : <IconTile icon="store" tone="accent" />}
            <Stack grow gap="none">
                <AppText variant="caption" color="textSecondary">
                    {t(`target.${targetType}`, {name: author?.displayName})}
                </AppText>
                <AppText>{text}</AppText>
                {targetType === 'member' && author?.displayName !== text && (
                    <AppText variant="secondary" color="textSecondary">
                        {t('target.renamed', {name: author?.displayName})}
                    </AppText>
                )}
            </Stack>
        </Row>
    );
}

const useStyles = makeStyles(theme => ({
    quote: {...getTileStyle(theme, 'md'), backgroundColor: theme.colors.surfaceMuted},
}));
