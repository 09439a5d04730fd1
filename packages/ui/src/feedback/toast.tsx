import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import { createContext, type ReactNode, use, useCallback, useEffect, useState } from "react";
import { Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Column, Row } from "../layout/stacks";
import { CARD_RADIUS, CONTROL_HEIGHT } from "../theme/metrics";
import { useAnnouncement } from "./use-announcement";

/** Keeps the header's buttons uncovered. */
const TOAST_OFFSET = 60;

const TOAST_KINDS = {
  info: { icon: Info, color: "accent", durationMs: 4500 },
  success: { icon: CircleCheck, color: "positive", durationMs: 2500 },
  error: { icon: CircleAlert, color: "negative", durationMs: 7000 },
} as const;

type ToastKind = keyof typeof TOAST_KINDS;
type ShowToast = (kind: ToastKind, message: string) => void;

interface ToastContent {
  kind: ToastKind;
  message: string;
}

const ToastContext = createContext<ShowToast | null>(null);

function Toast({ kind, message, onDismiss }: ToastContent & { onDismiss: () => void }) {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <Column
      alignItems="center"
      left={12}
      pointerEvents="box-none"
      position="absolute"
      right={12}
      top={insets.top + TOAST_OFFSET}
      zIndex={10}
    >
      <Pressable
        accessible={false}
        onPress={onDismiss}
        style={{ maxWidth: 576, width: "100%" }}
        tabIndex={-1}
      >
        <Row
          backgroundColor="surfaceRaised"
          borderRadius={CARD_RADIUS}
          boxShadow="0 4px 20px rgba(0, 0, 0, 0.22)"
          gap={10}
          minHeight={CONTROL_HEIGHT}
          paddingHorizontal={16}
          paddingVertical={10}
          role="alert"
        >
          <Icon color={TOAST_KINDS[kind].color} source={TOAST_KINDS[kind].icon} />
          <Text flex={1} variant="strong">
            {message}
          </Text>
        </Row>
      </Pressable>
    </Column>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>((kind, message) => setToast({ kind, message }), []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} onDismiss={() => setToast(null)} {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor");
  return showToast;
}
