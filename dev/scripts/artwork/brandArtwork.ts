const INK = '#111827';
const ORANGE = '#FF8A37';

/** An ID card on its strap, centred in a 100-unit square and scaled about that centre. */
function drawBadge(scale: number, color: string, cutoutColor: string): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
<path d="M33 12h10l7 13l7-13h10L55.5 32h-11z" fill="${color}"/>
<rect x="29" y="34" width="42" height="54" rx="7" fill="${color}"/>
<rect x="42" y="39" width="16" height="4.5" rx="2.25" fill="${cutoutColor}"/>
<rect x="46.5" y="28" width="7" height="13" rx="1.5" fill="${color}"/>
<path d="M39 65l8 8l14.5-16" fill="none" stroke="${cutoutColor}" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round"/>
</g>`;
}

export const logoBody = `<rect width="100" height="100" rx="27" fill="${INK}"/>${drawBadge(0.86, ORANGE, INK)}`;

/** The adaptive icon stays inside Android's central safe zone, on an orange `backgroundColor`. */
export const iconBodies = {
  'icon.png': `<rect width="100" height="100" fill="${ORANGE}"/>${drawBadge(0.94, INK, ORANGE)}`,
  'adaptive-icon.png': drawBadge(0.62, INK, ORANGE),
  'splash-icon.png': drawBadge(0.8, INK, ORANGE),
};
