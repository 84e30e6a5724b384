import * as Linking from 'expo-linking';

import type { Links } from '../links';

export const nativeLinks: Links = {
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) listener(launchUrl);
    Linking.clearInitialURL();
    return () => subscription.remove();
  },
};
