import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";

import type { ColorName } from "../theme/colors";
import { useColors } from "../theme/ui-provider";

/** Import each one from "lucide-react-native/icons/<name>": Metro would bundle the whole index. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

const ICON_STYLE = { flexShrink: 0 };

export const Icon = memo(function Icon({ source: Source, color = "text", size = 20 }: IconProps) {
  return <Source aria-hidden color={useColors()[color]} size={size} style={ICON_STYLE} />;
});
