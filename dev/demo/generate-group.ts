import { createStartTime, type GroupImport, pickPlayerColor, type Player } from "@potright/domain";

import { generateGame } from "./generate-game";
import { createSeededRandom, type SeededRandom } from "./seeded-random";

const PLAYER_NAMES =
  "Maya Jonas Priya Theo Carmen Oskar Lena Dev Freya Ibrahim Noor Ravi Sofia Wen Hugo Zoë Ada Bruno Kofi Elif".split(
    " ",
  );
const USUAL_INTERVAL_DAYS = 14;
/** A long history gets a shorter interval, so that every date stays plausible. */
const MAX_HISTORY_DAYS = 20 * 365;

export interface GroupOptions {
  name: string;
  playerCount: number;
  gameCount: number;
  seed: number;
  /** The last game starts on the evening before this time's day. */
  endMs: number;
}

function generatePlayers(random: SeededRandom, playerCount: number): Player[] {
  const players: Player[] = [];
  for (const name of PLAYER_NAMES.slice(0, playerCount)) {
    const color = pickPlayerColor(players.map((player) => player.color));
    players.push({ id: random.nextId(), name, color });
  }
  return players;
}

function generateStartTime(random: SeededRandom, endMs: number, daysBeforeEnd: number): string {
  const start = new Date(endMs);
  start.setDate(start.getDate() - daysBeforeEnd);
  return createStartTime(start.setHours(19, 5 * random.nextInteger(3, 20), 0, 0));
}

/** Generates a group whose games are all closed and add up. Equal options give an equal result. */
export function generateGroup({
  name,
  playerCount,
  gameCount,
  seed,
  endMs,
}: GroupOptions): GroupImport {
  const random = createSeededRandom(seed);
  const group = { id: random.nextId(), name, players: generatePlayers(random, playerCount) };
  const intervalDays = Math.min(USUAL_INTERVAL_DAYS, MAX_HISTORY_DAYS / gameCount);
  const games = Array.from({ length: gameCount }, (_, index) => {
    const isLast = index === gameCount - 1;
    const isEarly = !isLast && random.nextBoolean(0.2);
    const intervalCount = gameCount - 1 - index + (isEarly ? 0.5 : 0);
    const daysBeforeEnd = 1 + Math.round(intervalCount * intervalDays);
    return generateGame(random, group.players, generateStartTime(random, endMs, daysBeforeEnd));
  });
  return { group, games };
}
