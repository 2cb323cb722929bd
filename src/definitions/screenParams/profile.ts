import type {HelpArticleId} from '../../entities/help';
import type {ReportTargetType, UserSummary} from '../api';

export type ProfileScreenParams = {
    Profile: undefined;
    NameChange: undefined;
    EmailChange: undefined;
    EmailChangeCode: {email: string};
    Language: undefined;
    QuietDays: undefined;
    DataExport: undefined;
    AccountDeletion: undefined;
    BlockedMembers: undefined;
    Report: {targetType: ReportTargetType; targetId: string; text: string; author: UserSummary | null};
    Reports: undefined;
    Help: undefined;
    HelpArticle: {articleId: HelpArticleId};
};
