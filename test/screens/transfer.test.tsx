import { LIMITS, writeExportFile } from "@potright/domain";
import { fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Modal } from "react-native";

import { buildClosedGame, buildGroup } from "../api/helpers/builders";
import { pressButton, selectMenuItem, setUpGroup, signInWithGroup } from "./helpers/actions";
import { advanceTime } from "./helpers/device";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-file-system", () => {
  const textsByUri = new Map();
  class MemoryFile {
    constructor(...segments) {
      this.uri = segments.join("/");
    }
    get size() {
      return Buffer.byteLength(textsByUri.get(this.uri));
    }
    create({ overwrite = false } = {}) {
      if (textsByUri.has(this.uri) && !overwrite) throw new Error(`${this.uri} already exists`);
      textsByUri.set(this.uri, "");
    }
    write(text) {
      textsByUri.set(this.uri, text);
    }
    async text() {
      return textsByUri.get(this.uri);
    }
  }
  return { File: MemoryFile, Paths: { cache: "file:///cache" } };
});

const group = { ...buildGroup(), name: "Würfel 1/2" };
const games = [buildClosedGame(group), buildClosedGame(group)];

function stubPickedFile(text: string): void {
  const file = new File("file:///cache/DocumentPicker", "copy.json");
  file.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "backup.json", uri: file.uri }],
  });
}

describe("export", () => {
  test.each([
    ["json", /^Backup/, { mimeType: "application/json", UTI: "public.json" }],
    [
      "csv",
      /^Scoreboard \(CSV\)/,
      { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
    ],
  ])("a viewer shares the %s file under the group's name", async (extension, choice, options) => {
    await setUpGroup({ group, games, role: "viewer" });
    await selectMenuItem("Export");
    await pressButton(choice);
    const uri = `file:///cache/Würfel-1-2_2027-01-08.${extension}`;
    expect(shareAsync.mock.calls).toEqual([[uri, options]]);
    expect(await new File(uri).text()).toContain("Ann");
  });

  test("a second export on the same day overwrites the first file", async () => {
    await setUpGroup({ group, games });
    await selectMenuItem("Export");
    await pressButton(/^Backup/);
    await pressButton(/^Backup/);
    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  test("the menu's modal stays mounted under the share sheet", async () => {
    await setUpGroup({ group, games });
    await pressButton("Group menu");
    const modal = screen.UNSAFE_getByType(Modal).instance;
    shareAsync.mockReturnValueOnce(new Promise(() => {}));
    await pressButton("Export");
    await pressButton(/^Backup/);
    expect(screen.getByRole("progressbar", { name: "Exporting…" })).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(Modal).instance).toBe(modal);
  });

  test("a full disk is reported in the dialog", async () => {
    await setUpGroup({ group, games });
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
      throw new Error("No space left on device");
    });
    await selectMenuItem("Export");
    await pressButton(/^Backup/);
    expect(screen.getByText(/^Couldn’t export the file/)).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe("import", () => {
  beforeEach(async () => {
    stubPickedFile(await writeExportFile({ ...group, name: "Restored" }, games.slice(0, 1)));
  });

  test("a picked file becomes a new group, which opens", async () => {
    await signInWithGroup({ group, games });
    await pressButton("Import");
    await pressButton("Import as new group");
    expect(screen.getByRole("heading", { name: "Restored" })).toBeOnTheScreen();
    expect(screen.getAllByTestId("game-row")).toHaveLength(1);
  });

  test("Replace changes the group only after the confirmation", async () => {
    const { readServerGames } = await signInWithGroup({ group, games });
    const countGames = async () =>
      (await readServerGames()).filter(({ state }) => state === "closed").length;
    await pressButton("Import");
    await pressButton("Replace group");
    await pressButton(/Würfel/);
    expect(screen.getByText(/Its 2 games will go/)).toBeOnTheScreen();
    expect(await countGames()).toBe(2);
    await pressButton("Replace");
    expect(await countGames()).toBe(1);
  });

  test("an editor has no group to replace", async () => {
    await signInWithGroup({ group, games, role: "editor" });
    await pressButton("Import");
    await pressButton("Replace group");
    expect(screen.getByText("No group to replace")).toBeOnTheScreen();
  });

  test("an editor's group menu has no Import", async () => {
    await setUpGroup({ group, games, role: "editor" });
    await pressButton("Group menu");
    expect(screen.queryByRole("button", { name: "Import" })).toBeNull();
  });

  test("cancelling the picker stays on the Groups screen", async () => {
    await signInWithGroup();
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    await pressButton("Import");
    expect(screen.getByRole("button", { name: "New group" })).toBeOnTheScreen();
  });

  test("a double tap opens one picker", async () => {
    await signInWithGroup();
    const button = screen.getByRole("button", { name: "Import" });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();
    expect(getDocumentAsync).toHaveBeenCalledTimes(1);
  });

  test("progress shows while the file is read", async () => {
    await signInWithGroup();
    jest.spyOn(File.prototype, "text").mockReturnValueOnce(new Promise(() => {}));
    await pressButton("Import");
    expect(screen.getByRole("progressbar", { name: "Checking the file…" })).toBeOnTheScreen();
  });

  test("a file over the size limit is refused before it is read", async () => {
    await signInWithGroup();
    stubPickedFile(" ".repeat(LIMITS.importFileBytes + 1));
    const readSpy = jest.spyOn(File.prototype, "text");
    await pressButton("Import");
    expect(screen.getByText("The file is larger than 50 MB.")).toBeOnTheScreen();
    expect(readSpy).not.toHaveBeenCalled();
  });

  test("a file that cannot be read is reported", async () => {
    await signInWithGroup();
    jest.spyOn(File.prototype, "text").mockRejectedValueOnce(new Error("Permission denied"));
    await pressButton("Import");
    expect(screen.getByText("Couldn’t open the file")).toBeOnTheScreen();
  });
});
