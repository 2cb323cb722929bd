import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Amount} from '../../components/Amount';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/buttons/Touchable';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {SectionHeader} from '../../components/layout/SectionHeader';
import type {MonthlySpending} from '../../definitions/api';
import {sumAmounts} from '../../entities/money';
import {useCurrentGroup} from '../../hooks/useCurrentGroup';
import {useFormatters} from '../../hooks/useFormatters';
import {api} from '../../services/api/api';
import {getTileStyle} from '../../styles/getTileStyle';
import {makeStyles} from '../../styles/makeStyles';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 32;

/** The user's own shares by month. It renders nothing until there are some. */
export function SpendingChart(): ReactElement | null {
    const {t} = useTranslation('ledger');
    const {formatAmount, formatMonth} = useFormatters();
    const styles = useStyles();
    const {currentData: months = []} = api.endpoints.listMonthlySpending.useQuery({groupId: useCurrentGroup().id});
    const [selectedMonth, setSelectedMonth] = useState<string>();
    const selection = months.find(({month}) => month === selectedMonth) ?? months[months.length - 1];
    const maxCents = Math.max(...months.map(({amountCents}) => amountCents));
    if (!selection || maxCents <= 0) {
        return null;
    }
    return (
        <>
            <SectionHeader
                title={t('spending.title')}
                trailing={t('spending.total', {amount: formatAmount(sumAmounts(months)), count: months.length})}
            />
            <Card>
                <Row accessible wrap justify="space-between">
                    <AppText variant="bodyStrong">{formatMonth(selection.month)}</AppText>
                    <Amount variant="amountLarge" cents={selection.amountCents} />
                </Row>
                <Row role="radiogroup" aria-label={t('spending.title')} gap="none" align="stretch" style={styles.bars}>
                    {months.map(spending => (
                        <MonthBar
                            key={spending.month}
                            spending={spending}
                            maxCents={maxCents}
                            isSelected={spending === selection}
                            onPress={() => setSelectedMonth(spending.month)}
                        />
                    ))}
                </Row>
            </Card>
        </>
    );
}

interface MonthBarProps {
    spending: MonthlySpending;
    maxCents: number;
    isSelected: boolean;
    onPress: () => void;
}

function MonthBar({spending: {month, amountCents}, maxCents, isSelected, onPress}: MonthBarProps): ReactElement {
    const {t} = useTranslation('ledger');
    const {formatAmount, formatMonth} = useFormatters();
    const styles = useStyles();
    const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * amountCents) / maxCents);
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={t('spending.bar', {month: formatMonth(month), amount: formatAmount(amountCents)})}
            onPress={onPress}
            style={styles.column}>
            <View style={[styles.bar, isSelected && styles.selectedBar, {height}]} />
            <AppText
                variant="caption"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {formatMonth(month, 'short')}
            </AppText>
        </Touchable>
    );
}

const useStyles = makeStyles(theme => ({
    // Wider than the card's content, so that each column is a full touch target on a small phone.
    bars: {marginHorizontal: -theme.spacing.sm},
    column: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: theme.spacing.xs},
    bar: {...getTileStyle(theme, 'sm'), width: '75%', maxWidth: MAX_BAR_WIDTH, backgroundColor: theme.colors.track},
    selectedBar: {backgroundColor: theme.colors.accent},
}));
