import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { getApiUrl } from './src/config/api';
import { nativeAdapters } from './src/device/native';

const apiUrl = getApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__);

registerRootComponent(() => createElement(App, { adapters: nativeAdapters, apiUrl }));
