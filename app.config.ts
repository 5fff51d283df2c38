// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { COLOR_PALETTES } from './domain/src/theme/color-palettes';
import { version } from './package.json';

const APPLICATION_ID = 'org.homecareclock.app';
const FACE_ID_PERMISSION = 'Use Face ID to open Home Care Clock without typing your password.';
const MICROPHONE_PERMISSION = 'The microphone is used only while you dictate a visit note.';

const config: ExpoConfig = {
  name: 'Home Care Clock',
  slug: 'home-care-clock',
  scheme: 'homecareclock',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    infoPlist: {
      // A development build reaches the bundler over the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/android-icon-foreground.png',
      monochromeImage: './assets/images/android-icon-monochrome.png',
      backgroundColor: COLOR_PALETTES.light.primary,
    },
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 160,
        backgroundColor: COLOR_PALETTES.light.background,
        dark: {
          image: './assets/images/splash-dark.png',
          backgroundColor: COLOR_PALETTES.dark.background,
        },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is read only when you clock in or out, to confirm that you are at the client’s home.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera is used to take photos for an incident report.',
        photosPermission: 'Only the photos you choose are attached to your incident report.',
        // `false` would block RECORD_AUDIO for the whole app, dictation included.
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        speechRecognitionPermission:
          'Your dictation is turned into text on this phone. The audio is never sent anywhere.',
        // The package of Android's on-device recognizer.
        androidSpeechServicePackages: ['com.google.android.as'],
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: COLOR_PALETTES.light.info },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
