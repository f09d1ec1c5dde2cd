import { decodeLatin1 } from './fileFormat';

export interface ImageSize {
  width: number;
  height: number;
}

const JPEG_NON_FRAME_MARKERS = [0xc4, 0xc8, 0xcc];

function readJpegSize(view: DataView): ImageSize {
  let offset = 2;
  for (;;) {
    const marker = view.getUint8(offset + 1);
    if (marker >= 0xc0 && marker <= 0xcf && !JPEG_NON_FRAME_MARKERS.includes(marker)) {
      return { width: view.getUint16(offset + 7), height: view.getUint16(offset + 5) };
    }
    const isFillByte = marker === 0xff;
    offset += isFillByte ? 1 : 2 + view.getUint16(offset + 2);
  }
}

function readWebpSize(view: DataView, chunkType: string): ImageSize {
  if (chunkType === 'VP8X') {
    return { width: (view.getUint32(24, true) & 0xffffff) + 1, height: (view.getUint32(26, true) >>> 8) + 1 };
  }
  if (chunkType === 'VP8L') {
    const bits = view.getUint32(21, true);
    return { width: (bits & 0x3fff) + 1, height: ((bits >>> 14) & 0x3fff) + 1 };
  }
  return { width: view.getUint16(26, true) & 0x3fff, height: view.getUint16(28, true) & 0x3fff };
}

/** Reads the dimensions from the header without decoding pixels. Throws RangeError if it is truncated. */
export function readImageSize(bytes: Uint8Array, format: 'jpeg' | 'png' | 'webp'): ImageSize {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (format === 'jpeg') return readJpegSize(view);
  if (format === 'png') return { width: view.getUint32(16), height: view.getUint32(20) };
  return readWebpSize(view, decodeLatin1(bytes.subarray(12, 16)));
}
