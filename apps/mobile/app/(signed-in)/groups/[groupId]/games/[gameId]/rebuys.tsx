export { RebuyScreen as default } from "../../../../../../features/game-entry/rebuy-screen";
