import AsyncStorage from '@react-native-async-storage/async-storage';
import { emptyProfile } from '@roomwren/rules/profile';
import { changeProfile, useProfileStore } from './profile';
import { restoreStores } from './savedStore';

const KEY = 'roomwren.profile';

async function restartWith(saved) {
  useProfileStore.setState(useProfileStore.getInitialState());
  await AsyncStorage.setItem(KEY, saved);
  await restoreStores();
  return useProfileStore.getState();
}

test('a change is saved with its version, and is there after a restart', async () => {
  changeProfile({ amenities: ['pool'] });
  const saved = await AsyncStorage.getItem(KEY);
  expect(JSON.parse(saved).version).toBe(1);
  expect((await restartWith(saved)).profile.amenities).toEqual(['pool']);
});

test.each([
  '{"state":{"prof',
  'null',
  '7',
  '{"version":1,"state":null}',
  '{"version":1,"state":{"profile":[]}}',
])('the damaged entry %s gives an empty profile', async (saved) => {
  expect((await restartWith(saved)).profile).toEqual(emptyProfile('EUR'));
});

test('damage to one field spares the others', async () => {
  const state = { welcomed: true, profile: { ...emptyProfile('EUR'), amenities: 'pool' } };
  expect(await restartWith(JSON.stringify({ version: 1, state }))).toMatchObject({
    welcomed: true,
    profile: { amenities: [] },
  });
});
