import { formatEditDate } from './formatEditDate';

const SATURDAY_NOON = new Date('2026-03-14T12:00:00');

test.each([
  ['2026-03-14T12:00:40', 'Just now'],
  ['2026-03-14T11:59:30', 'Just now'],
  ['2026-03-14T11:58:00', '2 min ago'],
  ['2026-03-14T00:00:00', 'Today'],
  ['2026-03-13T23:59:00', 'Yesterday'],
  ['2026-03-09T08:00:00', 'Mon'],
  ['2026-03-07T23:00:00', '7 Mar'],
  ['2026-03-20T08:00:00', '20 Mar'],
  ['2025-12-31T08:00:00', '31 Dec 2025'],
])('formats %s as %j', (localTime, expected) => {
  expect(formatEditDate(new Date(localTime), SATURDAY_NOON)).toBe(expected);
});
