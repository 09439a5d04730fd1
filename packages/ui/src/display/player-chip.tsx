import { getContrast } from "color2k";

import { Column } from "../layout/stacks";
import { Text } from "./text";

const MEDAL_COLORS = ["medalGold", "medalSilver", "medalBronze"] as const;
const MIN_TEXT_CONTRAST = 4.5;
const RING_INSET = 4;

// A flag, or one character with its marks, skin tone and joined emoji. Hermes has no Intl.Segmenter.
const FIRST_GRAPHEME =
  /\p{Regional_Indicator}{2}|[^\s\p{Cf}](?:\p{M}|\p{Emoji_Modifier}|\u200D.)*/u;

interface PlayerChipProps {
  name: string;
  color: string;
  size?: number;
  /** Ranks 1 to 3 get a medal-coloured ring. Null reserves the ring's space without drawing it. */
  rank?: number | null;
}

/** Decorative: the player's name must be readable next to it. */
export function PlayerChip({ name, color, size = 32, rank }: PlayerChipProps) {
  const chip = (
    <Column
      aria-hidden
      alignItems="center"
      backgroundColor={color}
      borderRadius={size / 2}
      height={size}
      justifyContent="center"
      width={size}
    >
      <Text
        color={getContrast(color, "white") >= MIN_TEXT_CONTRAST ? "white" : "black"}
        fontFamily="heading"
        fontSize={Math.round(size * 0.45)}
        maxFontSizeMultiplier={1}
      >
        {FIRST_GRAPHEME.exec(name)?.[0].toUpperCase()}
      </Text>
    </Column>
  );
  if (rank === undefined) return chip;

  const medalColor = rank === null ? undefined : MEDAL_COLORS[rank - 1];
  return (
    <Column
      borderColor={medalColor ?? "transparent"}
      borderRadius={size / 2 + RING_INSET}
      borderWidth={2.5}
      padding={RING_INSET - 2.5}
    >
      {chip}
    </Column>
  );
}
