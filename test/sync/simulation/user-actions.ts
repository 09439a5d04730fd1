import { toCents } from "@potright/domain";

import { buildClosedGame } from "../../api/helpers/builders";
import type { Device, World } from "./world";

function buildRandomResult(world: World, id: string) {
  const { random, group } = world;
  const pickRebuy = () => toCents(random.nextBoolean(0.3) ? random.nextInteger(1, 2000) : 0);
  return buildClosedGame(group, {
    id,
    startedAt: `${random.nextInteger(2020, 2026)}-01-08T20:00:00+01:00`,
    durationMin: world.nextDurationMin++,
    guestCount: random.nextInteger(0, 1),
    guestRebuy: pickRebuy(),
    entries: group.players.map((player, index) => ({
      playerId: player.id,
      absent: index > 0 && random.nextBoolean(0.2),
      gain: toCents(random.nextInteger(0, 5000)),
      rebuy: pickRebuy(),
    })),
  });
}

/** Prefers the open game and the newest results, so that phones often act on the same game. */
function pickVisibleGame(world: World, { phone: { group } }: Device) {
  if (group.openGame && world.random.nextBoolean(0.6)) return group.openGame;
  return world.pickItem(group.closedGames.slice(0, 2));
}

async function startGame({ group, random }: World, { phone }: Device) {
  await phone.engine.startGame(group.id, random.nextId());
}

/** Opens the form on a visible game or a new past game. The form may stay open for many steps. */
async function enterResult(world: World, device: Device) {
  const { phone, subject, sessionKey } = device;
  if (!device.submitForm) {
    const shownGame = world.random.nextBoolean(0.8) ? pickVisibleGame(world, device) : undefined;
    const game = buildRandomResult(world, shownGame?.id ?? world.random.nextId());
    const baseWriteId = phone.group.getWriteId(game.id);
    device.submitForm = async () => {
      device.submitForm = null;
      if (shownGame?.state === "closed") world.tracker.releaseResult(shownGame);
      await phone.engine.saveGame(world.group.id, game, baseWriteId);
      world.tracker.recordSave({ game, subject, sessionKey });
    };
  }
  if (world.random.nextBoolean(0.7)) await device.submitForm();
}

async function removeGame(world: World, device: Device) {
  const { engine, group } = device.phone;
  const game = pickVisibleGame(world, device);
  if (!game) return;
  if (game.state === "closed") world.tracker.releaseResult(game);
  await engine.removeGame(group.id, game, group.getWriteId(game.id));
}

async function resolveOverwrittenResult(world: World, { phone: { engine, group } }: Device) {
  const result = world.pickItem(group.overwrittenResults);
  if (!result) return;
  if (world.random.nextBoolean(0.7)) {
    world.keptDurations.add(result.game.durationMin);
    return engine.keepOverwrittenResult(group.id, result);
  }
  world.tracker.releaseResult(result.game);
  await engine.dismissOverwrittenResult(group.id, result);
}

async function resolveRejectedGame(world: World, { phone: { engine, snapshot } }: Device) {
  const rejected = world.pickItem(snapshot.rejectedGames);
  if (!rejected) return;
  if (world.random.nextBoolean(0.8)) return engine.retryRejectedGame(rejected.writeId);
  world.tracker.releaseResult(rejected.game);
  await engine.discardRejectedGame(rejected.writeId);
}

async function reorderPlayers(_: World, { phone: { engine, group } }: Device) {
  await engine.editGroup(group.id, { playerOrder: group.players.map(({ id }) => id).reverse() });
}

/** Each action with its relative weight. */
export const USER_ACTIONS = [
  { weight: 3, runAction: startGame },
  { weight: 12, runAction: enterResult },
  { weight: 2, runAction: removeGame },
  { weight: 2, runAction: resolveOverwrittenResult },
  { weight: 2, runAction: resolveRejectedGame },
  { weight: 1, runAction: reorderPlayers },
];
