interface Mp4Track {
  /** `vide`, `soun`, or a type that carries no picture or sound. */
  handlerType: string;
  /** The sample entry type, such as `avc1`, `hvc1` or `mp4a`. */
  codec: string;
  /** The H.264 profile_idc; null for other codecs. */
  profile: number | null;
}

interface Mp4Box {
  type: string;
  /** A view of the whole box, and one of its content. */
  bytes: Buffer;
  content: Buffer;
}

const MAX_BOX_COUNT = 100_000;

/** Throws RangeError if a box is truncated. */
function readBoxes(bytes: Buffer): Mp4Box[] {
  const boxes: Mp4Box[] = [];
  for (let offset = 0; offset + 8 <= bytes.length;) {
    const declaredSize = bytes.readUInt32BE(offset);
    const headerSize = declaredSize === 1 ? 16 : 8;
    const size =
      declaredSize === 1 ? Number(bytes.readBigUInt64BE(offset + 8)) : declaredSize || bytes.length - offset;
    if (size < headerSize || offset + size > bytes.length || boxes.length === MAX_BOX_COUNT) {
      throw new RangeError(`invalid MP4 box of size ${size} at offset ${offset}`);
    }
    const box = bytes.subarray(offset, offset + size);
    boxes.push({ type: box.toString('latin1', 4, 8), bytes: box, content: box.subarray(headerSize) });
    offset += size;
  }
  return boxes;
}

function findBoxes(bytes: Buffer, [type, ...path]: string[]): Mp4Box[] {
  const boxes = readBoxes(bytes).filter((box) => box.type === type);
  return path.length === 0 ? boxes : boxes.flatMap((box) => findBoxes(box.content, path));
}

export function readMp4Tracks(bytes: Buffer): Mp4Track[] {
  return findBoxes(bytes, ['moov', 'trak', 'mdia']).map(({ content }) => {
    const description = findBoxes(content, ['minf', 'stbl', 'stsd'])[0]?.content ?? Buffer.alloc(0);
    const configurationOffset = description.indexOf('avcC');
    return {
      handlerType: findBoxes(content, ['hdlr'])[0]?.content.toString('latin1', 8, 12) ?? '',
      codec: description.toString('latin1', 12, 16),
      profile: configurationOffset < 0 ? null : description.readUInt8(configurationOffset + 5),
    };
  });
}

/** Overwrites the boxes in which cameras record the location. Sizes stay, so sample offsets remain valid. */
export function eraseMp4Metadata(bytes: Buffer): void {
  for (const box of [...findBoxes(bytes, ['moov', 'udta']), ...findBoxes(bytes, ['moov', 'meta'])]) {
    box.bytes.write('free', 4, 'latin1');
    box.content.fill(0);
  }
}
