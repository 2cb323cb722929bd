import type {ColorName} from '../styles/colors';

/** `positive`: the user gets money. `negative`: the user owes money. */
type BalanceSign = 'positive' | 'negative' | 'zero';

export function getBalanceSign(cents: number): BalanceSign {
    if (cents === 0) {
        return 'zero';
    }
    return cents > 0 ? 'positive' : 'negative';
}

export function getBalanceColor(cents: number): ColorName {
    const sign = getBalanceSign(cents);
    return sign === 'zero' ? 'textSecondary' : sign;
}
