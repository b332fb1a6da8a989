export interface Palette {
  line: string;
  milestone: string;
}

export interface IconStyle {
  palette: Palette;
  /** The motif's size, where 1 suits an image that is shown whole. */
  scale: number;
  /** `square` is for platforms that apply their own mask. */
  background?: 'square' | 'rounded';
}

const CORNER_RADIUS = { square: 0, rounded: 22 };

/** A timeline that is solid up to the current milestone, then dotted up to the decision. */
function drawMotif({ line, milestone }: Palette): string {
  return `
    <g fill="none" stroke="${line}" stroke-width="6" stroke-linecap="round">
      <path d="M-22 -23 H14.5 a11.5 11.5 0 0 1 0 23 H0" />
      <path d="M-15.5 0 a11.5 11.5 0 0 0 0 23 H6" pathLength="6" stroke-dasharray="0 0.999" stroke-width="5.4" />
      <circle cx="21" cy="23" r="6.5" stroke="${milestone}" stroke-width="4.5" />
    </g>
    <circle cx="-22" cy="-23" r="7.5" fill="${line}" />
    <circle r="9" fill="${milestone}" />`;
}

function drawBackground(shape: keyof typeof CORNER_RADIUS): string {
  return `
    <linearGradient id="navy" x2="0" y2="1">
      <stop stop-color="#1A4A94" />
      <stop stop-color="#12305C" offset="1" />
    </linearGradient>
    <rect x="-50" y="-50" width="100" height="100" rx="${CORNER_RADIUS[shape]}" fill="url(#navy)" />`;
}

/** Returns the app icon as SVG. */
export function drawIcon({ palette, scale, background }: IconStyle): string {
  return `
    <svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
      ${background ? drawBackground(background) : ''}
      <g transform="scale(${scale})">${drawMotif(palette)}</g>
    </svg>`;
}
