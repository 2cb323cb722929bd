import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../components/layout/ListCard';
import {ListItem} from '../../components/layout/ListItem';
import {HELP_ICONS, type HelpArticleId} from '../../entities/help';
import {useNavigator} from '../../hooks/useNavigator';

interface ArticleListProps {
    articleIds: HelpArticleId[];
    showSummaries?: boolean;
}

export function ArticleList({articleIds, showSummaries}: ArticleListProps): ReactElement {
    const {t} = useTranslation('help');
    const navigator = useNavigator();
    return (
        <ListCard>
            {articleIds.map(articleId => (
                <ListItem
                    key={articleId}
                    icon={HELP_ICONS[articleId]}
                    title={t(`articles.${articleId}.title`)}
                    subtitle={showSummaries ? t(`articles.${articleId}.summary`) : undefined}
                    onPress={() => navigator.push('HelpArticle', {articleId})}
                />
            ))}
        </ListCard>
    );
}
