import {Fragment, memo, type ReactElement, useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/feedback/EmptyState';
import {SearchField} from '../../components/forms/SearchField';
import {Screen} from '../../components/layout/Screen';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {HELP_TOPICS} from '../../entities/help';
import {useTopBar} from '../../hooks/useTopBar';
import {ArticleList} from './ArticleList';
import {ContactCard} from './ContactCard';
import {useHelpSearch} from './useHelpArticles';

export function HelpScreen(): ReactElement {
    const {t} = useTranslation('help');
    const [searchText, setSearchText] = useState('');
    const pattern = useDeferredValue(searchText.trim());
    useTopBar({title: t('title')});
    return (
        <Screen>
            <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
            {pattern ? (
                <SearchResults pattern={pattern} />
            ) : (
                HELP_TOPICS.map(({id, articleIds}) => (
                    <Fragment key={id}>
                        <SectionHeader title={t(`topics.${id}`)} />
                        <ArticleList articleIds={articleIds} />
                    </Fragment>
                ))
            )}
            <ContactCard />
        </Screen>
    );
}

const SearchResults = memo(({pattern}: {pattern: string}) => {
    const {t} = useTranslation('help');
    const articleIds = useHelpSearch(pattern).map(article => article.id);
    if (articleIds.length === 0) {
        return (
            <EmptyState compact illustration="noLunch" title={t('noResults.title')} message={t('noResults.message')} />
        );
    }
    return <ArticleList showSummaries articleIds={articleIds} />;
});
