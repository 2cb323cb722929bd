import type {FunctionComponent} from 'react';

import type {TabName} from '../../definitions/Route';

export interface ScreenDefinition<Params> {
    /** A function, so that the screen's module is evaluated on first use. */
    getComponent: () => FunctionComponent<Params>;
    /**
     * The screen's browser URL and deep link, and the tab that it opens in. Each `:name` segment of `path` is a string
     * param; all other params must be optional.
     */
    link?: {path: `/${string}`; tab: TabName};
}

export type ScreenRegistry<ParamsByName> = {
    [Name in keyof ParamsByName]: ScreenDefinition<
        ParamsByName[Name] extends undefined ? {} : NonNullable<ParamsByName[Name]>
    >;
};
