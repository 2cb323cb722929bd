import {useMemo, type ReactElement} from 'react';
import {View, type DimensionValue} from 'react-native';
import {useAppTheme} from '../../styles/useAppTheme';
import * as drawings from './generated';
import * as sprites from './generated/retro';

const COMPONENT_NAMES = {
    bakery: 'CuisineBakery',
    burger: 'CuisineBurger',
    curry: 'CuisineCurry',
    kebab: 'CuisineKebab',
    noodles: 'CuisineNoodles',
    other: 'CuisineOther',
    pasta: 'CuisinePasta',
    pizza: 'CuisinePizza',
    salad: 'CuisineSalad',
    sandwich: 'CuisineSandwich',
    sushi: 'CuisineSushi',
    taco: 'CuisineTaco',
    allSettled: 'StateAllSettled',
    error: 'StateError',
    noLunch: 'StateNoLunch',
    noRestaurants: 'StateNoRestaurants',
    offline: 'StateOffline',
    pendingApproval: 'StatePendingApproval',
    logo: 'LogoMark',
    signInHero: 'SignInHero',
} as const;

// The logo has no sprite.
const pixelatedDrawings = {...drawings, ...sprites};

export type IllustrationName = keyof typeof COMPONENT_NAMES;

interface IllustrationProps {
    name: IllustrationName;
    width: DimensionValue;
    /** Defaults to `width`. The drawing keeps its proportions and is centred. */
    height?: DimensionValue;
}

export function Illustration({name, width, height = width}: IllustrationProps): ReactElement {
    const {isPixelated} = useAppTheme();
    const Drawing = (isPixelated ? pixelatedDrawings : drawings)[COMPONENT_NAMES[name]];
    const drawing = useMemo(() => <Drawing width="100%" height="100%" />, [Drawing]);
    return (
        <View aria-hidden style={{width, height}}>
            {drawing}
        </View>
    );
}
