function buildBox(type: string, ...contents: (Buffer | string)[]): Buffer {
  const box = Buffer.concat([Buffer.alloc(4), ...[type, ...contents].map((content) => Buffer.from(content))]);
  box.writeUInt32BE(box.length);
  return box;
}

function buildTrack(codec: string, profile: number): Buffer {
  const configuration = codec === 'avc1' ? [buildBox('avcC', Buffer.from([1, profile]))] : [];
  const description = buildBox('stsd', Buffer.alloc(8), buildBox(codec, ...configuration));
  const handler = buildBox('hdlr', Buffer.alloc(8), codec === 'mp4a' || codec === 'Opus' ? 'soun' : 'vide');
  return buildBox('trak', buildBox('mdia', handler, buildBox('minf', buildBox('stbl', description))));
}

/** Builds the box structure of an MP4 file with one track for each codec. It holds no playable samples. */
export function buildMp4(
  codecs: string[],
  { brand = 'isom', profile = 100, userData = '', sampleBytes = 16 } = {},
): Buffer {
  const tracks = codecs.map((codec) => buildTrack(codec, profile));
  return Buffer.concat([
    buildBox('ftyp', brand),
    buildBox('moov', ...tracks, ...(userData ? [buildBox('udta', userData)] : [])),
    buildBox('mdat', Buffer.alloc(sampleBytes)),
  ]);
}
