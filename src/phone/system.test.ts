import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { system } from './system';

jest.mock('expo-keep-awake');
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));

test('releasing one of two wake locks leaves the other active', () => {
  const releaseFirstLock = system.acquireWakeLock();
  system.acquireWakeLock();

  releaseFirstLock();

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(secondTag).not.toBe(firstTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});
