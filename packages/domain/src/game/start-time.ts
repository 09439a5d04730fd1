import { z } from "zod";

import { LIMITS } from "../limits";

const MS_PER_MINUTE = 60_000;
const WALL_CLOCK_LENGTH = "2027-12-31T21:00".length;
const UTC_OFFSET_SUFFIX = /[+-]\d\d:\d\d$/;

/** An ISO 8601 time that keeps the UTC offset of the location where the game started. */
export const startTimeSchema = z.iso
  .datetime({ offset: true })
  .max("2027-12-31T21:00:00.000000000+00:00".length)
  .refine((startedAt) => {
    const year = getStartYear(startedAt);
    return year >= LIMITS.minYear && year <= LIMITS.maxYear;
  }, "dateOutOfRange");

/** Formats `epochMs` as a start time in the device's time zone. */
export function createStartTime(epochMs: number): string {
  const offsetMin = -Math.round(new Date(epochMs).getTimezoneOffset());
  const wallClock = new Date(epochMs + offsetMin * MS_PER_MINUTE).toISOString().slice(0, -1);
  const offset = new Date(Math.abs(offsetMin) * MS_PER_MINUTE).toISOString().slice(11, 16);
  return `${wallClock}${offsetMin < 0 ? "-" : "+"}${offset}`;
}

export function getStartYear(startedAt: string): number {
  return Number(startedAt.slice(0, 4));
}

/** Returns "YYYY-MM-DDTHH:mm" at the game's location, whatever the device's time zone. */
export function getWallClock(startedAt: string): string {
  return startedAt.slice(0, WALL_CLOCK_LENGTH);
}

function getUtcOffset(startedAt: string): string {
  return UTC_OFFSET_SUFFIX.exec(startedAt)?.[0] ?? "+00:00";
}

/**
 * Replaces the date and time with `wallClock` ("YYYY-MM-DDTHH:mm"). A game from another time zone
 * keeps its UTC offset. One from the device's zone gets that zone's offset on the new date.
 */
export function setWallClock(startedAt: string, wallClock: string): string {
  if (wallClock === getWallClock(startedAt)) return startedAt;
  const offset = getUtcOffset(startedAt);
  const isInDeviceZone = offset === getUtcOffset(createStartTime(Date.parse(startedAt)));
  const deviceEpochMs = Date.parse(wallClock);
  const usesDeviceOffset = isInDeviceZone && !Number.isNaN(deviceEpochMs);
  return `${wallClock}:00${usesDeviceOffset ? getUtcOffset(createStartTime(deviceEpochMs)) : offset}`;
}

/** Whole minutes from `startedAt` to `nowMs`, clamped to the range of a game's duration. */
export function getElapsedMinutes(startedAt: string, nowMs: number): number {
  const elapsedMin = Math.floor((nowMs - Date.parse(startedAt)) / MS_PER_MINUTE);
  return Math.min(Math.max(elapsedMin, 0), LIMITS.maxDurationMin);
}
