import {
  type Cents,
  type ClosedGame,
  type GameRecord,
  type OverwrittenResult,
  ZERO_CENTS,
} from "@potright/domain";

import type { RecordChunk } from "../ledger/record-chunks";
import { hasSameItems } from "../utils/arrays";

type ResultRow = [
  startedAt: string,
  durationMin: number,
  guestCount: number,
  gamesPlayed: number,
  betPerPlayer: Cents,
  guestRebuy: Cents,
  playerListIndex: number,
  /** Null for an absent player. */
  gains: (Cents | null)[],
  /** Empty when no player has a rebuy. */
  rebuys: Cents[],
];

/** A closed game, an open game or a tombstone. */
type StoredContent = ResultRow | { startedAt: string } | "discarded" | "deleted";

type OverwrittenRow = [writeId: string, updatedAt: number, result: ResultRow];

type RecordRow = [
  gameId: string,
  writeId: string,
  updatedAt: number,
  content: StoredContent,
  overwritten?: OverwrittenRow[],
];

interface StoredChunk {
  /** The player ids that the amounts of a row belong to, stored once per chunk. */
  playerLists: string[][];
  rows: RecordRow[];
}

export function encodeChunk(chunk: RecordChunk): string {
  const playerLists: string[][] = [];

  function internPlayerList({ entries }: ClosedGame): number {
    const playerIds = entries.map(({ playerId }) => playerId);
    const index = playerLists.findIndex((playerList) => hasSameItems(playerList, playerIds));
    return index >= 0 ? index : playerLists.push(playerIds) - 1;
  }

  function encodeResult(game: ClosedGame): ResultRow {
    const rebuys = game.entries.map(({ rebuy }) => rebuy);
    return [
      game.startedAt,
      game.durationMin,
      game.guestCount,
      game.gamesPlayed,
      game.betPerPlayer,
      game.guestRebuy,
      internPlayerList(game),
      game.entries.map(({ absent, gain }) => (absent ? null : gain)),
      rebuys.some((rebuy) => rebuy > 0) ? rebuys : [],
    ];
  }

  function encodeContent(game: GameRecord["game"]): StoredContent {
    if (game.state === "closed") return encodeResult(game);
    return game.state === "open" ? { startedAt: game.startedAt } : game.state;
  }

  function encodeOverwritten({ writeId, updatedAt, game }: OverwrittenResult): OverwrittenRow {
    return [writeId, updatedAt, encodeResult(game)];
  }

  const rows = Array.from(chunk.values(), ({ writeId, updatedAt, game, overwritten }) => {
    const row: RecordRow = [game.id, writeId, updatedAt, encodeContent(game)];
    if (overwritten.length > 0) row.push(overwritten.map(encodeOverwritten));
    return row;
  });
  return JSON.stringify({ playerLists, rows } satisfies StoredChunk);
}

/** Throws when `text` is malformed. There is no schema validation, which would dominate launch time. */
export function decodeChunk(text: string): RecordChunk {
  const { playerLists, rows } = JSON.parse(text) as StoredChunk;

  function decodeResult(id: string, row: ResultRow): ClosedGame {
    const [
      startedAt,
      durationMin,
      guestCount,
      gamesPlayed,
      betPerPlayer,
      guestRebuy,
      playerListIndex,
      gains,
      rebuys,
    ] = row;
    const playerIds = playerLists[playerListIndex];
    if (playerIds?.length !== gains.length)
      throw new Error("Stored gains do not match playerLists");
    const entries = playerIds.map((playerId, index) => ({
      playerId,
      absent: gains[index] === null,
      gain: gains[index] ?? ZERO_CENTS,
      rebuy: rebuys[index] ?? ZERO_CENTS,
    }));
    return {
      id,
      state: "closed",
      startedAt,
      durationMin,
      guestCount,
      gamesPlayed,
      betPerPlayer,
      guestRebuy,
      entries,
    };
  }

  function decodeContent(id: string, content: StoredContent): GameRecord["game"] {
    if (Array.isArray(content)) return decodeResult(id, content);
    if (typeof content === "string") return { id, state: content };
    return { id, state: "open", startedAt: content.startedAt };
  }

  function decodeOverwritten(id: string, [writeId, updatedAt, result]: OverwrittenRow) {
    return { writeId, updatedAt, game: decodeResult(id, result) };
  }

  const chunk = new Map<string, GameRecord>();
  for (const [id, writeId, updatedAt, content, overwrittenRows] of rows) {
    const overwritten = overwrittenRows?.map((row) => decodeOverwritten(id, row)) ?? [];
    chunk.set(id, { writeId, updatedAt, game: decodeContent(id, content), overwritten });
  }
  return chunk;
}
