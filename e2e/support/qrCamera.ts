import { writeFile } from 'node:fs/promises';

import QRCode from 'qrcode';

const FRAME_SIZE = 480;
const MODULE_SIZE = 6;
const BLACK = 16;
const WHITE = 235;
const NO_COLOUR = 128;

/** Writes a one-frame Y4M video of a QR code, for Chromium's `--use-file-for-fake-video-capture`. */
export async function writeQrVideo(outputPath: string, text: string): Promise<void> {
  const { modules } = QRCode.create(text);
  const margin = Math.floor((FRAME_SIZE - modules.size * MODULE_SIZE) / 2);
  const luma = Buffer.alloc(FRAME_SIZE * FRAME_SIZE, WHITE);
  for (let y = 0; y < modules.size * MODULE_SIZE; y++) {
    for (let x = 0; x < modules.size * MODULE_SIZE; x++) {
      const isDark = modules.get(Math.floor(y / MODULE_SIZE), Math.floor(x / MODULE_SIZE));
      if (isDark) luma[(margin + y) * FRAME_SIZE + margin + x] = BLACK;
    }
  }
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(
    outputPath,
    Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, NO_COLOUR)]),
  );
}
