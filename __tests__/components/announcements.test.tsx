import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {AppText} from '../../src/components/AppText';
import {Banner} from '../../src/components/feedback/Banner';
import '../../src/locales';

test('text with aria-live is a native live region', () => {
    render(<AppText aria-live="polite">2 of 3 arrived</AppText>);
    expect(screen.getByText('2 of 3 arrived')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('an error banner is announced', () => {
    render(<Banner tone="error" title="Order already locked" />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Order already locked');
});
