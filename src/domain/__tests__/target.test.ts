import { getTargetPosition } from '../target';

describe('getTargetPosition', () => {
  it.each([
    [284, 'below'],
    [285, 'in'],
    [315, 'in'],
    [316, 'above'],
  ])('puts %i W %s a target of 300 W', (watts, expected) => {
    expect(getTargetPosition(watts, 300)).toBe(expected);
  });
});
