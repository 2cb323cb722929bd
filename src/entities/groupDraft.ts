import type {Group, GroupUpdate} from '../definitions/api';
import type {RequestErrorCode} from './RequestError';

/** The settings that an admin has edited and not yet saved. */
export type GroupDraft = Partial<Pick<Group, keyof GroupUpdate>>;

export type RefusedField = 'deadlineTime' | 'fixedWeekdays' | 'domain';

const REFUSED_FIELD_BY_CODE: Partial<Record<RequestErrorCode, RefusedField>> = {
    schedule_deadline_too_early: 'deadlineTime',
    schedule_past_midnight: 'deadlineTime',
    schedule_fixed_weekday_invalid: 'fixedWeekdays',
    schedule_restaurant_closed: 'fixedWeekdays',
    domain_mismatch: 'domain',
    domain_public: 'domain',
};

export function getRefusedField(code: RequestErrorCode): RefusedField | undefined {
    return REFUSED_FIELD_BY_CODE[code];
}

/** The values of `draft` that differ from `group`. Saving only these keeps another admin's changes to the others. */
export function getChangedSettings(group: Group, draft: GroupDraft): GroupDraft {
    const savedValues: Record<string, unknown> = group;
    return Object.fromEntries(
        Object.entries(draft).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(savedValues[name])),
    );
}
