import {showAuthScenes} from './auth';
import {showGroupScenes} from './group';
import {showJoinScenes} from './join';
import {showLedgerScenes} from './ledger';
import {showOrderScenes} from './order';
import {showPollScenes} from './poll';
import {showProfileScenes} from './profile';
import {showRestaurantsScenes} from './restaurants';
import {showSettlementScenes} from './settlement';
import {showStressScenes} from './stress';
import type {SceneScript} from './support/fixtures';
import {showTodayScenes} from './today';

/** The scenes of each file in src/navigation/registry, and `stress` for long names and long lists. */
export const sceneCatalogue: Record<string, SceneScript> = {
    auth: showAuthScenes,
    group: showGroupScenes,
    join: showJoinScenes,
    ledger: showLedgerScenes,
    order: showOrderScenes,
    poll: showPollScenes,
    profile: showProfileScenes,
    restaurants: showRestaurantsScenes,
    settlement: showSettlementScenes,
    stress: showStressScenes,
    today: showTodayScenes,
};
