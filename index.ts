import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { API_URL } from './src/config/api';
import { nativeAdapters } from './src/device/native';

registerRootComponent(() => createElement(App, { adapters: nativeAdapters, apiUrl: API_URL }));
