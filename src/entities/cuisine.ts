export const cuisines = [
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
] as const;

export type Cuisine = (typeof cuisines)[number];
