import Link from "lucide-react-native/icons/link";
import Mic from "lucide-react-native/icons/mic";
import Smartphone from "lucide-react-native/icons/smartphone";
import { Platform } from "react-native";

/** Each platform offers a different kind of shortcut, and the app promises only that kind. */
export const SHORTCUT_PLATFORM = Platform.select({
  ios: "ios",
  android: "android",
  default: "web",
} as const);

export const SHORTCUT_ICON = { ios: Mic, android: Smartphone, web: Link }[SHORTCUT_PLATFORM];
