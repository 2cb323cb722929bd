import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {IconTile} from '../../../components/IconTile';
import {CardSection} from '../../../components/layout/CardSection';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';
import type {Today} from '../../../definitions/api';
import {listSetupSteps, type SetupStep} from '../../../entities/groupSetup';
import {useSetupActions} from './useSetupActions';

export function SetupGuide({today}: {today: Today}): ReactElement {
    const {t} = useTranslation('today');
    const steps = listSetupSteps(today);
    const doneCount = steps.filter(step => step.isDone).length;
    const progressText = t('setup.progress', {done: doneCount, total: steps.length});
    return (
        <>
            <EmptyState compact illustration="noRestaurants" title={t('setup.title')} message={t('setup.message')} />
            <ListCard>
                <CardSection>
                    <Row gap="md">
                        <Stack grow>
                            <ProgressBar color="positive" label={progressText} progress={doneCount / steps.length} />
                        </Stack>
                        <AppText variant="label" color="textSecondary">
                            {progressText}
                        </AppText>
                    </Row>
                </CardSection>
                {steps.map(step => (
                    <SetupStepRow key={step.name} {...step} />
                ))}
            </ListCard>
        </>
    );
}

function SetupStepRow({name, isDone}: SetupStep): ReactElement {
    const {t} = useTranslation('today');
    const {icon, title, onPress} = useSetupActions()[name];
    return (
        <ListItem
            leading={isDone ? <IconTile icon="check" tone="positive" /> : <IconTile icon={icon} tone="accent" />}
            title={title}
            subtitle={isDone ? t('setup.done') : t(`setup.${name}.message`)}
            onPress={onPress}
        />
    );
}
