import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { createNativeAdapters } from './src/adapters/native';

const adapters = createNativeAdapters();

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { adapters }));
