import type {Route, TabName} from '../definitions/Route';
import {screenRegistry} from './registry';

export interface LinkTarget {
    tabName: TabName;
    /** Undefined if the link names the tab's root screen. */
    detailRoute?: Route;
}

export type ParsedLink = {type: 'invite'; token: string} | {type: 'screen'; target: LinkTarget; groupId?: string};

type PathParams = Record<string, string>;

const INVITE_PATH = '/j/:token';

// React Native's URL class parses only http and https addresses, and `noonish://orders/1` has no host.
const PATH_PATTERN = /^(?:https?:\/\/[^/?#]+|noonish:\/\/)?\/?(?:app\/)?([^?#]*)/i;
const GROUP_ID_PATTERN = /[?&]groupId=([\w-]+)/;
const PARAM_VALUE_PATTERN = /^[\w-]+$/;

function splitPath(path: string): string[] {
    return path.split('/').filter(segment => segment !== '');
}

function matchPath(pattern: string, path: string): PathParams | undefined {
    const patternSegments = splitPath(pattern);
    const segments = splitPath(path);
    const params: PathParams = {};
    const isMatch = patternSegments.every((patternSegment, index) => {
        const segment = segments[index] ?? '';
        if (!patternSegment.startsWith(':')) {
            return segment === patternSegment;
        }
        params[patternSegment.slice(1)] = segment;
        return PARAM_VALUE_PATTERN.test(segment);
    });
    return isMatch && segments.length === patternSegments.length ? params : undefined;
}

function findTarget(path: string): LinkTarget | undefined {
    const matches = Object.entries(screenRegistry).flatMap(([name, {link}]) => {
        const params = link && matchPath(link.path, path);
        return link && params ? [{name, params, tabName: link.tab}] : [];
    });
    // `/orders/history` takes precedence over `/orders/:orderId`.
    const [match] = matches.sort((left, right) => Object.keys(left.params).length - Object.keys(right.params).length);
    if (!match) {
        return undefined;
    }
    const route: {name: string; params?: object} = {name: match.name, params: match.params};
    return {tabName: match.tabName, detailRoute: match.name === match.tabName ? undefined : (route as Route)};
}

/** Parses a path, a `noonish://` link or a web address. Returns undefined if it matches no screen. */
export function parseLink(link: string): ParsedLink | undefined {
    const path = PATH_PATTERN.exec(link)?.[1] ?? '';
    const token = matchPath(INVITE_PATH, path)?.token;
    if (token) {
        return {type: 'invite', token};
    }
    const target = findTarget(path);
    return target && {type: 'screen', target, groupId: GROUP_ID_PATTERN.exec(link)?.[1]};
}

/** The path of `route`, or undefined if its screen has no link. */
export function formatPath(route: Route): string | undefined {
    const params: Record<string, unknown> = {...(route.params ?? {})};
    return screenRegistry[route.name].link?.path.replace(/:(\w+)/g, (_segment, name: string) => String(params[name]));
}
