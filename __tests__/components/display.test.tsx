import {act, render, screen, userEvent} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {Amount} from '../../src/components/Amount';
import {AvatarStack} from '../../src/components/AvatarStack';
import {CountdownPill} from '../../src/components/CountdownPill';
import {EmptyState} from '../../src/components/feedback/EmptyState';
import {ProgressBar} from '../../src/components/feedback/ProgressBar';
import {SkeletonRows} from '../../src/components/feedback/SkeletonRows';
import {ListItem} from '../../src/components/layout/ListItem';
import {ScreenList} from '../../src/components/layout/ScreenList';
import {ActionList} from '../../src/components/overlays/ActionList';
import '../../src/locales';
import {AppThemeProvider} from '../../src/styles/AppThemeProvider';
import {themes} from '../../src/styles/themes';

test('AvatarStack counts the people beyond four', () => {
    const people = ['Mia', 'Tom', 'Léa', 'Daan', 'Omar', 'Priya'].map(name => ({id: name, displayName: name}));
    render(<AvatarStack people={people} />);
    expect(screen.getByRole('img', {name: 'Mia, Tom, Léa, Daan and 2 others'})).toHaveTextContent('MTLD+2');
});

test.each([
    [17.2, '18 min left'],
    [-3, '0 min left'],
])('CountdownPill shows %d minutes as %s', (minutesLeft, name) => {
    render(<CountdownPill minutesLeft={minutesLeft} />);
    expect(screen.getByRole('timer', {name})).toBeOnTheScreen();
});

test.each([
    [1.4, 100],
    [NaN, 0],
])('ProgressBar clamps %d to %d percent', (progress, now) => {
    render(<ProgressBar label="Minimum order" progress={progress} />);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now});
});

test('Amount follows a changed value', () => {
    render(<Amount signed cents={-5} />);
    screen.rerender(<Amount signed cents={100} />);
    expect(screen.getByText('+€1.00')).toBeVisible();
});

test('a skeleton announces loading once', () => {
    render(<SkeletonRows />);
    expect(screen.getAllByLabelText(/loading/i)).toHaveLength(1);
});

test('a theme change restyles mounted components', () => {
    const content = <EmptyState illustration="allSettled" title="All settled" />;
    render(<AppThemeProvider themeName="light">{content}</AppThemeProvider>);
    screen.rerender(<AppThemeProvider themeName="retro">{content}</AppThemeProvider>);
    expect(screen.getByRole('heading')).toHaveStyle({color: themes.retro.colors.textPrimary});
});

test('ActionList reports the selected action', async () => {
    const onSelect = jest.fn();
    render(
        <ActionList title="Mia" actions={[{id: 'remove', label: 'Remove'}]} onSelect={onSelect} onClose={jest.fn()} />,
    );
    await userEvent.press(screen.getByRole('button', {name: 'Remove'}));
    expect(onSelect).toHaveBeenCalledWith('remove');
});

test('pull to refresh spins until onRefresh resolves', async () => {
    let resolveRefresh = () => {};
    const refresh = new Promise<void>(resolve => (resolveRefresh = resolve));
    render(
        <ScreenList data={['Pizza']} renderItem={({item}) => <ListItem title={item} />} onRefresh={() => refresh} />,
    );
    await screen.findByText('Pizza');
    const refreshControl = screen.UNSAFE_getByType(RefreshControl);

    await act(async () => {
        refreshControl.props.onRefresh();
    });
    expect(refreshControl.props.refreshing).toBe(true);

    await act(async () => resolveRefresh());
    expect(refreshControl.props.refreshing).toBe(false);
});
