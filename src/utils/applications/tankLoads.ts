/** A remainder under this fraction of a tank comes from rounding, and is not mixed separately. */
const MIN_PART_TANK_FRACTION = 0.001;

interface TankLoad {
  isFull: boolean;
  /** How many tanks are mixed like this. */
  count: number;
  volumeL: number;
  /** The fraction of each product's total that goes into one such tank. */
  share: number;
}

/** Divides waterL into full tanks and a part tank. */
export function listTankLoads(waterL: number, tankSizeL: number): TankLoad[] {
  if (waterL <= 0 || tankSizeL <= 0) return [];
  const fullCount = Math.floor(waterL / tankSizeL + MIN_PART_TANK_FRACTION);
  const remainderL = waterL - fullCount * tankSizeL;
  const loads: TankLoad[] = [];
  if (fullCount > 0) {
    loads.push({ isFull: true, count: fullCount, volumeL: tankSizeL, share: tankSizeL / waterL });
  }
  if (remainderL > tankSizeL * MIN_PART_TANK_FRACTION) {
    loads.push({ isFull: false, count: 1, volumeL: remainderL, share: remainderL / waterL });
  }
  return loads;
}
