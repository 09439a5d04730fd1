import { en } from "@potright/locales";
import { createInstance, type i18n } from "i18next";

import { isolateText } from "./bidi";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: "en",
    resources: { en: { translation: en } },
    initAsync: false,
    // React escapes text itself.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add("isolate", isolateText);
  return instance;
}
