import type {Today} from '../definitions/api';

export type SetupStepName = 'addRestaurant' | 'inviteMembers' | 'setSchedule';

export interface SetupStep {
    name: SetupStepName;
    isDone: boolean;
}

export function listSetupSteps({restaurantCount, members, nextOccurrence}: Today): SetupStep[] {
    return [
        {name: 'addRestaurant', isDone: restaurantCount > 0},
        {name: 'inviteMembers', isDone: members.length > 1},
        {name: 'setSchedule', isDone: nextOccurrence !== null},
    ];
}

/** Undefined once all steps are done. The first order also ends the setup, because a schedule is optional. */
export function findNextSetupStep(today: Today): SetupStepName | undefined {
    return today.orderCount === 0 ? listSetupSteps(today).find(step => !step.isDone)?.name : undefined;
}
