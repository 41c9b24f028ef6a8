import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { TONES, encodeWav } from './tones';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');

for (const { fileName, notes } of Object.values(TONES)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), encodeWav(notes));
}
