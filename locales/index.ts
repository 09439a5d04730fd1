import account from "./en/account.json";
import common from "./en/common.json";
import entry from "./en/entry.json";
import errors from "./en/errors.json";
import games from "./en/games.json";
import groups from "./en/groups.json";
import sharing from "./en/sharing.json";
import standings from "./en/standings.json";
import sync from "./en/sync.json";
import transfer from "./en/transfer.json";
import validation from "./en/validation.json";
import voice from "./en/voice.json";

export const en = {
  account,
  common,
  entry,
  errors,
  games,
  groups,
  sharing,
  standings,
  sync,
  transfer,
  validation,
  voice,
};
