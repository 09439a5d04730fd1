import { readExportFile } from "../export-file/read-export-file";
import type { VersionedGroup } from "../sync/responses";
import { buildId } from "./game-builders";

export function buildGroup(playerNames = ["Ann", "Ben", "Zoë"]): VersionedGroup {
  return {
    id: buildId(500),
    name: "Würfel 1/2",
    players: playerNames.map((name, index) => ({ id: buildId(index), name, color: "#1E7FE0" })),
    createdAt: "2027-01-01T18:00:00.000Z",
    updatedAt: "2027-01-09T08:00:00.000Z",
    version: 4,
  };
}

export function readFileText(text: string) {
  return readExportFile({ sizeBytes: text.length, readText: async () => text });
}
