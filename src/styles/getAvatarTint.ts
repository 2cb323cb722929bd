import type {AppTheme} from './AppTheme';

/** The same `id` gets the same tint on every screen and device. */
export function getAvatarTint({avatarTints}: AppTheme, id: string): AppTheme['avatarTints'][number] | undefined {
    const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
    return avatarTints[checksum % avatarTints.length];
}
