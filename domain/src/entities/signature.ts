import { z } from 'zod';
import { documentSchema, idSchema, normaliseLine } from '../fields';
import { LIMITS } from '../limits';

const MAX_COORDINATE = 10_000;
const MIN_EXTENT = 24;
const MIN_STROKE_LENGTH = 48;

const coordinateSchema = z.int().min(0).max(MAX_COORDINATE);

/** Firestore cannot nest arrays, so a stroke is an object. `points` is `[x0, y0, x1, y1, …]`. */
const strokeSchema = z.object({
  points: z
    .array(coordinateSchema)
    .min(2)
    .refine((points) => points.length % 2 === 0, 'points must hold x and y pairs'),
});

export const signatureContentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('drawn'),
    width: coordinateSchema.min(1),
    height: coordinateSchema.min(1),
    strokes: z.array(strokeSchema),
  }),
  z.object({ type: z.literal('typed'), name: z.string().overwrite(normaliseLine).max(LIMITS.nameLength) }),
]);

/** The id is its completion's id. Pseudonymisation deletes the document. */
export const signatureSchema = documentSchema.extend({
  orgId: idSchema,
  userId: idSchema,
  content: signatureContentSchema,
});

type Stroke = z.infer<typeof strokeSchema>;
export type SignatureContent = z.infer<typeof signatureContentSchema>;
export type DrawnSignature = Extract<SignatureContent, { type: 'drawn' }>;
export type Signature = z.infer<typeof signatureSchema>;

export interface Point {
  x: number;
  y: number;
}

function getStrokePoints({ points }: Stroke): Point[] {
  return Array.from({ length: points.length / 2 }, (_, index) => ({
    x: points[2 * index]!,
    y: points[2 * index + 1]!,
  }));
}

function getStrokeLength(points: Point[]): number {
  return points
    .slice(1)
    .reduce((length, { x, y }, index) => length + Math.hypot(x - points[index]!.x, y - points[index]!.y), 0);
}

function getExtent(points: Point[]): number {
  const getRange = (values: number[]) => Math.max(...values) - Math.min(...values);
  return Math.max(getRange(points.map(({ x }) => x)), getRange(points.map(({ y }) => y)));
}

/** Rejects an empty canvas, dots, a scribble within one spot, and a typed name without a letter. */
export function isSignatureValid(content: SignatureContent): boolean {
  if (content.type === 'typed') return /\p{L}/u.test(content.name);
  const strokes = content.strokes.map(getStrokePoints);
  const strokeLength = strokes.reduce((length, points) => length + getStrokeLength(points), 0);
  return strokeLength >= MIN_STROKE_LENGTH && getExtent(strokes.flat()) >= MIN_EXTENT;
}

/** A drawing's JSON is ASCII, so its length is its size in bytes. A typed name is always within the limit. */
export function isWithinSizeLimit(content: SignatureContent): boolean {
  return JSON.stringify(content).length <= LIMITS.signatureSizeBytes;
}

/** Returns SVG path data for the view box `0 0 width height`. Stroke it with round caps, so that dots show. */
export function getSignaturePath({ strokes }: Pick<DrawnSignature, 'strokes'>): string {
  return strokes
    .map(({ points }) => {
      const start = points.slice(0, 2).join(' ');
      return `M${start}L${points.slice(2).join(' ') || start}`;
    })
    .join('');
}
