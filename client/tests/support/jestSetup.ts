import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ isLoaded: () => true }));

// @react-navigation/stack reads InteractionManager, whose first read logs a deprecation warning.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
void require('react-native').InteractionManager;
warnSpy.mockRestore();

// The test renderer has no native views, and the bottom sheet warns when its scroll view has no handle.
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // Responses and pushes from the real server update the stores at times that no act() scope can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
