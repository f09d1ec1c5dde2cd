/** Writes ladder.mp4. It needs ffmpeg: `npx tsx dev/demo/modules/generateLadderVideo.ts`. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { PictureId } from '@lanyard/domain/pictures/pictureLibrary';
import sharp from 'sharp';

import { ROOT_DIRECTORY } from '../../stack/paths';
import { LADDER_VIDEO_PATH } from '.';

const WIDTH = 720;
const HEIGHT = 560;
const FRAME_RATE = 24;
const DURATION_SECONDS = 12;
const METRE = 84;
const GROUND_Y = 500;
const WALL_X = 430;
const LANDING_Y = GROUND_Y - 4 * METRE;
const NAVY = '#1B365D';

/** Returns an eased value that goes from 0 to 1 between two times. */
function ease(seconds: number, startSeconds: number, endSeconds: number): number {
  const fraction = Math.min(Math.max((seconds - startSeconds) / (endSeconds - startSeconds), 0), 1);
  return fraction * fraction * (3 - 2 * fraction);
}

function drawPicture(pictureId: PictureId, x: number, y: number, size: number, opacity: number): string {
  const svg = readFileSync(path.join(ROOT_DIRECTORY, 'app/assets/pictures', `${pictureId}.svg`), 'utf8');
  const sizedSvg = svg.replace(/width="\d+" height="\d+"/, `width="${size}" height="${size}"`);
  return `<g opacity="${opacity}" transform="translate(${x - size / 2} ${y - size / 2})">${sizedSvg}</g>`;
}

/** The labels are figures only, so the video needs no translation. */
function drawMeasure(line: string, label: string, labelX: number, labelY: number, opacity: number): string {
  return `<g opacity="${opacity}">
    <path d="${line}" fill="none" stroke="${NAVY}" stroke-width="5" stroke-linecap="round"/>
    <text x="${labelX}" y="${labelY}" font-family="sans-serif" font-size="38" font-weight="bold" fill="${NAVY}">${label}</text>
  </g>`;
}

function drawLadder(footX: number, overhang: number): string {
  const run = WALL_X - footX;
  const length = Math.hypot(run, 4 * METRE) + overhang;
  const degrees = (Math.atan2(run, 4 * METRE) * 180) / Math.PI;
  const rungs = Array.from({ length: Math.floor(length / 30) }, (_, index) => `M-40 ${-20 - index * 30}h36`);
  return `<g transform="translate(${footX} ${GROUND_Y}) rotate(${degrees})" fill="none" stroke-linecap="round">
    <path d="${rungs.join('')}" stroke="#A56953" stroke-width="7"/>
    <path d="M-40 4V${-length}M-4 0V${-length}" stroke="#7D4533" stroke-width="9"/>
  </g>`;
}

/** The ladder starts too shallow, moves to 4 to 1 and extends past the landing. Then a worker climbs it. */
function drawFrame(seconds: number): string {
  const correction = ease(seconds, 1.5, 3);
  const climb = ease(seconds, 7.5, 10.5);
  const footX = WALL_X - METRE * (3.2 - 2.2 * correction);
  const measureX = WALL_X + 60;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="#DBEAFE"/>
    <rect x="${WALL_X}" y="${LANDING_Y}" width="${WIDTH}" height="${HEIGHT}" fill="#FFE8DE"/>
    <rect x="${WALL_X}" y="${LANDING_Y}" width="${WIDTH}" height="14" fill="#FF8A37"/>
    <rect y="${GROUND_Y}" width="100%" height="100" fill="#D1D5DB"/>
    ${drawLadder(footX, METRE * (0.1 + 0.95 * ease(seconds, 5.5, 6.5)))}
    ${drawMeasure(`M${measureX} ${LANDING_Y}V${GROUND_Y}m-12 0h24M${measureX - 12} ${LANDING_Y}h24`, '4 m', measureX + 22, 346, ease(seconds, 3, 3.5))}
    ${drawMeasure(`M${WALL_X - METRE} 530h${METRE}m0-12v24m${-METRE} 0v-24`, '1 m', WALL_X + 16, 544, ease(seconds, 4.2, 4.7))}
    ${drawMeasure(`M${measureX} ${LANDING_Y}v${-METRE}m-12 0h24`, '1 m', measureX + 22, LANDING_Y - 28, ease(seconds, 6.5, 7))}
    ${drawPicture('worker', WALL_X - METRE - 16 + climb * 70, GROUND_Y - 60 - climb * 280, 116, ease(seconds, 7, 7.5))}
    ${drawPicture('cross', 120, 130, 120, 1 - ease(seconds, 1.5, 2))}
    ${drawPicture('tick', 120, 130, 120, ease(seconds, 6.5, 7))}
  </svg>`;
}

const inputArguments = `-f rawvideo -pix_fmt rgba -s ${WIDTH}x${HEIGHT} -r ${FRAME_RATE} -i -`;
const outputArguments =
  '-c:v libx264 -profile:v baseline -pix_fmt yuv420p -crf 24 -g 48 -movflags +faststart';
const ffmpeg = spawn(
  'ffmpeg',
  [...`-y -v error ${inputArguments} ${outputArguments}`.split(' '), LADDER_VIDEO_PATH],
  {
    stdio: ['pipe', 'inherit', 'inherit'],
  },
);

for (let frameIndex = 0; frameIndex < FRAME_RATE * DURATION_SECONDS; frameIndex += 1) {
  const pixels = await sharp(Buffer.from(drawFrame(frameIndex / FRAME_RATE)))
    .ensureAlpha()
    .raw()
    .toBuffer();
  if (!ffmpeg.stdin.write(pixels)) await once(ffmpeg.stdin, 'drain');
}
ffmpeg.stdin.end();
[process.exitCode] = await once(ffmpeg, 'close');
