import {i18n} from '../../src/locales';
import {createFormatters} from '../../src/locales/createFormatters';

const formatters = createFormatters(i18n.t, 'en');

test('formats a group-local date as that calendar day', () => {
    expect(formatters.formatLongDate('2027-02-01')).toBe('Monday, 1 February');
});

test('uses the 24-hour clock in English', () => {
    expect(formatters.formatTimeOfDay('13:05:00')).toBe('13:05');
});

test.each([
    ['de', 'Sonntag'],
    ['fr', 'dimanche'],
    ['es', 'domingo'],
    ['it', 'domenica'],
    ['nl', 'zondag'],
])('names ISO weekday 7 in %s', (language, expectedName) => {
    expect(createFormatters(i18n.t, language).formatWeekday(7)).toBe(expectedName);
});

test.each([
    ['de', 'Montag, 1. Februar'],
    ['fr', 'Lundi 1er février'],
    ['es', 'Lunes, 1 de febrero'],
    ['it', 'Lunedì 1 febbraio'],
    ['nl', 'Maandag 1 februari'],
])('formats a long date in %s', (language, expectedText) => {
    expect(createFormatters(i18n.getFixedT(language), language).formatLongDate('2027-02-01')).toBe(expectedText);
});

test.each([
    ['en', '€12.50'],
    ['de', '12,50\u00a0€'],
    ['fr', '12,50\u00a0€'],
    ['es', '12,50\u00a0€'],
    ['it', '12,50\u00a0€'],
    ['nl', '€\u00a012,50'],
])('formats an amount in %s', (language, expectedText) => {
    expect(createFormatters(i18n.t, language).formatAmount(1250)).toBe(expectedText);
});

test.each([
    ['2027-01-12', 'Today'],
    ['2027-01-13', 'Tomorrow'],
    ['2027-01-11', 'Yesterday'],
    ['2027-01-08', 'Friday'],
    ['2027-01-19', '19 Jan'],
    ['2026-12-24', '24 Dec 2026'],
])('formats %s relative to 2027-01-12 as %s', (date, expectedText) => {
    expect(formatters.formatRelativeDay(date, '2027-01-12')).toBe(expectedText);
});

test.each([
    [18, '18 min'],
    [120, '2 h'],
    [125, '2 h 5 min'],
])('formats %d minutes as %s', (minutes, expectedText) => {
    expect(formatters.formatDuration(minutes)).toBe(expectedText);
});

test.each([
    [[], ''],
    [['Tom'], 'Tom'],
    [['Tom', 'Daan'], 'Tom and Daan'],
    [['Tom', 'Daan', 'Léa'], 'Tom, Daan and Léa'],
    [['Tom', 'Daan', 'Léa', 'Mia'], 'Tom, Daan and 2 others'],
])('lists %j in at most three items', (names, expectedText) => {
    expect(formatters.formatList(names, 3)).toBe(expectedText);
});

test.each([
    ['Ana', 'Tom y Ana'],
    ['Inés', 'Tom e Inés'],
    ['Íñigo', 'Tom e Íñigo'],
    ['Hilda', 'Tom e Hilda'],
    ['Iago', 'Tom y Iago'],
])('chooses the Spanish conjunction before %s', (name, expectedText) => {
    expect(createFormatters(i18n.getFixedT('es'), 'es').formatList(['Tom', name])).toBe(expectedText);
});
