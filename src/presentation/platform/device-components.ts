import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AndroidDateTimePicker } from './android-date-time-picker';
import { IosDateTimePicker } from './ios-date-time-picker';
import { NativePager } from './native-pager';
import type { PlatformComponents } from './platform-components';

export const DEVICE_COMPONENTS: PlatformComponents = {
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  Pager: NativePager,
  SafeAreaProvider,
};
