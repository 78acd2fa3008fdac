import { init } from '@sentry/react-native';
import { reportCrash } from './crashReports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

test('with no DSN, Sentry never starts', async () => {
  await reportCrash(new Error('A crash'));
  expect(init).not.toHaveBeenCalled();
});
