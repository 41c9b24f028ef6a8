import { readFileSync } from 'node:fs';
import path from 'node:path';

import { TONES, encodeWav } from '../tones';

const SOUND_DIRECTORY = path.join(__dirname, '../../assets/sounds');

describe.each(Object.values(TONES))('$fileName', ({ fileName, notes }) => {
  it('is what the script generates', () => {
    expect(readFileSync(path.join(SOUND_DIRECTORY, fileName)).equals(encodeWav(notes))).toBe(true);
  });

  it('ends before the cue of the next second', () => {
    expect(notes.reduce((sumMs, note) => sumMs + note.durationMs + note.gapMs, 0)).toBeLessThan(1000);
  });
});
