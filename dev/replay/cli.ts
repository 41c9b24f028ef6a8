import { readFile } from 'node:fs/promises';

import { parseCapture } from './capture';
import { replayCapture } from './replayCapture';

async function replayFiles(filePaths: readonly string[]): Promise<void> {
  if (filePaths.length === 0) {
    console.error('Usage: npm run replay -- FILE...');
    process.exitCode = 1;
  }
  for (const filePath of filePaths) {
    try {
      const capture = parseCapture(new TextDecoder().decode(await readFile(filePath)));
      console.log(JSON.stringify(await replayCapture(capture)));
    } catch (error) {
      console.error(`${filePath}: ${error instanceof Error ? error.message : String(error)}`);
      process.exitCode = 1;
    }
  }
}

void replayFiles(process.argv.slice(2));
