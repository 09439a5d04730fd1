import type { ReactNode } from "react";
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDoubleTapGuard } from "../controls/use-double-tap-guard";
import { Text } from "../display/text";
import { KeyboardAvoidingView } from "../layout/keyboard";
import { Card, Column } from "../layout/stacks";
import { useColors } from "../theme/ui-provider";

interface DialogProps {
  title: string;
  onClose: () => void;
  /** The time to focus a field: before it, Android does not open the keyboard. */
  onShow?: () => void;
  /** For a dialog at the app's root that can open at any time. On iOS it is then not a native modal. */
  canOverlapDialog?: boolean;
  children: ReactNode;
}

/**
 * Open for as long as it is mounted. iOS cannot present a modal while another is being dismissed,
 * so a flow of several steps must keep one Dialog mounted and change its content.
 */
export function Dialog({ title, onClose, onShow, canOverlapDialog, children }: DialogProps) {
  const insets = useSafeAreaInsets();
  const backdropHandlers = useDoubleTapGuard(onClose);
  const overlay = (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ backgroundColor: useColors().scrim, flex: 1 }}
    >
      <Column
        alignItems="center"
        flex={1}
        justifyContent="center"
        paddingBottom={insets.bottom + 16}
        paddingHorizontal={16}
        paddingTop={insets.top + 16}
      >
        <Card
          borderRadius={20}
          maxHeight="100%"
          maxWidth={380}
          padding={0}
          position="relative"
          width="100%"
          zIndex={1}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={{ gap: 14, padding: 20 }}
            keyboardShouldPersistTaps="handled"
          >
            <Text aria-level={2} role="heading" variant="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
        </Card>
        <Pressable
          accessible={false}
          {...backdropHandlers}
          style={StyleSheet.absoluteFill}
          tabIndex={-1}
        />
      </Column>
    </KeyboardAvoidingView>
  );

  if (canOverlapDialog && Platform.OS === "ios") {
    return (
      <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
        {overlay}
      </View>
    );
  }
  return (
    <Modal
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onClose}
      onShow={onShow}
      statusBarTranslucent
      transparent
    >
      {overlay}
    </Modal>
  );
}
