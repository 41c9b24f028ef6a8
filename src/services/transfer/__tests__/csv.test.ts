import { buildSessionDetail, buildStructure } from '@/test/support/buildRecording';

import { formatCsv } from '../csv';
import { formatHistoryCsv } from '../historyCsv';
import { formatRideCsv } from '../rideCsv';

const getLines = (csv) => csv.slice(1).split('\r\n').slice(0, -1);
const formatField = (value) => getLines(formatCsv([['Value', () => value]], [{}]))[1];

afterEach(() => jest.restoreAllMocks());

describe('formatCsv', () => {
  it('starts with a byte order mark and ends each line with CRLF', () => {
    expect(formatCsv([['Power (W)', (watts) => watts]], [200])).toBe('\uFEFF"Power (W)"\r\n200\r\n');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '\t=1', '＝1+1'])(
    'marks the formula %j as text',
    (text) => {
      expect(formatField(text)).toBe(`"\u200B${text}"`);
    },
  );

  it.each(['30/30', '1:30', '007', '1-2', '1e5', 'May 4', '10 am', '$5', '(5)', 'TRUE', '#N/A'])(
    'marks %j as text, so that it is not read as another type',
    (text) => {
      expect(formatField(text)).toBe(`"\u200B${text}"`);
    },
  );

  it.each(['スプリント', '10-Minute Test', 'a=1', 'Zone 2', 'True grit', 'أسرع'])(
    'leaves %j unmarked',
    (text) => {
      expect(formatField(text)).toBe(`"${text}"`);
    },
  );

  it('doubles the quotes inside text', () => {
    expect(formatField('a,"b"')).toBe('"a,""b"""');
  });

  it('rounds a number to two decimals', () => {
    expect(formatField(246.666_667)).toBe('246.67');
  });

  it('writes null as an empty field and 0 as 0', () => {
    expect([formatField(null), formatField(0)]).toEqual(['', '0']);
  });
});

describe('formatRideCsv', () => {
  it('writes each sample with its true time and its interval', () => {
    const detail = buildSessionDetail({
      structure: buildStructure({ rounds: 1, warmupSec: 1, workSec: 5 }),
      segments: [
        { durationSec: 2, hr: 140, caloriesPerSec: 1 },
        { durationSec: 1, watts: null, hr: 141 },
      ],
      pauses: [{ atSec: 2, durationMs: 60_000 }],
    });

    expect(getLines(formatRideCsv(detail))).toEqual([
      '"Time (UTC)","Active time (s)","Interval","Round","Power (W)","Cadence (rpm)","Heart rate (bpm)","Distance (m)","Calories (kcal)"',
      '2027-01-10 12:00:01,1,"Warm-up",,200,60,140,10,1',
      '2027-01-10 12:00:02,2,"Work",1,200,60,140,20,2',
      '2027-01-10 12:01:03,3,"Work",1,,,141,,',
    ]);
  });
});

describe('formatHistoryCsv', () => {
  function formatRow(options) {
    const [headers, fields] = getLines(formatHistoryCsv([buildSessionDetail(options).session])).map((line) =>
      line.split(','),
    );
    return Object.fromEntries(headers.map((header, index) => [JSON.parse(header), fields[index]]));
  }

  it('writes the totals of a ride under headers that name their units', () => {
    const row = formatRow({ structure: buildStructure(), segments: [{ durationSec: 90, hr: 140 }] });

    expect(row).toMatchObject({
      Workout: '"Friday Finisher"',
      Type: '"Intervals"',
      'Active time (s)': '90',
      'Calories (kcal)': '22',
      'Distance (m)': '900',
      'Average power (W)': '200',
      'Average heart rate (bpm)': '140',
      'Zone 3 (s)': '90',
      'Rounds planned': '3',
    });
  });

  it('leaves the heart rate and zone fields empty for a ride without heart rate', () => {
    const row = formatRow({ segments: [{ durationSec: 90 }] });

    expect(row).toMatchObject({ Workout: '"Free Ride"', 'Average heart rate (bpm)': '', 'Zone 1 (s)': '' });
  });

  it('writes the start in local time and in UTC', () => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(300);

    const row = formatRow({ segments: [{ durationSec: 90 }] });

    expect(row).toMatchObject({
      'Start (local time)': '2027-01-10 07:00:00',
      'Start (UTC)': '2027-01-10 12:00:00',
    });
  });
});
