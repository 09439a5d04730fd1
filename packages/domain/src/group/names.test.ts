import { expect, it, onTestFinished, vi } from "vitest";

import { playersSchema } from "./group";

it("refuses a very long name without normalizing it", () => {
  const normalize = vi.spyOn(String.prototype, "normalize");
  onTestFinished(() => normalize.mockRestore());
  const name = `a${"\u0301\u0323".repeat(1000)}`;
  const players = [1, 2].map(() => ({ id: crypto.randomUUID(), name, color: "#000" }));

  const { error } = playersSchema.safeParse(players);

  expect(error.issues[0].message).toBe("playerNameTooLong");
  expect(normalize).not.toHaveBeenCalled();
});
