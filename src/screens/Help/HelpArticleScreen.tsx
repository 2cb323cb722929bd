import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {CardSection} from '../../components/layout/CardSection';
import {ListCard} from '../../components/layout/ListCard';
import {Screen} from '../../components/layout/Screen';
import {ScreenIntro} from '../../components/layout/ScreenIntro';
import {SectionHeader} from '../../components/layout/SectionHeader';
import type {ScreenParams} from '../../definitions/screenParams';
import {HELP_ICONS, listRelatedArticleIds} from '../../entities/help';
import {useTopBar} from '../../hooks/useTopBar';
import {ArticleList} from './ArticleList';
import {ContactCard} from './ContactCard';
import {HelpScreen} from './HelpScreen';
import {useHelpArticles} from './useHelpArticles';

/** A link with an unknown `articleId` shows the list of articles. */
export function HelpArticleScreen({articleId}: ScreenParams['HelpArticle']): ReactElement {
    const {t} = useTranslation('help');
    const article = useHelpArticles().find(({id}) => id === articleId);
    useTopBar({title: t('title')});
    if (!article) {
        return <HelpScreen />;
    }
    return (
        <Screen>
            <ScreenIntro icon={HELP_ICONS[articleId]} tone="accent" title={article.title} message={article.summary} />
            <ListCard>
                {article.sections.map(({heading, text}) => (
                    <CardSection key={heading} gap="xxs">
                        <AppText role="heading" variant="bodyStrong">
                            {heading}
                        </AppText>
                        <AppText color="textSecondary">{text}</AppText>
                    </CardSection>
                ))}
            </ListCard>
            <SectionHeader title={t('related')} />
            <ArticleList articleIds={listRelatedArticleIds(articleId)} />
            <ContactCard />
        </Screen>
    );
}
