// Lets Expo's config loader import a TypeScript file.
import "tsx/cjs";
import { createAppConfig } from "../apps/mobile/app.config";

export default createAppConfig("../apps/mobile");
