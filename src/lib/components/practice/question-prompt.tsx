import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { Surface } from "@/src/lib/components/surface";

export function QuestionPrompt({ children }: PropsWithChildren) {
  return <Surface style={styles.prompt}>{children}</Surface>;
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 6 },
});
