import type {Order, Restaurant} from '../../src/definitions/api';
import type {Office} from '../support/Office';
import type {TestUser} from '../support/TestUser';
import type {SceneContext} from './support/fixtures';
import {addMessage, addVotes, FEES, getIdByName, PAYMENT_DETAILS} from './support/sampleData';
import type {ScenePage} from './support/ScenePage';

const LONG_DISH_NAME = 'Hausgemachte Allgäuer Bergkäsespätzle mit Röstzwiebeln und Beilagensalat';
const LONG_NOTE =
    'No onions please, dressing on the side, and if they are out of mountain cheese then any other will do';
const LONG_RESTAURANT_NAME = 'Wirtshaus zum Goldenen Hirschen am Gendarmenmarkt';
const OTHER_RESTAURANTS = [
    {name: 'Trattoria e Pastificio della Nonna Giuseppina', cuisine: 'pasta'},
    {name: 'Phở Hà Nội', cuisine: 'noodles'},
    {name: 'Bio-Vollkornbäckereiverkaufsstelle', cuisine: 'bakery'},
    {name: 'Taquería Sol', cuisine: 'taco'},
] as const;
const FIRST_NAMES = ['Priya', 'Łukasz', 'Léa', 'Omar', 'Iñigo', 'Sofia', 'Daan', 'Oluwaseun', 'Mia', 'Jo'];
const LAST_NAMES = ['Nair', 'van der Westhuizen', 'Papadopoulos-Lindqvist', 'Wu'];
/** With the office's own three, 40 members. */
const MEMBER_NAMES = LAST_NAMES.flatMap(lastName => FIRST_NAMES.map(name => `${name} ${lastName}`)).slice(0, 37);
const CATEGORIES = ['Spezialitäten aus der Region', 'Suppen', 'Salate', 'Schnitzel', 'Flammkuchen', 'Nachspeisen'];
const MENU_ITEMS = CATEGORIES.flatMap(category => Array<string>(50).fill(category)).map((category, index) => ({
    category,
    dishNumber: String(index + 1),
    name: index === 0 ? LONG_DISH_NAME : `${category} nach Art des Hauses ${index + 1}`,
    priceCents: 1890 - (index % 20) * 50,
}));

type StressContext = {office: Office; members: TestUser[]; restaurant: Restaurant; admin: ScenePage};

/** Every scene has long names and 40 members. */
export async function showStressScenes({office, emailDomain, createUser, openPage}: SceneContext): Promise<void> {
    const {anna, ben, cara} = office;
    await anna.patch(office.path, {name: 'Produktentwicklung und Qualitätssicherung Nordost'});
    await anna.patch('/me', {...PAYMENT_DETAILS, displayName: 'Annemarie-Charlotte von Berg-Hohenstein'});
    await ben.patch('/me', {displayName: 'Benedict-Chukwuemeka Okafor-Fitzgerald'});
    const members = [anna, ben, cara];
    for (const [index, name] of MEMBER_NAMES.entries()) {
        members.push(await office.addMember(await createUser(name, `member${index}@${emailDomain}`)));
    }
    const restaurant = await office.addRestaurant({
        name: LONG_RESTAURANT_NAME,
        favourite: true,
        minOrderCents: 12_500,
        menuItems: MENU_ITEMS,
    });
    const otherRestaurants = await Promise.all(
        OTHER_RESTAURANTS.map(fields => office.addRestaurant({...fields, favourite: true})),
    );
    const admin = await openPage(anna);
    const context = {office, restaurant, admin, members};

    await showGroup(context);
    const order = await office.startOrder(anna, {restaurantId: restaurant.id});
    for (const {id} of otherRestaurants) {
        await office.startOrder(ben, {restaurantId: id});
    }
    await showOrder(context, order);
    await showSettlement(context, order);

    const creditor = await openPage(anna, {tabName: 'Ledger'});
    await creditor.showScene({name: 'Ledger'}, '40-members');
    const member = await openPage(ben, {tabName: 'Restaurants'});
    await member.showScene({name: 'Restaurants'}, 'long-names');
    await member.showScene({name: 'Restaurant', params: {restaurantId: restaurant.id}}, '300-dishes');
    await member.showScene(
        {name: 'RestaurantEditor', params: {restaurantId: restaurant.id, initialTab: 'menu'}},
        '300-dishes',
    );
    const debtor = await openPage(ben, {tabName: 'Profile'});
    await debtor.showScene({name: 'Profile'}, 'long-names');
    await debtor.showScene({name: 'MemberProfile', params: {userId: anna.id}}, 'long-names');
    await debtor.showScene({name: 'MyShare', params: {orderId: order.id}}, 'long-names');
    await debtor.showScene({name: 'Pay', params: {userId: anna.id}}, 'long-names');
}

async function showGroup({office, members, restaurant, admin}: StressContext): Promise<void> {
    const poll = await office.startPoll();
    await addVotes(office, poll, restaurant, {voters: members.slice(0, 24)});
    await addVotes(office, poll, office.restaurant, {voters: members.slice(24, 32)});
    await admin.showScene({name: 'Today'}, 'poll-40-members', {reload: true});
    await admin.showScene({name: 'Poll'}, '40-members');
    await admin.showScene({name: 'Members'}, '40-members');
    await admin.showScene({name: 'GroupSettings'}, 'long-names');
    await admin.showScene({name: 'GroupSwitcher'}, 'long-names');
    await office.anna.post(`/polls/${poll.id}/close`);
}

async function showOrder({office, members, restaurant, admin}: StressContext, order: Order): Promise<void> {
    const orderId = order.id;
    const menuItemId = getIdByName(restaurant.menuItems, LONG_DISH_NAME);
    for (const [index, member] of members.entries()) {
        const item =
            index < 2
                ? {menuItemId, quantity: 12, note: LONG_NOTE}
                : {menuItemId: restaurant.menuItems[index % 9]?.id, quantity: 1};
        await office.submitOperation(member, {type: 'add_item', groupId: office.group.id, orderId, ...item});
    }
    await addMessage(office.ben, order, LONG_NOTE);
    await admin.showScene({name: 'Today'}, '5-orders', {reload: true});
    await admin.showScene({name: 'Order', params: {orderId, initialTab: 'menu'}}, '300-dishes');
    await admin.showScene({name: 'Order', params: {orderId, initialTab: 'members'}}, '40-members-by-person');
    await admin.showScene({name: 'Order', params: {orderId, initialTab: 'dishes'}}, '40-members-by-dish');
    await admin.showScene({name: 'AddOrderItem', params: {orderId, menuItemId}}, 'long-names');
    await admin.showScene({name: 'OrderMessages', params: {orderId}}, 'long-names');
    await admin.showScene({name: 'OrderHistory'}, 'long-names');
}

async function showSettlement({office, admin}: StressContext, order: Order): Promise<void> {
    const params = {orderId: order.id};
    await office.setStatus(office.anna, order, 'locked', 'delivered');
    await admin.showScene({name: 'Arrival', params}, '40-members', {reload: true});
    await admin.showScene({name: 'Settle', params}, '40-members');
    await office.settleOrder(office.anna, order, FEES);
    await admin.showScene({name: 'MyShare', params}, '40-members', {reload: true});
}
