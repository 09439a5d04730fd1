import { afterEach, expect, test, vi } from "vitest";

import {
  createStartTime,
  getElapsedMinutes,
  getStartYear,
  setWallClock,
  startTimeSchema,
} from "./start-time";

afterEach(() => vi.unstubAllEnvs());

test.each([
  ["America/Los_Angeles", "2027-12-31T21:00:00.000-08:00"],
  ["Europe/Berlin", "2028-01-01T06:00:00.000+01:00"],
  ["Asia/Kathmandu", "2028-01-01T10:45:00.000+05:45"],
  ["UTC", "2028-01-01T05:00:00.000+00:00"],
])("a start time in %s keeps that zone's offset", (timeZone, expected) => {
  vi.stubEnv("TZ", timeZone);
  expect(createStartTime(Date.parse("2028-01-01T05:00:00Z"))).toBe(expected);
});

test("New Year's Eve in Los Angeles is in the old year in Berlin too", () => {
  vi.stubEnv("TZ", "Europe/Berlin");
  expect(getStartYear("2027-12-31T21:00:00-08:00")).toBe(2027);
});

test.each([
  [
    "keeps the seconds of an unchanged time",
    "2027-07-02T20:00:31.250+02:00",
    "2027-07-02T20:00:31.250+02:00",
  ],
  [
    "follows daylight saving in the device's zone",
    "2027-01-08T19:00:00+01:00",
    "2027-07-02T20:00:00+02:00",
  ],
  ["keeps the offset of another zone", "2027-01-08T19:00:00-08:00", "2027-07-02T20:00:00-08:00"],
])("setWallClock %s", (_name, startedAt, expected) => {
  vi.stubEnv("TZ", "Europe/Berlin");
  expect(setWallClock(startedAt, "2027-07-02T20:00")).toBe(expected);
});

test("a start time in the future has run for 0 minutes", () => {
  expect(getElapsedMinutes("2027-01-08T20:00:00Z", Date.parse("2027-01-08T19:00:00Z"))).toBe(0);
});

test.each(["2027-01-08T20:00:00", "2027-02-30T20:00:00Z", "0027-01-08T20:00:00Z"])(
  "refuses the start time %s",
  (startedAt) => {
    expect(startTimeSchema.safeParse(startedAt).success).toBe(false);
  },
);
