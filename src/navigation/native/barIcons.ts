import type {ImageRequireSource} from 'react-native';

import arrowLeftRightIcon from '../../../assets/icons/arrow-left-right.png';
import checkIcon from '../../../assets/icons/check.png';
import chevronLeftIcon from '../../../assets/icons/chevron-left.png';
import circleHelpIcon from '../../../assets/icons/circle-help.png';
import circleUserRoundIcon from '../../../assets/icons/circle-user-round.png';
import ellipsisIcon from '../../../assets/icons/ellipsis.png';
import flagIcon from '../../../assets/icons/flag.png';
import historyIcon from '../../../assets/icons/history.png';
import logOutIcon from '../../../assets/icons/log-out.png';
import messageCircleIcon from '../../../assets/icons/message-circle.png';
import pencilIcon from '../../../assets/icons/pencil.png';
import phoneIcon from '../../../assets/icons/phone.png';
import plusIcon from '../../../assets/icons/plus.png';
import receiptTextIcon from '../../../assets/icons/receipt-text.png';
import settingsIcon from '../../../assets/icons/settings.png';
import shareIcon from '../../../assets/icons/share.png';
import storeIcon from '../../../assets/icons/store.png';
import trash2Icon from '../../../assets/icons/trash-2.png';
import userPlusIcon from '../../../assets/icons/user-plus.png';
import utensilsIcon from '../../../assets/icons/utensils.png';
import walletIcon from '../../../assets/icons/wallet.png';
import xIcon from '../../../assets/icons/x.png';
import type {BarIconName} from '../../definitions/TopBar';

export const barIcons: Record<BarIconName, ImageRequireSource> = {
    'arrow-left-right': arrowLeftRightIcon,
    check: checkIcon,
    'chevron-left': chevronLeftIcon,
    'circle-help': circleHelpIcon,
    'circle-user-round': circleUserRoundIcon,
    ellipsis: ellipsisIcon,
    flag: flagIcon,
    history: historyIcon,
    'log-out': logOutIcon,
    'message-circle': messageCircleIcon,
    pencil: pencilIcon,
    phone: phoneIcon,
    plus: plusIcon,
    'receipt-text': receiptTextIcon,
    settings: settingsIcon,
    share: shareIcon,
    store: storeIcon,
    'trash-2': trash2Icon,
    'user-plus': userPlusIcon,
    utensils: utensilsIcon,
    wallet: walletIcon,
    x: xIcon,
};
