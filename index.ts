import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createPhoneAdapters } from './src/adapters/createPhoneAdapters';
import { App } from './src/app/App';

void preventAutoHideAsync();

const adapters = createPhoneAdapters();

registerRootComponent(() => createElement(App, { adapters, onReady: hide }));
