import type { Game, GameEntry } from "../game/game";
import { normalizeClosedGame } from "../game/normalize-game";
import type { Player } from "../group/group";
import { failWith, type Outcome, succeedWith } from "../outcome";
import { type FileProblem, toFileProblem } from "./file-problem";
import { entryPlayerSchema, entryResultSchema, fileGameSchema } from "./file-schema";
import type { ResolveId } from "./id-resolver";

function readEntries(
  values: readonly unknown[],
  players: readonly Player[],
  resolveId: ResolveId,
): Outcome<GameEntry[], FileProblem> {
  const entries = new Map<Player, GameEntry>();
  for (const value of values) {
    const reference = entryPlayerSchema.safeParse(value);
    if (!reference.success) return failWith(toFileProblem(reference.error, "entries"));
    const playerId = resolveId(reference.data.playerId);
    const player = players.find(({ id }) => id === playerId);
    if (!player) return failWith({ cause: "playerUnknown" });
    const playerName = player.name;
    if (entries.has(player)) return failWith({ cause: "playerRepeated", playerName });

    const result = entryResultSchema.safeParse(value);
    if (!result.success) return failWith(toFileProblem(result.error, "entries", { playerName }));
    entries.set(player, { playerId, ...result.data });
  }

  const missingPlayer = players.find((player) => !entries.has(player));
  if (missingPlayer) return failWith({ cause: "entryMissing", playerName: missingPlayer.name });
  return succeedWith([...entries.values()]);
}

export function readGame(
  value: unknown,
  players: readonly Player[],
  resolveId: ResolveId,
): Outcome<Game, FileProblem> {
  const game = fileGameSchema.safeParse(value);
  if (!game.success) return failWith(toFileProblem(game.error, "games"));
  const id = resolveId(game.data.id);
  if (game.data.state === "open") return succeedWith({ ...game.data, id });

  const entries = readEntries(game.data.entries, players, resolveId);
  if (!entries.ok) return entries;
  return succeedWith(normalizeClosedGame({ ...game.data, id, entries: entries.value }));
}
