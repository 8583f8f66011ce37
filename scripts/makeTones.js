// Writes assets/tones/. Run it with `node scripts/makeTones.js`.
import { writeFileSync } from "node:fs";

const RATE = 22050;
const FADE_SAMPLES = 110;

// [hertz, milliseconds], with 0 for a rest. They differ in rhythm as well as pitch, for a loud dock.
const TONES = {
  matched: [[2093, 90]],
  duplicate: [
    [1047, 70],
    [0, 60],
    [1047, 70],
  ],
  over: [
    [1568, 130],
    [1175, 130],
    [784, 220],
  ],
  invalid: [[330, 480]],
  complete: [
    [1319, 90],
    [1568, 90],
    [2093, 90],
    [2637, 320],
  ],
};

function samplesOf([hertz, ms]) {
  const length = Math.round((RATE * ms) / 1000);
  return Array.from({ length }, (_, at) => {
    const angle = (2 * Math.PI * hertz * at) / RATE;
    // The overtone lets a phone's small speaker carry the low notes.
    const wave = Math.sin(angle) + Math.sin(3 * angle) / 3;
    return Math.round(30000 * wave * Math.min(1, at / FADE_SAMPLES, (length - at) / FADE_SAMPLES));
  });
}

function wavOf(samples) {
  const file = Buffer.alloc(44 + 2 * samples.length);
  file.write("RIFF");
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  // The chunk's size; PCM and mono; samples and bytes a second; 2 bytes and 16 bits a sample.
  [16, 0x10001, RATE, 2 * RATE, 0x100002].forEach((value, at) =>
    file.writeUInt32LE(value, 16 + 4 * at),
  );
  file.write("data", 36);
  file.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, at) => file.writeInt16LE(sample, 44 + 2 * at));
  return file;
}

for (const [name, notes] of Object.entries(TONES)) {
  writeFileSync(
    new URL(`../assets/tones/${name}.wav`, import.meta.url),
    wavOf(notes.flatMap(samplesOf)),
  );
}
