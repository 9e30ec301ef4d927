// Stand-ins for the phone's native modules. `phoneParts` in screens-parts.ts lets a test steer and watch them.
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@expo/vector-icons/Feather', () => () => null);
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Error: 'error' },
  notificationAsync: async () => void require('./screens-parts').phoneParts.vibrations++,
  selectionAsync: async () => {},
}));

jest.mock('expo-keep-awake', () => ({
  useKeepAwake() {
    const { phoneParts } = require('./screens-parts');
    require('react').useEffect(() => {
      phoneParts.keptAwake++;
      return () => void phoneParts.keptAwake--;
    }, [phoneParts]);
  },
}));

jest.mock('expo-camera', () => ({
  CameraView: require('react-native').View,
  useCameraPermissions() {
    const status = require('./screens-parts').phoneParts.camera;
    const permission = { status, granted: status === 'granted' };
    return [permission, async () => permission, async () => permission];
  },
}));

// Time is simulated, so this is not a real wait, and a slow machine cannot run it out.
configure({ asyncUtilTimeout: 20_000 });
