import type {LucideIconName} from '@react-native-vector-icons/lucide/static';

import type helpTexts from '../locales/en/help.json';

export type HelpArticleId = keyof typeof helpTexts.articles;
type HelpTopicId = keyof typeof helpTexts.topics;

export const HELP_TOPICS: {id: HelpTopicId; articleIds: HelpArticleId[]}[] = [
    {id: 'lunch', articleIds: ['poll', 'ordering', 'handover', 'offline']},
    {id: 'money', articleIds: ['fees', 'missingDish', 'paying', 'bankDetails']},
    {id: 'groups', articleIds: ['joining', 'menus', 'notifications', 'reporting']},
    {id: 'account', articleIds: ['emailChange', 'deletion', 'privacy', 'rules']},
];

export const HELP_ARTICLE_IDS = HELP_TOPICS.flatMap(topic => topic.articleIds);

export const HELP_ICONS: Record<HelpArticleId, LucideIconName> = {
    poll: 'vote',
    ordering: 'phone',
    handover: 'arrow-left-right',
    offline: 'wifi-off',
    fees: 'divide',
    missingDish: 'package-x',
    paying: 'hand-coins',
    bankDetails: 'landmark',
    joining: 'user-plus',
    menus: 'book-open',
    notifications: 'bell',
    reporting: 'flag',
    emailChange: 'at-sign',
    deletion: 'download',
    privacy: 'shield-check',
    rules: 'heart-handshake',
};

export function listRelatedArticleIds(articleId: HelpArticleId): HelpArticleId[] {
    const topic = HELP_TOPICS.find(({articleIds}) => articleIds.includes(articleId));
    return topic?.articleIds.filter(id => id !== articleId) ?? [];
}
