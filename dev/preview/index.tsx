import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { i18n } from '../../src/i18n';
import { navigationRef } from '../../src/navigation/navigationRef';
import { previewAdapters } from './adapters';

// End-to-end tests and screenshots use these to open a screen and to switch language.
Object.assign(window, { navigationRef, i18n });

registerRootComponent(() => <App adapters={previewAdapters} />);
