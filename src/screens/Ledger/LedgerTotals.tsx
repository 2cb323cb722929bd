import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../components/Amount';
import {IconLabel} from '../../components/IconLabel';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import {LabeledAmount} from '../../components/money/LabeledAmount';
import type {Balance} from '../../definitions/api';
import {getBalanceColor, getBalanceSign} from '../../entities/balanceSign';
import {sumAmounts} from '../../entities/money';
import {getTileStyle} from '../../styles/getTileStyle';
import {makeStyles} from '../../styles/makeStyles';
import {useSoftBackground} from '../../styles/useSoftBackground';

const ICONS = {positive: 'arrow-down-left', negative: 'arrow-up-right'} as const;

export function LedgerTotals({balances}: {balances: Balance[]}): ReactElement {
    const {t} = useTranslation('ledger');
    const styles = useStyles();
    const netCents = sumAmounts(balances);
    return (
        <Row wrap gap="md">
            <Stack style={styles.column}>
                <LabeledAmount
                    large
                    label={t(`totals.net.${getBalanceSign(netCents)}`)}
                    cents={Math.abs(netCents)}
                    color={getBalanceColor(netCents)}
                />
            </Stack>
            <Stack gap="xs" style={styles.column}>
                <Subtotal sign="positive" balances={balances} />
                <Subtotal sign="negative" balances={balances} />
            </Stack>
        </Row>
    );
}

function Subtotal({sign, balances}: {sign: keyof typeof ICONS; balances: Balance[]}): ReactElement {
    const {t} = useTranslation('ledger');
    const styles = useStyles();
    const background = useSoftBackground(sign);
    const cents = sumAmounts(balances.filter(({amountCents}) => getBalanceSign(amountCents) === sign));
    return (
        <Row accessible justify="space-between" style={[styles.subtotal, background]}>
            <IconLabel icon={ICONS[sign]} text={t(`totals.${sign}`)} variant="label" color={sign} />
            <Amount cents={Math.abs(cents)} color={sign} />
        </Row>
    );
}

const useStyles = makeStyles(theme => ({
    column: {flexGrow: 1, flexShrink: 1},
    subtotal: {...getTileStyle(theme, 'md'), paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.xs},
}));
