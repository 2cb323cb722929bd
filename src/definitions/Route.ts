import type {ScreenParams} from './screenParams';

export type ScreenName = keyof ScreenParams;

export type TabName = 'Today' | 'Restaurants' | 'Ledger' | 'Profile';

/** True if the screen has no params, or only optional ones. */
type HasOptionalParams<Name extends ScreenName> = undefined extends ScreenParams[Name]
    ? true
    : {} extends ScreenParams[Name]
      ? true
      : false;

export type ParamsArgument<Name extends ScreenName> =
    HasOptionalParams<Name> extends true ? [params?: ScreenParams[Name]] : [params: ScreenParams[Name]];

/** A screen name with the params of that screen. */
export type Route = {
    [Name in ScreenName]: HasOptionalParams<Name> extends true
        ? {name: Name; params?: ScreenParams[Name]}
        : {name: Name; params: ScreenParams[Name]};
}[ScreenName];
