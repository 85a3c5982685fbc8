/** Synthesises the new-order chime: three rising bell notes, pitched to carry over a kitchen. */
import { writeFileSync } from 'node:fs';

const RATE_HZ = 22_050;
const LENGTH_S = 1.3;
const NOTES_HZ = [1046.5, 1318.5, 1568];
const NOTE_GAP_S = 0.2;
const HEADER_BYTES = 44;

/** Android plays a notification's sound only from its own resources. */
const COPIES = [
  '../app/src/view/assets/sounds/new-order.wav',
  '../app/android/app/src/main/res/raw/new_order.wav',
];

function bell(pitchHz: number, ageS: number) {
  const phase = 2 * Math.PI * pitchHz * ageS;
  const envelope = Math.min(1, ageS / 0.004) * Math.exp(-6 * ageS);
  return ageS < 0 ? 0 : envelope * (Math.sin(phase) + 0.5 * Math.sin(2 * phase));
}

const sampleCount = Math.round(RATE_HZ * LENGTH_S);
const wav = Buffer.alloc(HEADER_BYTES + 2 * sampleCount);
wav.write('RIFF');
wav.writeUInt32LE(wav.length - 8, 4);
wav.write('WAVEfmt ', 8);
wav.writeUInt32LE(16, 16); // size of the format chunk
wav.writeUInt16LE(1, 20); // PCM
wav.writeUInt16LE(1, 22); // mono
wav.writeUInt32LE(RATE_HZ, 24);
wav.writeUInt32LE(2 * RATE_HZ, 28); // bytes a second
wav.writeUInt16LE(2, 32); // bytes a sample
wav.writeUInt16LE(16, 34); // bits a sample
wav.write('data', 36);
wav.writeUInt32LE(2 * sampleCount, 40);

for (let index = 0; index < sampleCount; index++) {
  const timeS = index / RATE_HZ;
  const mix = NOTES_HZ.reduce((sum, hz, note) => sum + bell(hz, timeS - note * NOTE_GAP_S), 0);
  // tanh keeps it loud without clipping.
  wav.writeInt16LE(Math.round(32_000 * Math.tanh(mix)), HEADER_BYTES + 2 * index);
}

COPIES.forEach(path => writeFileSync(new URL(path, import.meta.url), wav));
