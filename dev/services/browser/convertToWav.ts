const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const HEADER_LENGTH = 44;

/** Returns the first channel of `audio` as a 16-bit PCM WAV file. */
export async function convertToWav(audio: Blob): Promise<Blob> {
  const context = new OfflineAudioContext({ length: 1, sampleRate: SAMPLE_RATE_HZ });
  const decodedAudio = await context.decodeAudioData(await audio.arrayBuffer());
  const samples = Int16Array.from(
    decodedAudio.getChannelData(0),
    (sample) => Math.max(-1, Math.min(1, sample)) * 0x7fff,
  );
  return new Blob([createHeader(samples.byteLength), samples], { type: 'audio/wav' });
}

function createHeader(dataLength: number): Uint8Array<ArrayBuffer> {
  const header = new Uint8Array(HEADER_LENGTH);
  const view = new DataView(header.buffer);
  const writeText = (offset: number, text: string) => header.set(new TextEncoder().encode(text), offset);

  writeText(0, 'RIFF');
  view.setUint32(4, HEADER_LENGTH - 8 + dataLength, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk length
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeText(36, 'data');
  view.setUint32(40, dataLength, true);
  return header;
}
