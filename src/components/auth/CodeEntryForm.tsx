import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native';

import {AppText} from '../AppText';
import {PrimaryButton} from '../buttons/PrimaryButton';
import {TextButton} from '../buttons/TextButton';
import {Banner} from '../feedback/Banner';
import {CodeInput} from '../forms/CodeInput';
import {Row} from '../layout/Row';
import {Screen} from '../layout/Screen';
import {Stack} from '../layout/Stack';
import {CODE_LENGTH, type CodeRequests, useCodeEntry} from './useCodeEntry';

interface CodeEntryFormProps extends CodeRequests {
    /** The address that a code has just been sent to. */
    email: string;
    onChangeEmail: () => void;
}

/** A whole screen that takes the code sent to `email`. The caller leaves the screen when `verifyCode` resolves. */
export function CodeEntryForm({email, onChangeEmail, ...requests}: CodeEntryFormProps): ReactElement {
    const {t} = useTranslation(['auth', 'common']);
    const inputRef = useRef<TextInput>(null);
    const {code, status, errorMessage, resendDelaySeconds, changeCode, submitCode, resendCode} = useCodeEntry(requests);

    function handleResend(): void {
        inputRef.current?.focus();
        resendCode();
    }

    const continueButton = (
        <PrimaryButton
            title={t('common:actions.continue')}
            disabled={code.length < CODE_LENGTH}
            busy={status === 'verifying'}
            onPress={submitCode}
        />
    );
    return (
        <Screen footer={continueButton}>
            <Stack gap="xxl">
                <Stack gap="sm">
                    <AppText role="heading" variant="display">
                        {t('code.title')}
                    </AppText>
                    <Stack gap="none">
                        <AppText color="textSecondary">{t('code.sentTo')}</AppText>
                        <AppText variant="bodyStrong">{email}</AppText>
                    </Stack>
                </Stack>
                <CodeInput
                    autoFocus
                    ref={inputRef}
                    label={t('code.label')}
                    length={CODE_LENGTH}
                    value={code}
                    error={errorMessage}
                    onChangeText={changeCode}
                    onSubmitEditing={submitCode}
                />
            </Stack>
            <Row wrap justify="space-between">
                {resendDelaySeconds > 0 ? (
                    <AppText variant="secondary" color="textSecondary">
                        {t('code.resendIn', {seconds: resendDelaySeconds})}
                    </AppText>
                ) : (
                    <TextButton title={t('code.resend')} busy={status === 'resending'} onPress={handleResend} />
                )}
                <TextButton title={t('code.changeEmail')} onPress={onChangeEmail} />
            </Row>
            {status === 'resent' && <Banner tone="positive" message={t('code.resent')} />}
        </Screen>
    );
}
