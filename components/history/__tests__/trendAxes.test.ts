import { buildDateAxis, buildTrendValueAxis } from '../trendAxes';

const listLabels = ({ ticks }) => ticks.map(({ label }) => label);
const listDateLabels = (first: Date, last: Date) =>
  listLabels(buildDateAxis(first.getTime(), last.getTime()));

it('labels a few months by month, and January by its year', () => {
  expect(listDateLabels(new Date(2026, 9, 12), new Date(2027, 0, 9))).toEqual(['Nov', 'Dec', '2027']);
});

it('labels a decade by year', () => {
  expect(listDateLabels(new Date(2017, 1, 1), new Date(2027, 0, 9))).toEqual([
    '2018',
    '2020',
    '2022',
    '2024',
    '2026',
  ]);
});

it('labels days before a single ride', () => {
  const start = new Date(2027, 0, 9, 12);

  expect(listDateLabels(start, start)).toEqual(['5 Jan', '7 Jan', '9 Jan']);
});

it('gives equal values an axis with distinct labels', () => {
  expect(listLabels(buildTrendValueAxis([200, 200], 0))).toEqual(['198', '199', '200', '201', '202']);
});

it('has no tick above maxValue', () => {
  expect(listLabels(buildTrendValueAxis([100, 100], 0, 100))).toEqual(['98', '99', '100']);
});
