import type { PropsWithChildren } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";

import { AnnouncedText } from "./announced-text";
import { Icon, type IconName } from "./icon";
import { Mascot } from "./mascot";
import { Text } from "./text";

type Props = PropsWithChildren<{ title: string; message?: string; icon?: IconName }>;

/** An empty, finished or error state. Shows the mascot unless `icon` is given; `children` are its actions. */
export function StatusView({ title, message, icon, children }: Props) {
  return (
    <View style={styles.container}>
      {icon ? <Icon name={icon} size={48} /> : <Mascot />}
      <AnnouncedText role="heading" variant="heading" isCentered>
        {title}
      </AnnouncedText>
      {message !== undefined && (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function LoadingView({ label }: { label: string }) {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={palette.accent} />
      <AnnouncedText role="status" color="secondaryText" isCentered>
        {label}
      </AnnouncedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 20 },
  actions: { minWidth: 180, maxWidth: "100%", gap: 8, marginTop: 8 },
});
