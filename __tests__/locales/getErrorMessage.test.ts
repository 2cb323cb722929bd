import {getErrorMessage} from '../../src/locales/getErrorMessage';

test('an error code of a newer server gets the general text', () => {
    expect(getErrorMessage({code: 'code_of_a_later_release', status: 409})).toBe(getErrorMessage(new Error()));
});
