import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';

import { createFakeDevice } from 'dev/fakes/createFakeDevice';
import { createNotifeeModule } from 'dev/testing/native/createNotifeeModule';

// notifee reads the platform and its native module when it is imported.
jest.replaceProperty(Platform, 'OS', 'android');
const registerTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation();
const nativeModule = createNotifeeModule();
NativeModules.NotifeeApiModule = nativeModule;
const { AlarmType, EventType } = jest.requireActual('@notifee/react-native');
const { createReminders } = jest.requireActual('./createReminders');

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-localize', () => ({}));

const NOTIFEE_EVENT = 'app.notifee.notification-event';

let device;
let reminders;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-14T09:41:00Z') });
  nativeModule.reset();
  device = createFakeDevice();
  reminders = createReminders({ channelName: 'Daily reminder', device });
});

function createReminder(id, time = '2027-01-15T08:30:00Z') {
  return { id, triggerAt: Date.parse(time), title: 'Title', body: 'Body' };
}

const listScheduledIds = nativeModule.getTriggerNotificationIds;

function runHeadlessTask(taskKey, data) {
  const [, getTask] = registerTask.mock.calls.findLast(
    ([key]) => key === taskKey,
  );
  return getTask()(data);
}

describe('replaceSchedule', () => {
  it('uses an alarm that needs no exact-alarm permission', async () => {
    await reminders.replaceSchedule([createReminder('friday')]);

    const [{ trigger }] = await nativeModule.getTriggerNotifications();
    expect(trigger).toMatchObject({
      timestamp: Date.parse('2027-01-15T08:30:00Z'),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('creates the channel that the notification names', async () => {
    await reminders.replaceSchedule([createReminder('friday')]);

    const [{ notification }] = await nativeModule.getTriggerNotifications();
    expect(nativeModule.createChannel).toHaveBeenLastCalledWith(
      expect.objectContaining({
        id: notification.android.channelId,
        name: 'Daily reminder',
      }),
    );
  });

  it('makes a tap launch the app', async () => {
    await reminders.replaceSchedule([createReminder('friday')]);

    const [{ notification }] = await nativeModule.getTriggerNotifications();
    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  it('cancels every reminder for an empty schedule', async () => {
    await reminders.replaceSchedule([createReminder('friday')]);

    await reminders.replaceSchedule([]);

    expect(await listScheduledIds()).toEqual([]);
  });

  it('cancels only the reminders that left the schedule', async () => {
    await reminders.replaceSchedule([
      createReminder('friday'),
      createReminder('saturday'),
    ]);

    await reminders.replaceSchedule([createReminder('saturday')]);

    const [cancelledIds] =
      nativeModule.cancelAllNotificationsWithIds.mock.lastCall;
    expect(cancelledIds).toEqual(['friday']);
  });

  it('skips a reminder whose time has passed', async () => {
    await reminders.replaceSchedule([
      createReminder('thursday', '2027-01-14T09:41:00Z'),
      createReminder('friday'),
    ]);

    expect(await listScheduledIds()).toEqual(['friday']);
  });

  it('keeps only the last of two overlapping schedules', async () => {
    await Promise.all([
      reminders.replaceSchedule([createReminder('first')]),
      reminders.replaceSchedule([createReminder('second')]),
    ]);

    expect(await listScheduledIds()).toEqual(['second']);
  });

  it('applies a schedule after the previous one failed', async () => {
    nativeModule.cancelDisplayedNotifications.mockRejectedValueOnce(
      new Error('disk full'),
    );
    await expect(reminders.replaceSchedule([])).rejects.toThrow('disk full');

    await reminders.replaceSchedule([createReminder('friday')]);

    expect(await listScheduledIds()).toEqual(['friday']);
  });
});

it('moves 08:30 in London to 08:30 in Tokyo after a time-zone change', async () => {
  await reminders.replaceSchedule([createReminder('friday')]);

  device.setTimeZone('Asia/Tokyo');
  await runHeadlessTask('RescheduleReminders');

  const [{ trigger }] = await nativeModule.getTriggerNotifications();
  expect(trigger.timestamp).toBe(Date.parse('2027-01-15T08:30:00+09:00'));
});

describe('subscribeToPress', () => {
  const notification = { id: 'friday', data: { time: '08:30' } };
  const press = { type: EventType.PRESS, detail: { notification } };

  async function subscribeListener() {
    const listener = jest.fn();
    const unsubscribe = reminders.subscribeToPress(listener);
    await jest.runAllTimersAsync();
    return { listener, unsubscribe };
  }

  it('reports a press in the foreground', async () => {
    const { listener } = await subscribeListener();

    DeviceEventEmitter.emit(NOTIFEE_EVENT, press);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('keeps a background press for the first listener', async () => {
    await runHeadlessTask(NOTIFEE_EVENT, press);

    const { listener } = await subscribeListener();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the notification that launched the app', async () => {
    nativeModule.getInitialNotification.mockResolvedValueOnce({ notification });

    const { listener } = await subscribeListener();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a launch once when it also arrives as an event', async () => {
    nativeModule.getInitialNotification.mockResolvedValueOnce({ notification });
    const { listener } = await subscribeListener();

    DeviceEventEmitter.emit(NOTIFEE_EVENT, press);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores a dismissal', async () => {
    const { listener } = await subscribeListener();

    DeviceEventEmitter.emit(NOTIFEE_EVENT, {
      ...press,
      type: EventType.DISMISSED,
    });

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops reporting after unsubscribing', async () => {
    const { listener, unsubscribe } = await subscribeListener();

    unsubscribe();
    DeviceEventEmitter.emit(NOTIFEE_EVENT, press);

    expect(listener).not.toHaveBeenCalled();
  });
});
