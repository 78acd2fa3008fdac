import { scrubReport } from './scrub';

test('a report keeps where the code broke, and nothing about the person', () => {
  const secrets = [
    'name@example.com',
    'eyJhbG.eyJzdW.c2ln',
    '+353 87 123 4567',
    '"Ní Bhriain"',
    'near=53.3',
  ];
  const report = scrubReport({
    release: 'roomwren@1.0.0',
    user: { email: secrets[0] },
    request: { url: `https://example.com/results?${secrets[4]}` },
    extra: { token: secrets[1] },
    contexts: { os: { name: 'iOS' }, device: { name: secrets[3] } },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: `No ${secrets.slice(0, 4).join(' or ')} at /results?${secrets[4]}`,
          stacktrace: {
            frames: [{ filename: `app.js?${secrets[4]}`, lineno: 7, vars: { secrets } }],
          },
        },
      ],
    },
  });

  expect(report).toEqual({
    release: 'roomwren@1.0.0',
    contexts: { os: { name: 'iOS' } },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'No [removed] or [removed] or [removed] or [removed] at /results[removed]',
          stacktrace: { frames: [{ filename: 'app.js', lineno: 7 }] },
        },
      ],
    },
  });
});
