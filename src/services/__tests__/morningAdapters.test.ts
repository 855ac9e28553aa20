import { appleBackground } from '../morning/adapters/appleBackground';
import { localNotifier } from '../morning/adapters/localNotifier';

const mockSystem = {
  observers: new Map(),
  tasks: new Map(),
  registered: new Set(),
  scheduled: [],
  response: null,
};

jest.mock('@kingstinct/react-native-healthkit', () => ({
  CategoryValueSleepAnalysis: {},
  UpdateFrequency: { immediate: 1 },
  isHealthDataAvailable: () => true,
  // As the library does, configuring discards the callbacks.
  configureBackgroundTypes: async () => mockSystem.observers.clear(),
  clearBackgroundTypes: async () => true,
  disableAllBackgroundDelivery: async () => true,
  subscribeToChanges: (type, callback) =>
    mockSystem.observers.set(type, callback) && { remove: () => mockSystem.observers.delete(type) },
}));
jest.mock('expo-task-manager', () => ({
  defineTask: (name, task) => mockSystem.tasks.set(name, task),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => mockSystem.registered.add(name),
  unregisterTaskAsync: async (name) => mockSystem.registered.delete(name),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => undefined,
  scheduleNotificationAsync: async (request) => mockSystem.scheduled.push(request),
  getLastNotificationResponse: () => mockSystem.response,
  clearLastNotificationResponse: () => (mockSystem.response = null),
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
}));

test('on iOS the observers and the task run the same work, and a failure is reported as one', async () => {
  const work = jest.fn(async () => false);
  const background = appleBackground();
  background.define(work);
  await background.register();
  await background.register();
  mockSystem.observers.forEach((observer) => observer());
  expect(await mockSystem.tasks.get([...mockSystem.registered][0])()).toBe(2);
  expect(work).toHaveBeenCalledTimes(3);
  await background.unregister();
  expect([mockSystem.observers.size, mockSystem.registered.size]).toEqual([0, 0]);
});

test('the tap that launched the app opens its night, once', async () => {
  await localNotifier.show({ nightDate: '2027-01-07', title: 'Title', body: 'Body' });
  mockSystem.response = { notification: { request: mockSystem.scheduled[0] } };
  const open = jest.fn();
  localNotifier.onOpen(open);
  localNotifier.onOpen(open);
  expect(open.mock.calls).toEqual([['2027-01-07']]);
});
