/** In points, from the top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

function overlaps(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function isClearOf(box: Box, others: Box[]): boolean {
  return !others.some((other) => overlaps(box, other));
}

/** Roughly: Chinese and Japanese characters are square, and others about half as wide. */
export function textWidth(text: string, fontSize: number): number {
  return [...text].reduce(
    (width, character) => width + fontSize * (character >= '\u3000' ? 1 : 0.56),
    0,
  );
}

/** An SVG path through the points. */
export function pathThrough(points: Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
