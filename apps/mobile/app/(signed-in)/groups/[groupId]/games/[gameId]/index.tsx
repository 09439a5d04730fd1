export { GameResultScreen as default } from "../../../../../../features/game-result/game-result-screen";
