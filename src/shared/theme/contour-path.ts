import { createSeededRandom } from "./seed";

export const CONTOUR_VIEW_SIZE = 400;

const RING_COUNT = 20;
const RING_SPACING = 17;
const POINTS_PER_RING = 36;
const FULL_TURN = 2 * Math.PI;

interface Point {
  x: number;
  y: number;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function formatMidpoint(from: Point, to: Point): string {
  return formatPoint({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
}

/** Returns SVG path data for nested, irregular rings. Equal seeds give equal paths. */
export function createContourPath(seed: string): string {
  const getRandom = createSeededRandom(seed);
  const center = { x: 190 + getRandom() * 130, y: 130 + getRandom() * 50 };
  const waves = [2, 3, 5].map((frequency) => ({ frequency, phase: getRandom() * FULL_TURN }));

  function getPoint(ringIndex: number, pointIndex: number): Point {
    const angle = (pointIndex / POINTS_PER_RING) * FULL_TURN;
    const distortion = waves.reduce(
      (sum, { frequency, phase }) =>
        sum + (0.26 / frequency) * Math.sin(frequency * angle + phase + ringIndex * 0.12),
      0,
    );
    const radius = (ringIndex + 1.4) * RING_SPACING * (1 + distortion);
    return {
      x: center.x + radius * Math.cos(angle) * 1.15,
      y: center.y + radius * Math.sin(angle),
    };
  }

  function createRing(ringIndex: number): string {
    const curves = Array.from({ length: POINTS_PER_RING }, (_, pointIndex) => {
      const control = getPoint(ringIndex, pointIndex);
      return `Q${formatPoint(control)} ${formatMidpoint(control, getPoint(ringIndex, pointIndex + 1))}`;
    });
    return `M${formatMidpoint(getPoint(ringIndex, -1), getPoint(ringIndex, 0))}${curves.join("")}Z`;
  }

  return Array.from({ length: RING_COUNT }, (_, ringIndex) => createRing(ringIndex)).join("");
}
