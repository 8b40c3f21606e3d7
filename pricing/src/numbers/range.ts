/** What a number may be. One range serves the form, the schema and the error message. */
export interface Range {
  readonly min: number;
  readonly max: number;
  readonly decimals: 0 | 1 | 2;
}

export function fitsRange(value: number, { min, max, decimals }: Range): boolean {
  const scale = 10 ** decimals;
  return value >= min && value <= max && Math.round(value * scale) / scale === value;
}
