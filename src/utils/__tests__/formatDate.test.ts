import { formatDay } from '../formatDate';

const nowMs = new Date(2027, 0, 10, 0, 5).getTime();

it.each([
  ['Today', new Date(2027, 0, 10, 0, 0)],
  ['Yesterday', new Date(2027, 0, 9, 23, 59)],
  ['Fri 8 Jan', new Date(2027, 0, 8, 23, 59)],
  ['Wed 30 Dec 2026', new Date(2026, 11, 30)],
])('shows %p by local calendar day, five minutes after midnight', (expected, date) => {
  expect(formatDay(date.getTime(), nowMs)).toBe(expected);
});
