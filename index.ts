import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { createNativeAdapters } from './src/adapters/native';
import { definePushHandlers } from './src/adapters/native/push';
import { pollNotifications } from './src/sync/notificationDelivery';

const adapters = createNativeAdapters();

definePushHandlers(() => pollNotifications(adapters));
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { adapters }));
