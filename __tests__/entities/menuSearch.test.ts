import {createMenuSearch} from '../../src/entities/menuSearch';
import {buildMenuItem} from '../../test/factories';

const searchMenu = createMenuSearch([
    buildMenuItem({name: 'Margherita', dishNumber: '1'}),
    buildMenuItem({name: 'Diavola', dishNumber: '12'}),
    buildMenuItem({name: 'Diavola XL', dishNumber: '12a'}),
    buildMenuItem({name: 'Quattro formaggi', dishNumber: '120'}),
    buildMenuItem({name: 'Crème brûlée', category: 'Desserts', dishNumber: 'D4'}),
    buildMenuItem({name: 'Weißwurst', category: null}),
]);

test.each([
    ['CREME BRULEE', ['Crème brûlée']],
    ['weisswurst', ['Weißwurst']],
    ['margarita', ['Margherita']],
    ['formaggi quattro', ['Quattro formaggi']],
    ['pizza margherita', ['Margherita']],
    ['dessert', ['Crème brûlée']],
    ['12', ['Diavola', 'Diavola XL']],
    ['Nr. 12 A', ['Diavola XL']],
    ['#01', ['Margherita']],
    ['d4', ['Crème brûlée']],
    ['sushi', []],
    ['(', []],
])('"%s" finds %j', (searchText, expectedNames) => {
    expect(searchMenu(searchText).map(({name}) => name)).toEqual(expectedNames);
});
