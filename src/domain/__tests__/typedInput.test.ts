import fc from 'fast-check';

import { buildNumberSchema, formatFieldValue, getFieldValue, stepFieldValue } from '../typedInput';
import { WORKOUT_FIELDS } from '../workoutForm';
import { ZONE_FIELDS } from '../zoneForm';

const INTEGER = WORKOUT_FIELDS.rounds;
const DURATION = WORKOUT_FIELDS.workSec;
const PERCENT = ZONE_FIELDS.zone1UpperPct;

function getError(field, text) {
  return buildNumberSchema(field).safeParse(text).error?.issues[0].message;
}

describe('integer', () => {
  it.each(['12', ' 12 ', '012', '１２', '\u300012\u00A0', '١٢', '۱۲', '\u200F12'])(
    'reads %j as 12',
    (text) => {
      expect(getFieldValue(INTEGER, text)).toBe(12);
    },
  );

  it.each(['6.5', '6,0', '1 2', '1e1', '0x10', 'six', '5²', '-0'])(
    'rejects %j as not a whole number',
    (text) => {
      expect(getError(INTEGER, text)).toBe('Use a whole number, in digits only');
    },
  );

  it.each(['', '  ', '-3', '9'.repeat(400)])('answers %j with the range', (text) => {
    expect(getError(INTEGER, text)).toBe('Enter 1 to 50 rounds');
  });
});

describe('duration', () => {
  it.each(['90', '1:30', '01:30', ' 1 : 30 ', '１：３０'])('reads %j as 90 s', (text) => {
    expect(getFieldValue(DURATION, text)).toBe(90);
  });

  it.each(['1.30', '1,5', '1:', ':30', '1:00:00', '90s', '1 30'])(
    'answers %j with the accepted forms',
    (text) => {
      expect(getError(DURATION, text)).toBe('Use seconds (90) or minutes and seconds (1:30)');
    },
  );

  it.each(['1:60', '1:5', '1:300'])('rejects the seconds of %j', (text) => {
    expect(getError(DURATION, text)).toBe('Use 00 to 59 after the colon');
  });

  it('reads back every value that it formats', () => {
    fc.assert(
      fc.property(fc.integer(DURATION.limit), (value) => {
        expect(getFieldValue(DURATION, formatFieldValue(DURATION, value))).toBe(value);
      }),
    );
  });
});

describe('percent', () => {
  it.each(['62.5', '62,5', '62.5%', '62,5 %', '６２．５％', '٦٢٫٥'])('reads %j as 62.5', (text) => {
    expect(getFieldValue(PERCENT, text)).toBe(62.5);
  });

  it.each(['62,5,1', '62.', 'sixty', '%'])('rejects %j as not a number', (text) => {
    expect(getError(PERCENT, text)).toBe('Use a number, like 70 or 72.5');
  });
});

it('gives any text either a value within the limit or a message', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d:.,% -]{0,6}$/));

  fc.assert(
    fc.property(fc.constantFrom(INTEGER, DURATION, PERCENT), text, (field, text) => {
      const value = getFieldValue(field, text);
      const isInRange = value !== null && value >= field.limit.min && value <= field.limit.max;
      expect(getError(field, text) === undefined).toBe(isInRange);
    }),
  );
});

describe('stepFieldValue', () => {
  it.each([
    ['0:55', 1, 60],
    ['1:00', 1, 75],
    ['1:00', -1, 55],
    ['5:00', 1, 360],
    ['5:00', -1, 285],
    ['0:23', 1, 25],
    ['0:23', -1, 20],
  ] as const)('steps %s by %d to the stop at %d s', (text, direction, expectedSec) => {
    expect(stepFieldValue(DURATION, text, direction)).toBe(expectedSec);
  });

  it('steps from outside the limit to its nearest end', () => {
    expect(stepFieldValue(INTEGER, '99', -1)).toBe(50);
  });

  it('steps from malformed text to the default', () => {
    expect(stepFieldValue(DURATION, 'abc', 1)).toBe(DURATION.defaultValue);
  });
});
