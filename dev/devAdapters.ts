import type {PushGateway} from '../src/platform/PushGateway';
import {FakePushGateway} from './FakePushGateway';

const pushGateway = new FakePushGateway();

/** The stand-ins that both dev entry points use in place of production adapters. */
export const devAdapters = {
    getPushGateway: (): PushGateway => pushGateway,
};
