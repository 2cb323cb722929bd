/** The Lucide icons that have PNG files in assets/icons, which native bars need. */
export type BarIconName =
    | 'arrow-left-right'
    | 'check'
    | 'chevron-left'
    | 'circle-help'
    | 'circle-user-round'
    | 'ellipsis'
    | 'flag'
    | 'history'
    | 'log-out'
    | 'message-circle'
    | 'pencil'
    | 'phone'
    | 'plus'
    | 'receipt-text'
    | 'settings'
    | 'share'
    | 'store'
    | 'trash-2'
    | 'user-plus'
    | 'utensils'
    | 'wallet'
    | 'x';

export interface TopBarButton {
    icon: BarIconName;
    /** The accessibility label. */
    label: string;
    hasBadge?: boolean;
    onPress: () => void;
}

export interface TopBar {
    title: string;
    subtitle?: string;
    /** For root screens. Other screens have a Back or Close button in its place. */
    leftButton?: TopBarButton;
    /** From left to right. */
    rightButtons?: TopBarButton[];
}
