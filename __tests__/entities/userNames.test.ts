import {getShortNames} from '../../src/entities/userNames';

test.each([
    [
        ['Anna Berg', 'Ben Okafor'],
        ['Anna', 'Ben'],
    ],
    [
        ['Anna Berg', 'Anna Maria Klein'],
        ['Anna B.', 'Anna K.'],
    ],
    [
        ['Anna Berg', 'Anna Bauer'],
        ['Anna Berg', 'Anna Bauer'],
    ],
    [
        ['Anna', 'Anna Berg'],
        ['Anna', 'Anna B.'],
    ],
    [['Zoë ❤️', null], ['Zoë']],
])('%j are shortened to %j', (displayNames, expectedNames) => {
    const users = displayNames.map((displayName, index) => ({id: String(index), displayName}));

    expect([...getShortNames(users).values()]).toEqual(expectedNames);
});
