import type {Route} from '../../src/definitions/Route';
import type {SceneContext} from './support/fixtures';
import {respondWithError, type SceneOptions} from './support/ScenePage';

const SIGN_IN: Route = {name: 'SignIn'};

export async function showAuthScenes({openPage, createUnnamedUser, emailDomain}: SceneContext): Promise<void> {
    const visitor = await openPage(null);
    const email = `mia@${emailDomain}`;
    const submission: SceneOptions = {
        interact: () => visitor.getControl('checkbox', 'auth:signIn.age').click(),
        fill: {'auth:email.label': email},
        press: ['auth:signIn.submit'],
    };
    await visitor.showScene(SIGN_IN, 'empty', {expected: 'auth:signIn.headline'});
    await visitor.showScene(SIGN_IN, 'invalid', {
        fill: {'auth:email.label': 'mia@'},
        press: ['auth:signIn.submit'],
        expected: 'auth:signIn.ageRequired',
    });
    await visitor.showScene(SIGN_IN, 'offline', {...submission, offline: true, expected: 'auth:signIn.unreachable'});
    await visitor.showScene(SIGN_IN, 'rate-limited', {
        ...submission,
        stubs: {'**/auth/code': route => respondWithError(route, 'rate_limited', 429)},
        expected: 'auth:signIn.enterCode',
    });

    const codeEntry: Route = {name: 'SignInCode', params: {email}};
    await visitor.showScene(codeEntry, 'empty', {expected: 'auth:code.title'});
    await visitor.showScene(codeEntry, 'invalid', {
        fill: {'auth:code.label': '482913'},
        expected: 'errors:code_invalid',
    });
    await visitor.showScene(SIGN_IN, 'launching', {
        stubs: {'**/auth/refresh': () => {}},
        expected: visitor.getControl('progressbar', 'navigation:loading'),
        isLoading: true,
    });

    const nonMemberPage = await openPage(await createUnnamedUser(email));
    await nonMemberPage.showScene({name: 'DisplayName'}, 'suggested', {expected: 'auth:displayName.title'});
    await nonMemberPage.showScene({name: 'DisplayName'}, 'invalid', {
        fill: {'auth:displayName.label': ''},
        press: ['common:actions.continue'],
        expected: 'common:validation.required',
    });
}
