export { buildDevWebApp as default } from "@potright/dev/scripts/expo-cli";
