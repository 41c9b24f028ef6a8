import type { CueKind } from '@/src/domain/cue';

interface Note {
  frequencyHz: number;
  durationMs: number;
  /** Silence after the note. */
  gapMs: number;
}

const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 0.9;
/** A note fades in and out, because an abrupt edge is heard as a click. */
const ATTACK_MS = 4;
const RELEASE_MS = 35;
/** Overtones carry a tone over the fan's broadband noise. The weights sum to 1. */
const HARMONIC_WEIGHTS = [0.72, 0.18, 0.1];

function createNote(frequencyHz: number, durationMs: number, gapMs = 0): Note {
  return { frequencyHz, durationMs, gapMs };
}

/** Each cue has its own rhythm and contour. All stay above 600 Hz, where a phone's speaker is loud. */
export const TONES: Record<CueKind, { fileName: string; notes: Note[] }> = {
  countdown: { fileName: 'countdown.wav', notes: [createNote(880, 130)] },
  workStart: { fileName: 'work_start.wav', notes: [createNote(1760, 600)] },
  restStart: { fileName: 'rest_start.wav', notes: [createNote(988, 220, 30), createNote(659, 380)] },
  complete: {
    fileName: 'complete.wav',
    notes: [
      createNote(1047, 140, 20),
      createNote(1319, 140, 20),
      createNote(1568, 140, 20),
      createNote(2093, 480),
    ],
  },
  // The contour says what to do: falling is "ease off", rising is "push".
  zoneAbove: {
    fileName: 'zone_above.wav',
    notes: [createNote(1568, 90, 50), createNote(1319, 90, 50), createNote(1047, 140)],
  },
  zoneBelow: {
    fileName: 'zone_below.wav',
    notes: [createNote(659, 90, 50), createNote(784, 90, 50), createNote(1047, 140)],
  },
};

function synthesizeNote({ frequencyHz, durationMs, gapMs }: Note): number[] {
  const frameCount = Math.round(((durationMs + gapMs) * SAMPLE_RATE_HZ) / 1000);
  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const timeMs = (frameIndex * 1000) / SAMPLE_RATE_HZ;
    const envelope = Math.max(0, Math.min(1, timeMs / ATTACK_MS, (durationMs - timeMs) / RELEASE_MS));
    const phase = (2 * Math.PI * frequencyHz * timeMs) / 1000;
    const wave = HARMONIC_WEIGHTS.reduce(
      (sum, weight, index) => sum + weight * Math.sin(phase * (index + 1)),
      0,
    );
    return envelope * wave;
  });
}

/** A mono 16-bit PCM WAV file of `notes`, normalized to `PEAK_AMPLITUDE`. */
export function encodeWav(notes: readonly Note[]): Buffer {
  const frames = notes.flatMap(synthesizeNote);
  const gain = (PEAK_AMPLITUDE * 0x7fff) / frames.reduce((peak, frame) => Math.max(peak, Math.abs(frame)), 0);
  const data = Buffer.alloc(frames.length * 2);
  frames.forEach((frame, index) => data.writeInt16LE(Math.round(frame * gain), index * 2));

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}
