import type {Route} from '../../src/definitions/Route';
import type {SceneContext} from './support/fixtures';
import {addRestaurants, SUSHI_BAR} from './support/sampleData';
import {respondWithError, type SceneOptions, type ScenePage} from './support/ScenePage';

const LIST: Route = {name: 'Restaurants'};
const IMPORT_URL = '/menus/import';
const IMPORTED_ITEMS = [
    ...SUSHI_BAR.menuItems.map((item, index) => ({...item, priceCents: item.priceCents + (index % 2) * 50})),
    {dishNumber: '6', name: 'Gyoza, 5 pieces', priceCents: null, category: 'Sides'},
];

export async function showRestaurantsScenes({office, openPage}: SceneContext): Promise<void> {
    const {sushiBar, saladBar, curryHouse} = await addRestaurants(office);
    await office.anna.put(`/restaurants/${office.restaurant.id}/rating`, {stars: 5});
    await office.anna.put(`/restaurants/${sushiBar.id}/rating`, {stars: 5});
    await office.ben.put(`/restaurants/${sushiBar.id}/rating`, {stars: 4});
    const member = await openPage(office.ben, {tabName: 'Restaurants'});
    const detail: Route = {name: 'Restaurant', params: {restaurantId: sushiBar.id}};

    await member.showScene(LIST, 'content');
    await member.showScene(LIST, 'no-match', {fill: {'restaurants:list.search': 'qqqq'}});
    await member.showScene(detail, 'content');
    await member.showScene({name: 'Restaurant', params: {restaurantId: saladBar.id}}, 'empty-menu', {
        expected: 'restaurants:detail.addMenu',
    });
    await member.showScene(detail, 'actions', {
        press: ['restaurants:detail.more'],
        expected: 'restaurants:share.action',
    });
    await member.showScene(detail, 'archive-dialog', {
        press: ['restaurants:detail.more', 'restaurants:archive.action'],
        expected: 'restaurants:archive.message',
    });
    await member.showRequestStates(LIST, '/groups/*/restaurants*');
    await member.showRequestStates(detail, '/restaurants/*');
    await showEditor(member, sushiBar.id);
    await showImport(member, sushiBar.id);

    for (const {id} of [office.restaurant, sushiBar, saladBar, curryHouse]) {
        await office.anna.delete(`/restaurants/${id}`);
    }
    await member.showScene(detail, 'archived', {reload: true, expected: 'restaurants:archive.notice'});
    await member.showScene(LIST, 'empty');
}

async function showEditor(member: ScenePage, restaurantId: string): Promise<void> {
    const name = 'RestaurantEditor';
    const menu: Route = {name, params: {restaurantId, initialTab: 'menu'}};
    await member.showScene({name, params: {restaurantId}}, 'details');
    await member.showScene({name, params: {initialTab: 'menu'}}, 'empty-menu', {
        expected: 'restaurants:menu.emptyEditorTitle',
    });
    await member.showScene({name}, 'new');
    await member.showScene({name}, 'invalid', {
        press: ['restaurants:editor.continue'],
        expected: 'common:validation.required',
    });
    await member.showScene(menu, 'menu');
    await member.showScene(menu, 'edit-dish', {
        interact: () => member.page.getByRole('button', {name: 'Maki set'}).click(),
        expected: 'common:actions.remove',
    });
    await member.showScene(menu, 'invalid-dish', {
        interact: () => member.pressButton('restaurants:import.sources.manual'),
        fill: {'restaurants:dish.name': 'Gyoza'},
        press: ['restaurants:dish.add'],
        expected: 'restaurants:dish.priceRequired',
    });
}

async function showImport(member: ScenePage, restaurantId: string): Promise<void> {
    const menu: Route = {name: 'RestaurantEditor', params: {restaurantId, initialTab: 'menu'}};
    const submission: SceneOptions = {
        interact: () => member.pressButton('restaurants:import.sources.website'),
        fill: {'restaurants:import.url': SUSHI_BAR.website},
        press: ['restaurants:import.start'],
    };
    await member.showScene(menu, 'import-loading', {
        ...submission,
        stubs: {[IMPORT_URL]: () => {}},
        expected: 'restaurants:import.reading',
        isLoading: true,
    });
    // Removing the stub would pass the unanswered request on to the server, which would fetch the URL.
    await member.page.reload();
    await member.showScene(menu, 'import-error', {
        ...submission,
        stubs: {[IMPORT_URL]: route => respondWithError(route, 'menu_not_found', 422)},
        expected: 'errors:menu_not_found',
    });
    await member.showScene(menu, 'import-review', {
        ...submission,
        stubs: {[IMPORT_URL]: route => route.fulfill({json: {items: IMPORTED_ITEMS}})},
        expected: 'restaurants:review.instructions',
    });
}
