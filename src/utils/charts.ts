const MAX_SECTION_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5, 10, 20];
/** Removes the floating-point error of multiplying a fractional step. */
const TICK_PRECISION = 12;

interface ChartScale {
  minimum: number;
  maximum: number;
  /** Ascending, from minimum to maximum. */
  ticks: number[];
}

/** Returns an axis with round ticks that contains every one of values. */
export function calculateScale(values: number[]): ChartScale {
  const lowest = values.length > 0 ? Math.min(...values) : 0;
  const highest = Math.max(lowest, ...values);
  const span = highest - lowest || MAX_SECTION_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(span / MAX_SECTION_COUNT));
  const countSections = (size: number): number =>
    Math.max(1, Math.ceil(highest / size) - Math.floor(lowest / size));
  const step =
    STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find(
      (size) => countSections(size) <= MAX_SECTION_COUNT,
    ) ?? span;
  const ticks = Array.from({ length: countSections(step) + 1 }, (_, index) =>
    Number(((Math.floor(lowest / step) + index) * step).toPrecision(TICK_PRECISION)),
  );
  return { minimum: Math.min(...ticks), maximum: Math.max(...ticks), ticks };
}

/** Both indexes are inclusive. */
interface LineSegment {
  startIndex: number;
  endIndex: number;
  isForecast: boolean;
}

/** Splits a line at each null of values, and at currentIndex, where the forecast starts. */
export function listLineSegments(
  values: (number | null)[],
  currentIndex = values.length,
): LineSegment[] {
  const segments: LineSegment[] = [];
  for (const [index, value] of values.entries()) {
    if (value === null) continue;
    const isForecast = index > currentIndex;
    const previous = segments.at(-1);
    const isAdjacent = previous?.endIndex === index - 1;
    if (isAdjacent && previous.isForecast === isForecast) previous.endIndex = index;
    else segments.push({ startIndex: isAdjacent ? index - 1 : index, endIndex: index, isForecast });
  }
  return segments;
}

/** Replaces each null that lies between two numbers with the value on the line that joins them. */
export function interpolateGaps(values: (number | null)[]): (number | null)[] {
  const points = values.flatMap((value, index) => (value === null ? [] : { index, value }));
  return values.map((value, index) => {
    if (value !== null) return value;
    const previous = points.findLast((point) => point.index < index);
    const next = points.find((point) => point.index > index);
    if (!previous || !next) return null;
    const fraction = (index - previous.index) / (next.index - previous.index);
    return previous.value + (next.value - previous.value) * fraction;
  });
}
