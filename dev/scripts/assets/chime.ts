const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const DURATION_SECONDS = 1.6;
const NOTE_AMPLITUDE = 0.3 * 0x7fff;
// A slow attack avoids the click that makes a sound startling.
const ATTACK_SECONDS = 0.04;
const DECAY_SECONDS = 0.35;

// C5, then the E above it.
const NOTES = [
  { frequencyHz: 523.25, startSeconds: 0 },
  { frequencyHz: 659.25, startSeconds: 0.25 },
];

function getNoteLevel(frequencyHz: number, elapsedSeconds: number): number {
  if (elapsedSeconds < 0) return 0;
  const attack = Math.min(1, elapsedSeconds / ATTACK_SECONDS);
  const decay = Math.exp(-elapsedSeconds / DECAY_SECONDS);
  return attack * decay * Math.sin(2 * Math.PI * frequencyHz * elapsedSeconds);
}

function getSample(seconds: number): number {
  const level = NOTES.reduce(
    (sum, note) => sum + getNoteLevel(note.frequencyHz, seconds - note.startSeconds),
    0,
  );
  const fadeOut = Math.min(1, (DURATION_SECONDS - seconds) / DECAY_SECONDS);
  return Math.round(level * fadeOut * NOTE_AMPLITUDE);
}

function encodeWavHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

export function synthesizeChimeWav(): Buffer {
  const samples = Int16Array.from({ length: SAMPLE_RATE_HZ * DURATION_SECONDS }, (_, index) =>
    getSample(index / SAMPLE_RATE_HZ),
  );
  return Buffer.concat([encodeWavHeader(samples.byteLength), Buffer.from(samples.buffer)]);
}
