import {findInviteToken} from '../../src/entities/membership';

const TOKEN = '0123456789abcdef01234567';
const LINK = `https://noonish.example/j/${TOKEN}`;

test.each([
    LINK,
    ` ${LINK}/\n`,
    LINK.toUpperCase(),
    `noonish.example/j/${TOKEN}`,
    `noonish://j/${TOKEN}`,
    `https://noonish.example/app/j/${TOKEN}?source=mail`,
    `The menu is at https://lucia.example/j/menu. Join us: <${LINK}>.`,
    `https://scanner.example/?url=${encodeURIComponent(LINK)}&id=1`,
])('findInviteToken reads %j', text => {
    expect(findInviteToken(text)).toBe(TOKEN);
});

test.each(['', 'See you at noon', LINK.slice(0, -1)])('findInviteToken finds nothing in %j', text => {
    expect(findInviteToken(text)).toBeUndefined();
});
