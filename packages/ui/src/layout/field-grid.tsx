import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Field, type FieldProps } from "../controls/field";
import { Column, Row } from "./stacks";

/** Three fields fit on a line from a screen width of 360, and two below that. */
const MIN_FIELD_WIDTH = 104;

export function FieldGrid({ children }: { children: ReactNode }) {
  return (
    <Row alignItems="flex-start" columnGap={8} flexWrap="wrap" rowGap={12}>
      {children}
    </Row>
  );
}

export function GridField(props: FieldProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Column
      flexBasis={MIN_FIELD_WIDTH * Math.max(fontScale, 1)}
      flexGrow={1}
      maxWidth="100%"
      minWidth="30%"
    >
      <Field {...props} />
    </Column>
  );
}
