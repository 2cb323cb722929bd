import type {Cuisine} from '../definitions/api';

export const cuisines: Cuisine[] = [
    'pizza',
    'burger',
    'sushi',
    'noodles',
    'curry',
    'kebab',
    'salad',
    'sandwich',
    'taco',
    'pasta',
    'bakery',
    'other',
];
