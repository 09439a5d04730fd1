import { z } from "zod";

import type { Game } from "../game/game";
import { type GroupImport, groupImportSchema } from "../group/group-import";
import { LIMITS } from "../limits";
import { failWith, type Outcome, succeedWith } from "../outcome";
import { type FileProblem, type ProblemLocation, toFileProblem } from "./file-problem";
import {
  fileHeaderSchema,
  fileOutlineSchema,
  fileStartTimeSchema,
  SCHEMA_VERSION,
} from "./file-schema";
import { createIdResolver } from "./id-resolver";
import { parseFileText } from "./parse-file-text";
import { isReportDue, type ReportProgress } from "./progress";
import { readGame } from "./read-game";
import { readPlayers } from "./read-players";

export interface FileSource {
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText: () => Promise<string>;
}

const datedGameSchema = z.object({ startedAt: fileStartTimeSchema });

function locateGame(games: readonly unknown[], index: number): ProblemLocation {
  return { game: { index, startedAt: datedGameSchema.safeParse(games[index]).data?.startedAt } };
}

function readOutline(text: string): Outcome<z.infer<typeof fileOutlineSchema>, FileProblem> {
  const json = parseFileText(text);
  if (!json.ok) return json;

  const header = fileHeaderSchema.safeParse(json.value);
  if (!header.success) return failWith({ cause: "otherFormat" });
  const { schemaVersion } = header.data;
  if (typeof schemaVersion === "number" && schemaVersion > SCHEMA_VERSION) {
    return failWith({ cause: "newerVersion" });
  }

  const outline = fileOutlineSchema.safeParse(json.value);
  if (outline.success) return succeedWith(outline.data);
  // The whole path, because "name" alone would not say whose name it is.
  const field = outline.error.issues[0]?.path.join(".");
  return failWith({ ...toFileProblem(outline.error, "group"), field });
}

/** Applies the server's schema. The group is already valid, so an issue is at `games[index]`. */
function validateGames(content: GroupImport): Outcome<GroupImport, FileProblem> {
  const result = groupImportSchema.safeParse(content);
  if (result.success) return succeedWith(result.data);
  const location = locateGame(content.games, Number(result.error.issues[0]?.path[1]));
  return failWith(toFileProblem(result.error, "games", location));
}

/** Resolves to the file's content or its first problem. Rejects only when `readText` does. */
export async function readExportFile(
  source: FileSource,
  reportProgress?: ReportProgress,
): Promise<Outcome<GroupImport, FileProblem>> {
  if (source.sizeBytes > LIMITS.importFileBytes) return failWith({ cause: "fileTooLarge" });
  await reportProgress?.(0);
  const outline = readOutline(await source.readText());
  if (!outline.ok) return outline;
  const file = outline.value;

  const resolveId = createIdResolver();
  const players = readPlayers(file.players, resolveId);
  if (!players.ok) return players;

  const games: Game[] = [];
  for (const [index, value] of file.games.entries()) {
    if (isReportDue(index)) await reportProgress?.(index / file.games.length);
    const game = readGame(value, players.value, resolveId);
    if (!game.ok) return failWith({ ...game.error, ...locateGame(file.games, index) });
    games.push(game.value);
  }

  const group = { id: resolveId(file.group.id), name: file.group.name, players: players.value };
  return validateGames({ group, games });
}
