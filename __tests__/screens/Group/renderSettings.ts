import type {Group, User} from '../../../src/definitions/api';
import {buildGroup, jonas} from '../../../test/factories';
import {overlay, pressButton, visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';

export const UPDATE_ROUTE = 'PATCH /groups/:groupId';

interface SettingsOptions {
    group?: Partial<Group>;
    user?: User;
    windowWidth?: number;
}

/** Opens Group Settings, by default as the admin. */
export async function renderSettings({group, user = jonas, windowWidth}: SettingsOptions = {}) {
    const server = new InMemoryServer({group: buildGroup(group), users: [user]});
    server.setRoute(UPDATE_ROUTE, ({body}) => Object.assign(server.state.group, body));
    const app = await renderApp({server, user, windowWidth, link: '/group'});
    await visibleScreen.findByText(/On order days, a poll opens by itself/);
    return app;
}

/** Resolves to the body of the request. */
export async function saveChanges(server: InMemoryServer): Promise<unknown> {
    await pressButton('Save changes');
    await overlay.findByText('Changes saved');
    return server.getRequestBodies(UPDATE_ROUTE).at(-1);
}
