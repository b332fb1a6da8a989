import { sumBy } from 'es-toolkit/math/sumBy';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type WeightedOptions<T> = readonly (readonly [value: T, weight: number])[];

export interface Random {
  /** Uniform in [0, 1). */
  drawFraction: () => number;
  /** Uniform in [min, max]. */
  drawInteger: (min: number, max: number) => number;
  drawBoolean: (probability: number) => boolean;
  drawLogNormal: (median: number, sigma: number) => number;
  drawItem: <T>(items: readonly T[]) => T;
  drawWeighted: <T>(options: WeightedOptions<T>) => T;
  drawUuid: () => string;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const drawFraction = (): number => uniformFloat64(generator);
  const drawInteger = (min: number, max: number): number => uniformInt(generator, min, max);
  const drawHex = (digitCount: number): string =>
    Math.floor(drawFraction() * 16 ** digitCount)
      .toString(16)
      .padStart(digitCount, '0');

  function drawLogNormal(median: number, sigma: number): number {
    // Box-Muller transform.
    const radius = Math.sqrt(-2 * Math.log(1 - drawFraction()));
    return median * Math.exp(sigma * radius * Math.cos(2 * Math.PI * drawFraction()));
  }

  function drawWeighted<T>(options: WeightedOptions<T>): T {
    let remainingWeight = drawFraction() * sumBy(options, ([, weight]) => weight);
    for (const [value, weight] of options) {
      remainingWeight -= weight;
      if (remainingWeight < 0) return value;
    }
    throw new RangeError('options must contain a positive weight.');
  }

  function drawItem<T>(items: readonly T[]): T {
    return drawWeighted(items.map((item) => [item, 1]));
  }

  function drawUuid(): string {
    const variant = drawInteger(0x8, 0xb).toString(16);
    return [drawHex(8), drawHex(4), `4${drawHex(3)}`, variant + drawHex(3), drawHex(12)].join('-');
  }

  return {
    drawFraction,
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    drawLogNormal,
    drawItem,
    drawWeighted,
    drawUuid,
  };
}
