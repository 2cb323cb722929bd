import arrival from './arrival.json';
import auth from './auth.json';
import common from './common.json';
import errors from './errors.json';
import group from './group.json';
import help from './help.json';
import join from './join.json';
import ledger from './ledger.json';
import moderation from './moderation.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import order from './order.json';
import outbox from './outbox.json';
import poll from './poll.json';
import profile from './profile.json';
import restaurants from './restaurants.json';
import schedule from './schedule.json';
import settlement from './settlement.json';
import today from './today.json';

export const es = {
    arrival,
    auth,
    common,
    errors,
    group,
    help,
    join,
    ledger,
    moderation,
    navigation,
    notifications,
    order,
    outbox,
    poll,
    profile,
    restaurants,
    schedule,
    settlement,
    today,
};
