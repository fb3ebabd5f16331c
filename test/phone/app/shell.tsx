import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Modal, Platform, ScrollView, View } from 'react-native';
import { FAKE_CODE } from '../../../dev/fake/FakeSignIn';
import { AppText } from '../../../src/components/AppText';
import { Button } from '../../../src/components/Button';
import { CrashBoundary } from '../../../src/components/feedback/CrashBoundary';
import { TextField } from '../../../src/components/form/TextField';
import { KitProvider } from '../../../src/components/KitProvider';
import { Sheet } from '../../../src/components/sheets/Sheet';
import { MyTasksScreen } from '../../../src/screens/operator/MyTasksScreen';
import { press, renderApp } from '../support/renderApp';

const tabNames = () => screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);
const renderInKit = (content) => render(<KitProvider themeChoice="dark">{content}</KitProvider>);

afterEach(() => {
  jest.useRealTimers();
});

describe('the shell', () => {
  test('an operator signs in once the mail server is back, is told why to allow notifications, and has three tabs', async () => {
    const app = await renderApp({ as: null, permission: 'undetermined' });
    const body = { code: 'mail_failed', message: 'The mail could not be sent.' };
    jest.spyOn(app.server.transport, 'request').mockResolvedValueOnce({ status: 503, body });
    fireEvent.changeText(
      screen.getByLabelText('Work email'),
      app.logins.find(({ role }) => role === 'operator').email,
    );
    await press('Send code');
    await screen.findByText(body.message);

    await press('Send code');
    fireEvent.changeText(await screen.findByLabelText('Sign-in code'), FAKE_CODE);
    await press('Sign in');
    await screen.findByText('Get notified when your tasks change.');
    expect(tabNames()).toEqual(['My Tasks', 'Report', 'More']);
    await press('Allow');
    expect(await app.push.permission()).toBe('granted');

    await press('More', 'tab');
    await screen.findByRole('button', { name: /^Profile/ });
    expect(screen.queryByRole('button', { name: /^(Crew|Mine Setup)/ })).toBeNull();
  });

  test('a Manager has five tabs, must give a name, and as the last Manager cannot leave', async () => {
    await renderApp({ as: 'manager' });
    expect(tabNames()).toEqual(['Dashboard', 'Shift Board', 'Plan', 'Fleet', 'More']);
    await press('More', 'tab');
    await press(/^Profile/);
    fireEvent.changeText(await screen.findByLabelText('Display name'), '  ');
    await press('Save name');
    await screen.findByText('Name is required');
    fireEvent.changeText(screen.getByLabelText('Display name'), ' Efua  Sarpong');
    await press('Save name');
    await screen.findByText('Name saved');
    await press('Back');
    await screen.findByRole('button', { name: /Efua Sarpong/ });

    await press(/^Leave organization/);
    await press('Leave');
    await screen.findByText(/The mine needs an active Manager/);
  });

  test('a tapped notification opens its task, from another screen and from a cold start', async () => {
    const app = await renderApp({ as: 'operator' });
    const [task] = app.records.where('task', 'operatorId', app.user.id);
    const target = { noticeId: 'notice', taskId: task.id };
    await press('More', 'tab');
    await press(/^Notifications/);
    await screen.findByRole('switch', { name: 'Task alerts', checked: true });
    await act(async () => app.push.tap(target));
    await screen.findByRole('tab', { name: 'My Tasks', selected: true });
    expect(screen.UNSAFE_getByType(MyTasksScreen).props.route.params).toEqual({ taskId: task.id });

    app.push.onOpen = (open) => {
      open(target);
      return () => undefined;
    };
    await app.relaunch();
    expect(screen.UNSAFE_getByType(MyTasksScreen).props.route.params).toEqual({ taskId: task.id });
  });
});

describe('the shared controls', () => {
  test('a double tap acts once and lands on nothing else, but a counter takes every tap', () => {
    jest.useFakeTimers();
    const [start, count] = [jest.fn(), jest.fn()];
    renderInKit(
      <>
        <Button label="Start" onPress={start} />
        <Button label="+ 1 load" repeatable onPress={count} />
      </>,
    );
    const tap = (...names) => names.forEach((name) => fireEvent.press(screen.getByRole('button', { name })));

    tap('Start', 'Start', '+ 1 load');
    expect(start).toHaveBeenCalledTimes(1);
    expect(count).not.toHaveBeenCalled();

    act(() => jest.runOnlyPendingTimers());
    tap('+ 1 load', '+ 1 load', '+ 1 load');
    expect(count).toHaveBeenCalledTimes(3);
  });

  test('the back button, or VoiceOver’s escape, asks before it closes a sheet with something typed', async () => {
    const close = jest.fn();
    renderInKit(
      <Sheet title="Complete task" dirty onClose={close}>
        <AppText>140</AppText>
      </Sheet>,
    );
    const goBack = () =>
      Platform.OS === 'ios'
        ? fireEvent(screen.getByText('140'), 'accessibilityEscape')
        : fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    goBack();
    await press('Keep editing');
    expect(close).not.toHaveBeenCalled();
    goBack();
    // iOS cannot close two Modals at once.
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 2);
    await press('Discard');
    expect(close).toHaveBeenCalledTimes(1);
  });

  test('a field that the keyboard hides is scrolled into view, with room for its error', async () => {
    const at = (top, height) => (measured) => measured(0, top, 360, height);
    renderInKit(
      <Sheet title="Complete task" onClose={jest.fn()}>
        <TextField multiline label="Notes" />
      </Sheet>,
    );
    const field = screen.getByLabelText('Notes');
    fireEvent.scroll(field, { nativeEvent: { contentOffset: { y: 50 } } });
    fireEvent(field, 'focus');
    ScrollView.prototype.getNativeScrollRef.mockReturnValueOnce({ measureInWindow: at(100, 300) });
    View.prototype.measureInWindow.mockImplementationOnce(at(380, 88));
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 480 } }));
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 150 });
  });

  test('a field’s error is announced on iOS, which has no live regions', () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    renderInKit(<TextField label="Quantity" error="Quantity must be at least 0" />);
    expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Quantity must be at least 0']] : []);
  });

  test('a crash is reported, and the screen can be drawn again', async () => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const report = jest.fn();
    let fault = new Error('Bad record');
    function Fragile() {
      if (fault) throw fault;
      return <AppText>Working again</AppText>;
    }
    render(
      <CrashBoundary title="Stopped" message="Nothing is lost." onCrash={report}>
        <Fragile />
      </CrashBoundary>,
    );
    logged.mockRestore();
    expect(report).toHaveBeenCalledWith(fault);

    fault = null;
    await press('Try again');
    expect(screen.getByText('Working again')).toBeOnTheScreen();
  });
});
