import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyProfile } from '@roomwren/rules/profile';
import { newAccount } from '../support/accounts.js';
import { newClient } from '../support/stack.js';

const PROFILE = {
  ...emptyProfile('IDR'),
  purpose: 'business',
  budgetMax: 40_000_000_00,
  amenities: ['wifi'],
  loyaltyProgramIds: ['all-accor'],
  memberNumbers: { 'all-accor': '30810312' },
  updatedAt: '2027-01-02T12:00:00+00:00',
};

const save = async (client, profile) => (await client.rpc('save_profile', { profile })).data;

test('an account keeps the newest profile that any device saved', async () => {
  const { client } = await newAccount();
  assert.equal((await client.rpc('my_profile')).data, null);
  assert.deepEqual(await save(client, PROFILE), PROFILE);
  assert.deepEqual(await save(client, emptyProfile('EUR')), PROFILE);
  assert.deepEqual(
    await save(client, { ...emptyProfile('EUR'), updatedAt: '2027-01-01T00:00Z' }),
    PROFILE,
  );

  const newer = { ...emptyProfile('EUR'), updatedAt: '2027-01-03T12:00:00+00:00' };
  assert.deepEqual(await save(client, newer), newer);
});

test("nobody reads or changes another's user or profile", async () => {
  const [owner, other] = [await newAccount(), await newAccount()];
  await save(owner.client, PROFILE);

  for (const client of [other.client, newClient()]) {
    const user = await client.from('users').select().eq('id', owner.userId);
    const profile = await client.from('preference_profiles').select();
    assert.deepEqual([user.data ?? [], profile.data ?? []], [[], []]);
    const change = await client
      .from('preference_profiles')
      .update({ purpose: 'both' })
      .eq('user_id', owner.userId);
    assert.equal(change.error.code, '42501');
  }
  assert.equal((await newClient().rpc('save_profile', { profile: PROFILE })).error.code, '42501');
});
