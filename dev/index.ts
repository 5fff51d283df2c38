import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { registerApp } from '@/register-app';

import { createBrowserPhone } from './browser/browser-phone';
import { updatePhoneSettings } from './browser/phone-settings-store';
import { StoreObserver } from './browser/store-observer';
import { ControlPanel } from './control-panel/control-panel';

const MIN_PANEL_WINDOW_WIDTH = 860;

const apiBaseUrl = new URLSearchParams(window.location.search).get('api');
if (apiBaseUrl) updatePhoneSettings({ apiBaseUrl });

// The panel page loads this entry again in a phone-sized frame.
if (window.self === window.top && window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  registerRootComponent(ControlPanel);
} else {
  const { services, controls } = createBrowserPhone();
  window.phoneControls = controls;
  registerApp(services, StoreObserver);
}
