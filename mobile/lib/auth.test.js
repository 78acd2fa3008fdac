import AsyncStorage from '@react-native-async-storage/async-storage';
import { changeAppState } from '../jest/phone';
import { signInWithPassword, watchSession } from './auth';
import { SESSION_KEY } from './supabase';

const HOUR_MS = 3_600_000;
const SESSION = { access_token: 'old', refresh_token: 'r', expires_in: 3600, user: { id: '1' } };

const savedToken = async () => JSON.parse(await AsyncStorage.getItem(SESSION_KEY)).access_token;

jest.useFakeTimers();

test('a token that runs out in the background is renewed on coming to the front', async () => {
  const expires_at = (Date.now() + HOUR_MS) / 1000;
  await AsyncStorage.setItem(SESSION_KEY, JSON.stringify({ ...SESSION, expires_at }));
  fetch.mockResolvedValue({ ok: true, json: async () => ({ ...SESSION, access_token: 'new' }) });
  const stopWatching = watchSession(jest.fn());
  changeAppState('active');
  await jest.advanceTimersByTimeAsync(1000);

  changeAppState('background');
  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);
  expect(await savedToken()).toBe('old');

  changeAppState('active');
  await jest.advanceTimersByTimeAsync(1000);
  expect(await savedToken()).toBe('new');
  stopWatching();
});

test('a call on a dead connection gives up', async () => {
  // Node's own timeout is out of the fake timers' reach.
  const limit = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockImplementation((ms) => {
    setTimeout(() => limit.abort(), ms);
    return limit.signal;
  });
  fetch.mockImplementation(
    (_, { signal }) => new Promise((_, reject) => signal?.addEventListener('abort', reject)),
  );
  jest.spyOn(console, 'error').mockImplementationOnce(jest.fn());

  const failed = jest.fn();
  signInWithPassword({ email: 'name@example.com', password: 'a password' }).catch(failed);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(failed.mock.lastCall).toMatchObject([{ code: 'unreachable' }]);
});
