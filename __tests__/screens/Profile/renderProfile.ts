import type {User} from '../../../src/definitions/api';
import {jonas, mia} from '../../../test/factories';
import {createFakeAdapters} from '../../../test/fakeAdapters';
import {visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';

/** Opens Profile as Mia, whose account has `fields`. */
export async function renderProfile(fields: Partial<User> = {}, adapters = createFakeAdapters()) {
    const server = new InMemoryServer({users: [jonas, {...mia, ...fields}]});
    const app = await renderApp({server, adapters, link: '/profile'});
    await visibleScreen.findByText(mia.email);
    return app;
}

export function getSwitch(name: string) {
    return visibleScreen.getByRole('switch', {name});
}
