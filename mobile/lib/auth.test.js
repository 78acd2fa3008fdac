import { AppState } from 'react-native';
import { watchSession } from './auth';
import { supabase } from './supabase';

test('tokens refresh only while the app is in front', () => {
  const start = jest.spyOn(supabase.auth, 'startAutoRefresh');
  const stop = jest.spyOn(supabase.auth, 'stopAutoRefresh');
  const stopWatching = watchSession(jest.fn());
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;

  changeAppState('active');
  expect([start.mock.calls.length, stop.mock.calls.length]).toEqual([1, 0]);
  changeAppState('background');
  expect([start.mock.calls.length, stop.mock.calls.length]).toEqual([1, 1]);
  stopWatching();
});
