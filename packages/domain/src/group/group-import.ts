import { z } from "zod";

import { type Game, gameSchema } from "../game/game";
import { normalizeClosedGame } from "../game/normalize-game";
import { compareIds } from "../id";
import { LIMITS } from "../limits";
import { failWith, type Outcome, succeedWith } from "../outcome";
import type { Refusal } from "../sync/refusal";
import { type Group, groupSchema, isSamePlayerSet } from "./group";

/** A group with its games, under the ids of the file that it came from. */
export const groupImportSchema = z
  .object({
    group: groupSchema,
    games: z.array(gameSchema).max(LIMITS.gamesPerGroup, "tooManyGames"),
  })
  .superRefine(({ group, games }, context) => {
    const seenIds = new Set<string>();
    let openGameCount = 0;
    games.forEach((game, index) => {
      const addIssue = (field: string, message: string) =>
        context.addIssue({ code: "custom", path: ["games", index, field], message });

      if (seenIds.has(game.id)) addIssue("id", "gameRepeated");
      seenIds.add(game.id);
      if (game.state === "open") {
        openGameCount += 1;
        if (openGameCount > 1) addIssue("state", "severalOpenGames");
      } else if (
        !isSamePlayerSet(
          group.players,
          game.entries.map((entry) => entry.playerId),
        )
      ) {
        addIssue("entries", "playerUnknown");
      }
    });
  });

export type GroupImport = z.infer<typeof groupImportSchema>;

/** Maps `ids` to new ids with the same sort order, because ids break ties between start times. */
function createIdMap(ids: readonly string[], createId: () => string): Map<string, string> {
  const newIds = ids.map(() => createId()).sort(compareIds);
  return new Map([...ids].sort(compareIds).map((id, index) => [id, newIds[index] ?? id]));
}

function replaceIds(
  source: GroupImport,
  groupId: string,
  keptIds: ReadonlySet<string>,
  createId: () => string,
): GroupImport {
  const ids = [...source.group.players, ...source.games].map(({ id }) => id);
  const newIds = createIdMap(
    ids.filter((id) => !keptIds.has(id)),
    createId,
  );
  const mapId = (id: string) => newIds.get(id) ?? id;
  const mapGame = (game: Game): Game => {
    if (game.state === "open") return { ...game, id: mapId(game.id) };
    const entries = game.entries.map((entry) => ({ ...entry, playerId: mapId(entry.playerId) }));
    return normalizeClosedGame({ ...game, id: mapId(game.id), entries });
  };

  const players = source.group.players.map((player) => ({ ...player, id: mapId(player.id) }));
  return {
    group: { id: groupId, name: source.group.name, players },
    games: source.games.map(mapGame),
  };
}

/** Returns the content to store for "Import as new group": every id is new. */
export function planImportAsNew(
  source: GroupImport,
  groupId: string,
  createId: () => string,
): GroupImport {
  return replaceIds(source, groupId, new Set(), createId);
}

/**
 * Returns the content to store for "Replace group". The player ids and `reusableGameIds` are kept
 * only when the file has the same player ids. Otherwise all are new, so that a queued write for the
 * old players is refused and its amounts cannot move to another player.
 */
export function planReplacement(
  source: GroupImport,
  target: { group: Group; reusableGameIds: readonly string[] },
  createId: () => string,
): Outcome<GroupImport, Refusal> {
  const playerIds = target.group.players.map((player) => player.id);
  if (source.group.players.length !== playerIds.length) {
    return failWith({ code: "player_count_differs", field: "content.group.players" });
  }
  const keptIds = isSamePlayerSet(source.group.players, playerIds)
    ? [...playerIds, ...target.reusableGameIds]
    : [];
  return succeedWith(replaceIds(source, target.group.id, new Set(keptIds), createId));
}
