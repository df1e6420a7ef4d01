import '@expo/metro-runtime';
import '../src/lib/intlPolyfills';

import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { runBackgroundSync } from '../src/backgroundSync';
import { defineBackgroundTask } from '../src/platform/backgroundTask';

if (Platform.OS !== 'web') {
  defineBackgroundTask(async () => runBackgroundSync((await import('./devServices')).devServices));
}

// In a browser, CanvasKit must be loaded before any module that imports Skia.
const DevApp = lazy(async () => {
  if (Platform.OS === 'web') {
    await (await import('./loadCanvasKit')).loadCanvasKit();
  }
  return { default: (await import('./DevApp')).DevApp };
});

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
