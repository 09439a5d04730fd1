import fc from "fast-check";
import { expect, test } from "vitest";

import { downsampleSeries } from "./downsample-series";

const getValues = (series, bucketCount) =>
  downsampleSeries(series, bucketCount).map((segment) => segment.map(({ value }) => value));

function assertForAnySeries(checkPoints) {
  const seriesArbitrary = fc.array(fc.integer(), { minLength: 1, maxLength: 500, size: "max" });
  const property = fc.property(
    seriesArbitrary,
    fc.integer({ min: 1, max: 50 }),
    (series, bucketCount) => {
      checkPoints(downsampleSeries(series, bucketCount).flat(), series, bucketCount);
    },
  );
  fc.assert(property, { seed: 1 });
}

test("a series that fits keeps every value and is split at its gaps", () => {
  expect(getValues([null, 1, 2, null, null, 3], 6)).toEqual([[1, 2], [3]]);
});

test("an absence shorter than a bucket leaves no gap", () => {
  expect(getValues([0, 1, null, 2, 3, 4], 2)).toEqual([[0, 1, 2, 3, 4]]);
});

test("the minimum and the maximum are kept", () => {
  assertForAnySeries((points, series) => {
    expect(points.map(({ value }) => value)).toEqual(
      expect.arrayContaining([Math.min(...series), Math.max(...series)]),
    );
  });
});

test("the first and the last point are kept", () => {
  assertForAnySeries((points, series) => {
    expect([points[0].index, points.at(-1).index]).toEqual([0, series.length - 1]);
  });
});

test("points are in ascending index order", () => {
  assertForAnySeries((points) => {
    const indexes = points.map(({ index }) => index);
    expect(indexes).toEqual([...new Set(indexes)].sort((left, right) => left - right));
  });
});

test("there are at most two points per bucket between the end points", () => {
  assertForAnySeries((points, _, bucketCount) => {
    expect(points.length).toBeLessThanOrEqual(2 * bucketCount + 2);
  });
});
