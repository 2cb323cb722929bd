import type {ReactElement} from 'react';

import {CodeEntryForm} from '../../components/auth/CodeEntryForm';
import type {ScreenParams} from '../../definitions/screenParams';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useNavigator} from '../../hooks/useNavigator';
import {useTopBar} from '../../hooks/useTopBar';
import {api} from '../../services/api/api';
import {UNTRACKED} from '../../services/api/requestOptions';
import {signIn} from '../../services/session/session';
import {buildCodeRequest} from './buildCodeRequest';

export function SignInCodeScreen({email}: ScreenParams['SignInCode']): ReactElement {
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    useTopBar({title: ''});
    return (
        <CodeEntryForm
            email={email}
            verifyCode={code => dispatch(signIn(email, code))}
            requestCode={() =>
                dispatch(api.endpoints.requestSignInCode.initiate(buildCodeRequest(email), UNTRACKED)).unwrap()
            }
            onChangeEmail={navigator.close}
        />
    );
}
