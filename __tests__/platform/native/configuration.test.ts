import Config from 'react-native-config';
import {readConfiguration} from '../../../src/platform/native/configuration';

jest.mock('react-native-config', () => ({}));

test('removes whitespace and a trailing slash from API_URL', () => {
    Config.API_URL = 'https://lunch.example/ \r';
    expect(readConfiguration().apiUrl).toBe('https://lunch.example');
});

test.each([undefined, '', 'lunch.example'])('rejects the API_URL %p', apiUrl => {
    Config.API_URL = apiUrl;
    expect(readConfiguration).toThrow('API_URL must be an http or https URL');
});

test('treats an empty SUPPORT_EMAIL as unset', () => {
    Object.assign(Config, {API_URL: 'https://lunch.example', SUPPORT_EMAIL: ''});
    expect(readConfiguration().supportEmail).toBeNull();
});
