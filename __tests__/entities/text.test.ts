import {getInitials} from '../../src/entities/text';

test.each([
    ['Daan van der Visser', 'DV'],
    ['mia.keller', 'MK'],
    ['Łukasz 🍕', 'Ł'],
    ['e\u0301mile', 'É'],
    ['🍕', '🍕'],
])('getInitials(%j) is %s', (name, expectedInitials) => {
    expect(getInitials(name).join('')).toBe(expectedInitials);
});
