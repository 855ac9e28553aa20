// The dev entry: the whole app on stand-ins, in a browser or in a development build.
import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import { phoneDate } from '@/core/calendar/dates';
import { phoneLocale } from '@/services/device/adapters/phoneLocale';
import { PhoneTimePicker } from '@/services/timePicker/adapters/PhoneTimePicker';
import { startDawnline } from '@/start';
import { BrowserTimePicker } from './browser/BrowserTimePicker';
import { fitToBrowser } from './browser/fitToBrowser';
import { loadedScenario } from './browser/loadedFile';
import { DEFAULT_OPTIONS, optionsFromAddress } from './browser/options';
import { seedStorage } from './scenarios/history';
import { atHour } from './scenarios/plainNight';
import { SCENARIOS } from './scenarios/scenarios';
import { createStandIns } from './standIns/standIns';
import { storageAfter, storageUnder } from './standIns/storage';

const inBrowser = Platform.OS === 'web';
const options = inBrowser ? optionsFromAddress() : DEFAULT_OPTIONS;
const today = phoneDate(options.now ?? Date.now());
const scenario =
  options.scenario === 'file'
    ? loadedScenario()
    : (SCENARIOS[options.scenario] ?? SCENARIOS.default)(today);

// In the small hours the clock is put forward, so that there is a last night to show.
const midMorning = atHour(today, 10);
const now = options.now ?? scenario.now ?? (Date.now() < midMorning ? midMorning : undefined);

const storage = storageUnder(`${options.scenario}:${options.device}:`, AsyncStorage);
const standIns = createStandIns({
  ...scenario,
  now,
  locale: phoneLocale(),
  storage: storageAfter(seedStorage(storage, scenario, options.skipsWelcome), storage),
});

AppState.addEventListener('change', (state) => {
  if (state === 'active') standIns.device.comeToForeground();
});

if (inBrowser) startDawnline(fitToBrowser(standIns, options), BrowserTimePicker);
else startDawnline(standIns, PhoneTimePicker);
