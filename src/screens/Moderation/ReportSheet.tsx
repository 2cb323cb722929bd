import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {ToggleRow} from '../../components/controls/ToggleRow';
import {createOptionalTextSchema} from '../../components/forms/fieldSchemas';
import {FormTextField} from '../../components/forms/FormTextField';
import {ListCard} from '../../components/layout/ListCard';
import {BottomSheet} from '../../components/overlays/BottomSheet';
import type {ReportReason} from '../../definitions/api';
import type {ScreenParams} from '../../definitions/screenParams';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {useDiscardConfirmation} from '../../hooks/useDiscardConfirmation';
import {useNavigator} from '../../hooks/useNavigator';
import {i18n} from '../../locales';
import {api} from '../../services/api/api';
import {limits} from '../../services/api/generated/limits';
import {ReportedContent} from './ReportedContent';
import {SoleAdminBanner} from './SoleAdminBanner';

const REASONS: ReportReason[] = ['offensive', 'harassment', 'spam', 'fraud', 'other'];

const reportSchema = z.object({
    reason: z.enum(REASONS, {error: () => i18n.t('moderation:report.reasonRequired')}),
    comment: createOptionalTextSchema(limits.noteLength),
});

export function ReportSheet({targetId, ...content}: ScreenParams['Report']): ReactElement {
    const {t} = useTranslation('moderation');
    const navigator = useNavigator();
    const groupId = useCurrentGroup().id;
    const {targetType, author} = content;
    const {control, handleSubmit, setError, formState} = useForm({
        resolver: zodResolver(reportSchema),
        defaultValues: {comment: ''},
    });
    const reasonField = useController({control, name: 'reason'}).field;
    const [createReport, isPending] = useApiMutation(api.endpoints.createReport, {
        onError: message => setError('root', {message}),
    });
    useDiscardConfirmation(formState.dirtyFields.comment === true);

    const submitForm = handleSubmit(async values => {
        if (await createReport({groupId, reportInput: {targetType, targetId, ...values}})) {
            navigator.close();
            navigator.showSnackbar({message: t('report.done')});
        }
    });

    return (
        <BottomSheet
            title={t(`report.action.${targetType}`)}
            onClose={navigator.requestClose}
            footer={<PrimaryButton title={t('report.submit')} busy={isPending} onPress={submitForm} />}
            footerHint={t('report.anonymous')}
            footerError={formState.errors.reason?.message ?? formState.errors.root?.message}>
            <ReportedContent {...content} />
            {author && <SoleAdminBanner reportedUser={author} />}
            <ListCard role="radiogroup" aria-label={t('report.reason')}>
                {REASONS.map(reason => (
                    <ToggleRow
                        key={reason}
                        type="radio"
                        title={t(`reasons.${reason}`)}
                        checked={reason === reasonField.value}
                        onChange={() => reasonField.onChange(reason)}
                    />
                ))}
            </ListCard>
            <FormTextField
                multiline
                control={control}
                name="comment"
                label={t('report.comment')}
                counterLimit={limits.noteLength}
            />
        </BottomSheet>
    );
}
