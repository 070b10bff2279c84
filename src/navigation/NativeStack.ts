import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { ScreenParams } from './types';

export const NativeStack = createNativeStackNavigator<ScreenParams>();
