import {mia} from './factories';
import {fillField, pressButton, pressControl} from './navigation';

/** Fills in and submits the sign-in form. */
export async function requestCode(email = mia.email): Promise<void> {
    await fillField('E-mail address', email);
    await pressControl('checkbox', 'I am 16 or older');
    await pressButton('Send me a code');
}
