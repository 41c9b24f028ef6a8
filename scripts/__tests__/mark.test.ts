import { readFileSync } from 'node:fs';
import path from 'node:path';

function readSource(relativePath) {
  return readFileSync(path.join(__dirname, '../..', relativePath), 'utf8');
}

it('draws the same blade in the app as in the icons', () => {
  const [, bladePath] = readSource('assets/images/mark.svg').match(/ d="([^"]+)"/);

  expect(readSource('components/ui/SquallMark.tsx')).toContain(`'${bladePath}'`);
});
