import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Checkbox} from '../../../components/controls/Checkbox';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';
import type {NotificationKind} from '../../../definitions/api';
import {useChangeSettings} from '../../../hooks/useChangeSettings';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNavigator} from '../../../hooks/useNavigator';
import {NOTIFICATION_KINDS} from '../../../services/notifications/categories';
import {makeStyles} from '../../../styles/makeStyles';

const COLUMNS = ['pushKinds', 'emailKinds'] as const;

type Column = (typeof COLUMNS)[number];

export function NotificationMatrix(): ReactElement {
    const {t} = useTranslation('notifications');
    const styles = useStyles();
    const {formatWeekday} = useFormatters();
    const navigator = useNavigator();
    const user = useCurrentUser();
    const changeSettings = useChangeSettings();
    const quietDayNames = user.quietWeekdays.map(weekday => formatWeekday(weekday, 'short'));

    function setKindEnabled(column: Column, kind: NotificationKind, isEnabled: boolean): void {
        const otherKinds = user[column].filter(other => other !== kind);
        changeSettings({[column]: isEnabled ? [...otherKinds, kind] : otherKinds});
    }

    return (
        <ListCard>
            <HeaderRow />
            {NOTIFICATION_KINDS.map(kind => (
                <Row key={kind} gap="none" style={styles.row}>
                    <Stack grow>
                        <AppText variant="bodyStrong">{t(`kinds.${kind}`)}</AppText>
                    </Stack>
                    <Cells
                        renderCell={column => (
                            <Checkbox
                                hideLabel
                                label={t(`settings.checkbox.${column}`, {kind: t(`kinds.${kind}`)})}
                                checked={user[column].includes(kind)}
                                onChange={isEnabled => setKindEnabled(column, kind, isEnabled)}
                            />
                        )}
                    />
                </Row>
            ))}
            <ListItem
                title={t('quietDays.title')}
                value={quietDayNames.join(', ') || t('quietDays.none')}
                onPress={() => navigator.showSheet('QuietDays')}
            />
        </ListCard>
    );
}

/** A heading that does not fit beside the column names moves above them. */
function HeaderRow(): ReactElement {
    const {t} = useTranslation('notifications');
    const styles = useStyles();
    return (
        <Row wrap gap="none" style={[styles.row, styles.header]}>
            <AppText variant="heading" role="heading">
                {t('settings.title')}
            </AppText>
            <Cells
                renderCell={column => (
                    <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
                        {t(`settings.column.${column}`)}
                    </AppText>
                )}
            />
        </Row>
    );
}

function Cells({renderCell}: {renderCell: (column: Column) => ReactNode}): ReactElement {
    const styles = useStyles();
    return (
        <Row gap="none" style={styles.cells}>
            {COLUMNS.map(column => (
                <Stack key={column} style={styles.cell}>
                    {renderCell(column)}
                </Stack>
            ))}
        </Row>
    );
}

const useStyles = makeStyles(({sizes, spacing}) => ({
    row: {
        minHeight: sizes.listItem,
        paddingVertical: spacing.xxs,
        paddingLeft: spacing.cardPadding,
        paddingRight: spacing.sm,
    },
    header: {alignContent: 'center', paddingVertical: spacing.sm},
    cells: {marginLeft: 'auto'},
    cell: {width: sizes.touchTarget + spacing.sm},
}));
