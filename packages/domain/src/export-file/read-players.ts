import { type Player, playerSchema, playersSchema } from "../group/group";
import { failWith, type Outcome, succeedWith } from "../outcome";
import { type FileProblem, toFileProblem } from "./file-problem";
import { filePlayerSchema } from "./file-schema";
import type { ResolveId } from "./id-resolver";

const namedPlayerSchema = playerSchema.pick({ name: true });

/** Returns the players sorted by `order`. Equal values keep the order of the file. */
export function readPlayers(
  values: readonly unknown[],
  resolveId: ResolveId,
): Outcome<Player[], FileProblem> {
  const filePlayers = [];
  for (const [playerIndex, value] of values.entries()) {
    const player = filePlayerSchema.safeParse(value);
    if (!player.success) {
      const playerName = namedPlayerSchema.safeParse(value).data?.name;
      return failWith(toFileProblem(player.error, "players", { playerName, playerIndex }));
    }
    filePlayers.push({ ...player.data, id: resolveId(player.data.id) });
  }
  filePlayers.sort((left, right) => left.order - right.order);

  const players = playersSchema.safeParse(filePlayers);
  if (players.success) return succeedWith(players.data);
  const playerName = filePlayers[Number(players.error.issues[0]?.path[0])]?.name;
  return failWith(toFileProblem(players.error, "players", { playerName }));
}
