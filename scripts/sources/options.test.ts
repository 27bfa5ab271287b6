import { parseVerifyOptions } from './options';

it('does not update by default', () => {
  expect(parseVerifyOptions([]).shouldUpdate).toBe(false);
});

it('accepts comma-separated and repeated values', () => {
  const options = parseVerifyOptions(['--topic', 'art,food', '--topic', 'laws']);

  expect(options.topicIds).toEqual(['art', 'food', 'laws']);
});

it.each([
  [['--topic', 'music'], /--topic: expected one of space, .* received "music"/],
  [['--timeout', '0'], '--timeout: expected an integer from 1'],
  [['--timeout', '5s'], 'received "5s"'],
  [['--interval=-1'], '--interval: expected an integer from 0'],
  [['--interval', '120001'], 'to 120000'],
  [['--snapshots', 'missing-directory'], '--snapshots: expected an existing directory'],
  [['--snapshots', ''], '--snapshots: expected an existing directory'],
  [['--snapshots'], '--snapshots'],
  [['--facts', 'package.json'], '--facts: expected an existing directory'],
  [['--unknown'], "Unknown option '--unknown'"],
])('rejects %j', (args, expectedMessage) => {
  expect(() => parseVerifyOptions(args)).toThrow(expectedMessage);
});
