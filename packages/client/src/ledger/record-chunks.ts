import type { GameRecord } from "@potright/domain";

/** About 50 kB when stored with 20 players, far below Android's limit for one value. */
const RECORDS_PER_CHUNK = 200;

/** Records by game id. A chunk is immutable, and is the unit in which a history is copied and stored. */
export type RecordChunk = ReadonlyMap<string, GameRecord>;

export function findRecord(chunks: readonly RecordChunk[], gameId: string): GameRecord | undefined {
  return chunks.find((chunk) => chunk.has(gameId))?.get(gameId);
}

export function listRecords(chunks: readonly RecordChunk[]): GameRecord[] {
  return chunks.flatMap((chunk) => Array.from(chunk.values()));
}

/** Inserts or replaces `records`. The chunks that none of them belongs to keep their identity. */
export function upsertRecords(
  chunks: readonly RecordChunk[],
  records: readonly GameRecord[],
): readonly RecordChunk[] {
  const nextChunks = [...chunks];
  const copiesByIndex = new Map<number, Map<string, GameRecord>>();

  function findChunkIndex(gameId: string): number {
    const currentIndex = chunks.findIndex((chunk) => chunk.has(gameId));
    if (currentIndex >= 0) return currentIndex;
    const freeIndex = nextChunks.findIndex((chunk) => chunk.size < RECORDS_PER_CHUNK);
    return freeIndex >= 0 ? freeIndex : nextChunks.length;
  }

  for (const record of records) {
    const index = findChunkIndex(record.game.id);
    const copy = copiesByIndex.get(index) ?? new Map(chunks[index]);
    copy.set(record.game.id, record);
    copiesByIndex.set(index, copy);
    nextChunks[index] = copy;
  }
  return nextChunks;
}
