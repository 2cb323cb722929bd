import {ListItem as ElementsListItem} from '@rneui/base';
import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View, type PressableProps, type ViewProps} from 'react-native';
import type {ColorName, Tone} from '../../styles/colors';
import {makeStyles} from '../../styles/makeStyles';
import {pressedStyle} from '../../styles/motion';
import {useSoftBackground} from '../../styles/useSoftBackground';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Row} from './Row';
import {SecondaryContent} from './SecondaryContent';

const MIN_WRAPPING_FONT_SCALE = 1.5;

export interface ListItemProps extends Pick<ViewProps, 'role' | 'aria-checked'> {
    title: string;
    titleColor?: ColorName;
    /** A caption above the title. */
    overline?: string;
    subtitle?: ReactNode;
    icon?: IconName;
    leading?: ReactNode;
    /** Secondary text at the trailing edge, such as the current value of a setting. */
    value?: string;
    /** Non-interactive content at the trailing edge. */
    trailing?: ReactNode;
    /** A control at the trailing edge, outside the pressable area of the row. */
    action?: ReactNode;
    /** Defaults to true for a pressable row without `action`. */
    chevron?: boolean;
    tone?: Tone;
    /** Accessible name of a pressable row. Defaults to the text of the row. */
    label?: string;
    onPress?: () => void;
    disabled?: boolean;
}

export function ListItem(props: ListItemProps): ReactElement {
    const {titleColor, icon, leading, action, tone, label, role = 'button', onPress, disabled} = props;
    const {chevron = Boolean(onPress) && !action} = props;
    const styles = useStyles();
    const background = useSoftBackground(tone);
    const pressableProps: PressableProps | undefined = onPress && {
        role,
        'aria-label': label,
        'aria-checked': props['aria-checked'],
        disabled,
        onPress: () => onPress(),
        style: ({pressed}) => [styles.main, pressed && pressedStyle],
    };
    return (
        <View style={[styles.row, background]}>
            <ElementsListItem
                style={styles.main}
                {...pressableProps}
                containerStyle={[styles.container, Boolean(action) && styles.beforeAction]}>
                {/* RNEUI adds a spacer view after each direct child, so the fragment and `gap` save views. */}
                <>
                    {icon && <Icon name={icon} color={titleColor ?? 'textSecondary'} />}
                    {leading}
                    <ListItemText {...props} />
                    {chevron && (
                        <View style={styles.chevron}>
                            <Icon name="chevron-right" color="textSecondary" />
                        </View>
                    )}
                </>
            </ElementsListItem>
            {action ? <Row style={styles.action}>{action}</Row> : null}
        </View>
    );
}

/** With a large font scale, `trailing` and `value` move below a title that they would squeeze. */
function ListItemText(props: ListItemProps): ReactElement {
    const {title, titleColor, overline, subtitle, value, trailing, action, disabled} = props;
    const styles = useStyles();
    const {fontScale} = useWindowDimensions();
    const canWrap = fontScale >= MIN_WRAPPING_FONT_SCALE && Boolean(trailing || value) && !action;
    const content = (
        <>
            <ElementsListItem.Content style={[styles.content, canWrap && styles.wrappingContent]}>
                {overline ? (
                    <AppText variant="caption" color="textSecondary">
                        {overline}
                    </AppText>
                ) : null}
                <AppText variant="bodyStrong" color={disabled ? 'textSecondary' : titleColor}>
                    {title}
                </AppText>
                <SecondaryContent>{subtitle}</SecondaryContent>
            </ElementsListItem.Content>
            {trailing}
            {value ? (
                <AppText color="textSecondary" align="right" style={!canWrap && styles.value}>
                    {value}
                </AppText>
            ) : null}
        </>
    );
    return canWrap ? (
        <Row grow wrap justify="flex-end" style={styles.wrappingRow}>
            {content}
        </Row>
    ) : (
        content
    );
}

const useStyles = makeStyles(({borderWidths, sizes, spacing}) => ({
    row: {flexDirection: 'row', alignItems: 'center'},
    // A card clips its rows, so the keyboard focus ring is drawn inside.
    main: {flex: 1, outlineOffset: -borderWidths.selected},
    container: {
        gap: spacing.md,
        minHeight: sizes.listItem,
        paddingVertical: spacing.sm,
        paddingLeft: spacing.cardPadding,
        paddingRight: spacing.cardPadding,
        backgroundColor: 'transparent',
    },
    beforeAction: {paddingRight: spacing.sm},
    content: {alignItems: 'stretch', paddingVertical: spacing.xxs},
    wrappingRow: {rowGap: 0},
    // With a positive `flex`, Yoga treats `flexBasis: 'auto'` as 0, and the row would never wrap.
    wrappingContent: {flex: 0, flexGrow: 1, flexShrink: 1, flexBasis: 'auto'},
    value: {maxWidth: '45%'},
    chevron: {marginLeft: -spacing.sm},
    action: {maxWidth: '65%', paddingRight: spacing.cardPadding, paddingVertical: spacing.xs},
}));
