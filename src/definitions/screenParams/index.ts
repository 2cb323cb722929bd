import type {AuthScreenParams} from './auth';
import type {GroupScreenParams} from './group';
import type {JoinScreenParams} from './join';
import type {LedgerScreenParams} from './ledger';
import type {OrderScreenParams} from './order';
import type {PollScreenParams} from './poll';
import type {ProfileScreenParams} from './profile';
import type {RestaurantsScreenParams} from './restaurants';
import type {SettlementScreenParams} from './settlement';
import type {TodayScreenParams} from './today';

/** The props of each screen, by screen name. They are plain JSON, because the browser history stores them. */
export type ScreenParams = AuthScreenParams &
    GroupScreenParams &
    JoinScreenParams &
    LedgerScreenParams &
    OrderScreenParams &
    PollScreenParams &
    ProfileScreenParams &
    RestaurantsScreenParams &
    SettlementScreenParams &
    TodayScreenParams;
