import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CodeEntryForm} from '../../../components/auth/CodeEntryForm';
import type {ScreenParams} from '../../../definitions/screenParams';
import {useAppDispatch} from '../../../hooks/useAppDispatch';
import {useNavigator} from '../../../hooks/useNavigator';
import {useTopBar} from '../../../hooks/useTopBar';
import {api} from '../../../services/api/api';
import {UNTRACKED} from '../../../services/api/requestOptions';

const {changeEmail, requestEmailChangeCode} = api.endpoints;

export function EmailChangeCodeScreen({email}: ScreenParams['EmailChangeCode']): ReactElement {
    const {t} = useTranslation('profile');
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    useTopBar({title: t('email.title')});

    async function verifyCode(code: string): Promise<void> {
        await dispatch(changeEmail.initiate({codeVerification: {email, code}}, UNTRACKED)).unwrap();
        navigator.closeModal();
        navigator.showSnackbar({message: t('email.changed', {email})});
    }

    return (
        <CodeEntryForm
            email={email}
            verifyCode={verifyCode}
            requestCode={() => dispatch(requestEmailChangeCode.initiate({codeRequest: {email}}, UNTRACKED)).unwrap()}
            onChangeEmail={navigator.close}
        />
    );
}
