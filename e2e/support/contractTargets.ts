/** The two servers of the contract suite, each with an open poll of two options and a collecting order. */
import {buildOrder, buildPoll, buildPollOption, buildToday, margherita, mia} from '../../test/factories';
import {InMemoryServer} from '../../test/server/InMemoryServer';
import type {Inbox} from './Inbox';
import type {Office} from './Office';

export interface ContractTarget {
    groupId: string;
    memberEmail: string;
    /** A Margherita for 950 cents. */
    menuItemId: string;
    fetchPath(path: string, options: RequestInit): Promise<Response>;
    readCode(email: string): Promise<string | undefined>;
    closeLunch(): Promise<void>;
}

export function createInMemoryTarget(): ContractTarget {
    const [order, poll] = [buildOrder(), buildPoll({options: [buildPollOption(), buildPollOption()]})];
    const server = new InMemoryServer({today: buildToday({poll, orders: [order]})});
    return {
        groupId: order.groupId,
        memberEmail: mia.email,
        menuItemId: margherita.id,
        fetchPath: (path, options) => server.fetch(`https://noonish.example${path}`, options),
        readCode: async email => server.authentication.getCode(email),
        closeLunch: async () =>
            server.updateToday({
                poll: {...poll, status: 'closed'},
                orders: server.state.today.orders.map(stored => ({...stored, status: 'locked'})),
            }),
    };
}

export async function createRealTarget(serverUrl: string, inbox: Inbox, office: Office): Promise<ContractTarget> {
    await office.addRestaurant({name: 'Sushi Kaito', favourite: true});
    const [order, poll] = [await office.startOrder(office.anna), await office.startPoll()];
    await office.addItem(office.anna, order, 'Diavola');
    return {
        groupId: order.groupId,
        memberEmail: office.ben.email,
        menuItemId: office.restaurant.menuItems[0]?.id ?? '',
        fetchPath: (path, options) => fetch(serverUrl + path, options),
        readCode: email => inbox.readCode(email),
        async closeLunch() {
            await office.anna.post(`/polls/${poll.id}/close`);
            await office.setStatus(office.anna, order, 'locked');
        },
    };
}
