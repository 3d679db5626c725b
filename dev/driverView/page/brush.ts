export const WIDTH = 1280;
export const HEIGHT = 680;
export const HORIZON = 350;

export type Brush = CanvasRenderingContext2D;
type Paint = string | CanvasGradient;

/** Fills a shape given as an SVG path. */
export function shape(brush: Brush, paint: Paint, path: string) {
  brush.fillStyle = paint;
  brush.fill(new Path2D(path));
}

export const disc = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 0 0 ${2 * radius} 0a${radius} ${radius} 0 0 0 ${-2 * radius} 0`;

export const band = (top: number, bottom: number) => `M0 ${top}H${WIDTH}V${bottom}H0z`;

/** A gradient through evenly spaced colours, from one height down to another. */
export function fade(brush: Brush, top: number, bottom: number, ...colours: string[]) {
  const gradient = brush.createLinearGradient(0, top, 0, bottom);
  colours.forEach((colour, index) => gradient.addColorStop(index / (colours.length - 1), colour));
  return gradient;
}

/** A number from 0 to 1 that looks random and is the same in every frame. */
export const scatter = (index: number) => Math.abs(Math.sin(index * 12.9898) * 43758.5453) % 1;

export const times = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({ length }, (_, index) => make(index));
