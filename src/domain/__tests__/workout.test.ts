import fc from 'fast-check';

import { getCopyName } from '../workout';

describe('getCopyName', () => {
  it('appends a suffix', () => {
    expect(getCopyName('Tabata 20/10')).toBe('Tabata 20/10 copy');
  });

  it('shortens a name of 40 code points to make room', () => {
    expect(getCopyName('🔥'.repeat(40))).toBe(`${'🔥'.repeat(35)} copy`);
  });

  it.each(['🚴🏽‍♀️', '🇬🇧', 'e\u0301'])('drops the whole of %j when it does not fit', (character) => {
    expect(getCopyName('a'.repeat(34) + character)).toBe(`${'a'.repeat(34)} copy`);
  });

  it('stays within 40 code points for any name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', minLength: 30, maxLength: 40 }), (name) => {
        expect([...getCopyName(name)].length).toBeLessThanOrEqual(40);
      }),
    );
  });
});
