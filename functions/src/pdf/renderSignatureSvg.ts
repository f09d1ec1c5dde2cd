import { getSignaturePath, type DrawnSignature } from '@lanyard/domain/entities/signature';

/** `strokeWidth` is in the units of the signature's canvas. */
export function renderSignatureSvg(signature: DrawnSignature, strokeWidth = 4): string {
  const stroke = `fill="none" stroke="#1B365D" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${signature.width} ${signature.height}"><path d="${getSignaturePath(signature)}" ${stroke}/></svg>`;
}
