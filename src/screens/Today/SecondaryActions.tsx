import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CompactButton} from '../../components/buttons/CompactButton';
import type {ButtonProps} from '../../components/buttons/LabeledButton';
import {Row} from '../../components/layout/Row';
import type {Today} from '../../definitions/api';
import {findOpenPoll, isAdmin} from '../../entities/today';
import type {TodayAction} from '../../entities/todayAction';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNavigator} from '../../hooks/useNavigator';
import {useStartActions} from './useStartActions';

interface SecondaryActionsProps {
    today: Today;
    /** Omitted from the row, because the footer has it. */
    pinnedAction: TodayAction | undefined;
}

export function SecondaryActions({today, pinnedAction}: SecondaryActionsProps): ReactElement | null {
    const {t} = useTranslation('today');
    const navigator = useNavigator();
    const {startOrder, startPoll} = useStartActions(today);
    const canStartPoll = isAdmin(today, useCurrentUser().id) && !findOpenPoll(today);
    const viewResult: ButtonProps = {
        icon: 'chart-no-axes-column',
        title: t('pollResult'),
        onPress: () => navigator.openDetail('Poll'),
    };
    const actions = [
        pinnedAction?.type !== 'startOrder' && startOrder,
        pinnedAction?.type !== 'startPoll' && canStartPoll && startPoll,
        today.poll?.status === 'closed' && viewResult,
    ].filter(action => action !== false);
    if (actions.length === 0) {
        return null;
    }
    return (
        <Row wrap>
            {actions.map(action => (
                <CompactButton key={action.title} grow {...action} />
            ))}
        </Row>
    );
}
