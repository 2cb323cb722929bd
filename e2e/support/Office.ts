import {ok} from 'node:assert';
import {randomUUID} from 'node:crypto';

import type * as Api from '../../src/definitions/api';
import {getNoonTimezone} from './getNoonTimezone';
import type {TestUser} from './TestUser';

type ItemFields = Partial<
    Pick<Api.AddItemOperation, 'menuItemId' | 'customName' | 'unitPriceCents' | 'quantity' | 'note'>
>;
/** A dish name from the order's menu, or the price in cents of a custom item. */
type Dish = string | number;
type MemberDish = [member: TestUser, dish: Dish];

const NO_FEES: Api.SettlementTerms = {
    deliveryFeeCents: 0,
    serviceFeeCents: 0,
    tipCents: 0,
    discountCents: 0,
    splitMode: 'per_head',
};

const PIZZERIA: Api.RestaurantCreate = {
    name: 'Pizzeria Lucia',
    cuisine: 'pizza',
    phone: '+49 30 23125 101',
    minOrderCents: 1500,
    favourite: true,
    menuItems: [
        {dishNumber: '1', name: 'Margherita', priceCents: 950, category: 'Pizza'},
        {dishNumber: '2', name: 'Diavola', priceCents: 1150, category: 'Pizza'},
        {dishNumber: '3', name: 'Marinara', priceCents: 800, category: 'Pizza'},
        {name: 'Insalata mista', priceCents: 700, category: 'Salads'},
        {name: 'Tiramisù', priceCents: 400, category: 'Desserts'},
        {name: 'Lemonade', priceCents: 300, category: 'Drinks'},
    ],
};

export function formatInstantAfter(minutes: number): string {
    return new Date(Date.now() + minutes * 60_000).toISOString();
}

/** A group with a restaurant, and the steps of a lunch through the HTTP API. anna is the admin. */
export class Office {
    constructor(
        readonly group: Api.Group,
        readonly restaurant: Api.Restaurant,
        readonly anna: TestUser,
        readonly ben: TestUser,
        readonly cara: TestUser,
    ) {}

    get path(): string {
        return `/groups/${this.group.id}`;
    }

    async addMember(user: TestUser): Promise<TestUser> {
        await user.post('/groups/join', {inviteToken: this.group.inviteToken} satisfies Api.InviteInput);
        return user;
    }

    addRestaurant(restaurant: Api.RestaurantCreate): Promise<Api.Restaurant> {
        return this.anna.post(`${this.path}/restaurants`, restaurant);
    }

    getToday(): Promise<Api.Today> {
        return this.anna.get(`${this.path}/today`);
    }

    /** Returns the amounts by user id. Positive: that user owes `member`. */
    async getBalances(member: TestUser): Promise<Record<string, number>> {
        const {balances} = await member.get<Api.Balances>(`${this.path}/balances`);
        return Object.fromEntries(balances.map(({userId, amountCents}) => [userId, amountCents]));
    }

    /** Returns the operation's clientId. */
    async submitOperation(member: TestUser, op: Api.OutboxRequest['op']): Promise<string> {
        const clientId = randomUUID();
        await member.post('/outbox', {clientId, op} satisfies Api.OutboxRequest);
        return clientId;
    }

    startPoll(deadline = formatInstantAfter(30)): Promise<Api.Poll> {
        return this.anna.post(`${this.path}/polls`, {deadline} satisfies Api.PollDeadlineInput);
    }

    startOrder(orderer: TestUser, fields: Partial<Api.OrderCreate> = {}): Promise<Api.Order> {
        const defaults: Api.OrderCreate = {
            restaurantId: this.restaurant.id,
            deadline: formatInstantAfter(30),
            mode: 'delivery',
        };
        return orderer.post(`${this.path}/orders`, {...defaults, ...fields});
    }

    /** Returns the item's id. */
    async addItem(member: TestUser, order: Api.Order, dish: Dish, fields: ItemFields = {}): Promise<string> {
        const item = {quantity: 1, ...(await this.resolveDish(order, dish)), ...fields};
        return this.submitOperation(member, {type: 'add_item', groupId: this.group.id, orderId: order.id, ...item});
    }

    async setStatus(orderer: TestUser, order: Api.Order, ...statuses: Api.OrderStatus[]): Promise<void> {
        for (const status of statuses) {
            await orderer.put(`/orders/${order.id}/status`, {status} satisfies Api.OrderStatusInput);
        }
    }

    /** Confirms all unchecked items of a delivered order, and settles it. */
    async settleOrder(orderer: TestUser, order: Api.Order, fields: Partial<Api.SettlementInput> = {}): Promise<void> {
        const path = `/orders/${order.id}`;
        const {diffNote, ...terms} = {...NO_FEES, ...fields};
        await orderer.post(`${path}/arrivals/confirm`);
        const {itemsVersion} = await orderer.post<Api.Settlement>(`${path}/settlement/preview`, terms);
        await orderer.post(`${path}/settlement`, {...terms, diffNote, itemsVersion} satisfies Api.SettlementInput);
    }

    async createDeliveredOrder(orderer: TestUser, dishes: MemberDish[]): Promise<Api.Order> {
        const order = await this.startOrder(orderer);
        for (const [member, dish] of dishes) {
            await this.addItem(member, order, dish);
        }
        await this.setStatus(orderer, order, 'locked', 'delivered');
        return orderer.get(`/orders/${order.id}`);
    }

    async createSettledOrder(
        orderer: TestUser,
        dishes: MemberDish[],
        fields?: Partial<Api.SettlementInput>,
    ): Promise<Api.Order> {
        const order = await this.createDeliveredOrder(orderer, dishes);
        await this.settleOrder(orderer, order, fields);
        return orderer.get(`/orders/${order.id}`);
    }

    private async resolveDish(order: Api.Order, dish: Dish): Promise<ItemFields> {
        if (typeof dish === 'number') {
            return {customName: 'Soup', unitPriceCents: dish};
        }
        const {menuItems} = await this.anna.get<Api.Restaurant>(`/restaurants/${order.restaurant.id}`);
        const menuItem = menuItems.find(({name}) => name === dish);
        ok(menuItem, `the menu of ${order.restaurant.name} has no item named ${dish}`);
        return {menuItemId: menuItem.id};
    }
}

export async function createOffice(createUser: (displayName: string) => Promise<TestUser>): Promise<Office> {
    const [anna, ben, cara] = await Promise.all([
        createUser('Anna Berg'),
        createUser('Ben Okafor'),
        createUser('Cara Rossi'),
    ]);
    const group = await anna.post<Api.Group>('/groups', {
        name: 'Studio Nord',
        timezone: getNoonTimezone(),
    } satisfies Api.GroupCreate);
    const restaurant = await anna.post<Api.Restaurant>(`/groups/${group.id}/restaurants`, PIZZERIA);
    const office = new Office(group, restaurant, anna, ben, cara);
    await office.addMember(ben);
    await office.addMember(cara);
    return office;
}
