import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";

import { Button } from "./button";
import { Surface } from "./surface";
import { Text } from "./text";

type Props = PropsWithChildren<{
  title: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}>;

/** A modal question that is open while it is mounted. */
export function Dialog({
  title,
  confirmLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isLoading,
  children,
}: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => !isLoading && onCancel()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: palette.backdrop }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Surface>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {children}
            <View style={styles.actions}>
              <Button
                variant="plain"
                label={t("common.cancel")}
                onPress={onCancel}
                isDisabled={isLoading}
              />
              <Button
                variant={isDestructive ? "destructive" : "primary"}
                label={confirmLabel}
                onPress={onConfirm}
                isLoading={isLoading}
              />
            </View>
          </Surface>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 20, paddingVertical: 56 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: 8 },
});
