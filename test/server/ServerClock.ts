import {START_TIME} from '../factories';

/** Stands still until a test changes it. The app follows it through the Date header. */
export class ServerClock {
    now = Date.parse(START_TIME);

    advanceMinutes(minutes: number): void {
        this.now += minutes * 60_000;
    }

    hasPassed(instant: string): boolean {
        return Date.parse(instant) <= this.now;
    }
}
