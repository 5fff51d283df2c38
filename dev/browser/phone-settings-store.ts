import { DEFAULT_PHONE_SETTINGS, PHONE_SETTINGS_KEY, type PhoneSettings } from './phone-settings';
import { createListenerSet } from '../fakes/listener-set';

// sessionStorage survives a reload, is shared by the panel page and its frame, and is invisible
// to AsyncStorage, which uses localStorage.

function readStoredSettings(): PhoneSettings {
  const storedSettings = sessionStorage.getItem(PHONE_SETTINGS_KEY) ?? '{}';
  return { ...DEFAULT_PHONE_SETTINGS, ...JSON.parse(storedSettings) };
}

const listeners = createListenerSet<PhoneSettings>();
let currentSettings = readStoredSettings();

function reloadSettings(): void {
  currentSettings = readStoredSettings();
  listeners.emitValue(currentSettings);
}

window.addEventListener('storage', ({ key }) => {
  if (key === PHONE_SETTINGS_KEY) reloadSettings();
});

export function getPhoneSettings(): PhoneSettings {
  return currentSettings;
}

export function updatePhoneSettings(changes: Partial<PhoneSettings>): void {
  sessionStorage.setItem(PHONE_SETTINGS_KEY, JSON.stringify({ ...currentSettings, ...changes }));
  reloadSettings();
}

export const subscribeToPhoneSettings = listeners.addListener;
