export { GameEntryScreen as default } from "../../../../../../features/game-entry/game-entry-screen";
