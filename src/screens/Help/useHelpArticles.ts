import Fuse, {type IFuseOptions} from 'fuse.js';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {HELP_ARTICLE_IDS, type HelpArticleId} from '../../entities/help';

interface HelpArticle {
    id: HelpArticleId;
    title: string;
    summary: string;
    /** Words that people search for and that the text may lack. */
    keywords: string;
    sections: {heading: string; text: string}[];
}

const MAX_RESULT_COUNT = 5;
/** People type whole questions, so each word is matched on its own. */
const SEARCH_OPTIONS: IFuseOptions<HelpArticle> = {
    useTokenSearch: true,
    threshold: 0.2,
    ignoreDiacritics: true,
    ignoreLocation: true,
    keys: [{name: 'title', weight: 4}, {name: 'keywords', weight: 4}, {name: 'summary', weight: 2}, 'sections.text'],
};

export function useHelpArticles(): HelpArticle[] {
    const {t} = useTranslation('help');
    return useMemo(
        () =>
            HELP_ARTICLE_IDS.map(id => {
                const texts = t(`articles.${id}`, {returnObjects: true});
                return {...texts, id, sections: Object.values(texts.sections)};
            }),
        [t],
    );
}

/** The best matches for `searchText`, best first. */
export function useHelpSearch(searchText: string): HelpArticle[] {
    const articles = useHelpArticles();
    const index = useMemo(() => new Fuse(articles, SEARCH_OPTIONS), [articles]);
    return index.search(searchText, {limit: MAX_RESULT_COUNT}).map(({item}) => item);
}
