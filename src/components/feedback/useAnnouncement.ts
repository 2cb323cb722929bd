import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has VoiceOver and TalkBack read `message`. Unlike a browser, they do not read a new view with the alert role. */
export function useAnnouncement(message: string | undefined): void {
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}
