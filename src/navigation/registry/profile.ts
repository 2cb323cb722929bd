import type {ProfileScreenParams} from '../../definitions/screenParams/profile';
import {HelpArticleScreen} from '../../screens/Help/HelpArticleScreen';
import {HelpScreen} from '../../screens/Help/HelpScreen';
import {BlockedMembersScreen} from '../../screens/Moderation/BlockedMembersScreen';
import {ReportSheet} from '../../screens/Moderation/ReportSheet';
import {ReportsScreen} from '../../screens/Moderation/ReportsScreen';
import {DataExportSheet} from '../../screens/Profile/Account/DataExportSheet';
import {EmailChangeCodeScreen} from '../../screens/Profile/Account/EmailChangeCodeScreen';
import {EmailChangeScreen} from '../../screens/Profile/Account/EmailChangeScreen';
import {NameChangeSheet} from '../../screens/Profile/Account/NameChangeSheet';
import {AccountDeletionScreen} from '../../screens/Profile/Deletion/AccountDeletionScreen';
import {LanguageSheet} from '../../screens/Profile/LanguageSheet';
import {QuietDaysSheet} from '../../screens/Profile/Notifications/QuietDaysSheet';
import {ProfileScreen} from '../../screens/Profile/ProfileScreen';
import type {ScreenRegistry} from './ScreenRegistry';

export const profileScreens: ScreenRegistry<ProfileScreenParams> = {
    Profile: {getComponent: () => ProfileScreen, link: {path: '/profile', tab: 'Profile'}},
    NameChange: {getComponent: () => NameChangeSheet},
    EmailChange: {getComponent: () => EmailChangeScreen},
    EmailChangeCode: {getComponent: () => EmailChangeCodeScreen},
    Language: {getComponent: () => LanguageSheet},
    QuietDays: {getComponent: () => QuietDaysSheet},
    DataExport: {getComponent: () => DataExportSheet},
    AccountDeletion: {getComponent: () => AccountDeletionScreen, link: {path: '/delete-account', tab: 'Profile'}},
    BlockedMembers: {getComponent: () => BlockedMembersScreen, link: {path: '/blocked-members', tab: 'Profile'}},
    Report: {getComponent: () => ReportSheet},
    Reports: {getComponent: () => ReportsScreen, link: {path: '/reports', tab: 'Today'}},
    Help: {getComponent: () => HelpScreen, link: {path: '/help', tab: 'Profile'}},
    HelpArticle: {getComponent: () => HelpArticleScreen, link: {path: '/help/:articleId', tab: 'Profile'}},
};
