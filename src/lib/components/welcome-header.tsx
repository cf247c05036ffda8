import { StyleSheet, View } from "react-native";

import { Mascot } from "./mascot";
import { Text } from "./text";

type Props = { title: string; message: string };

export function WelcomeHeader({ title, message }: Props) {
  return (
    <View style={styles.header}>
      <Mascot size={112} />
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: 6, marginBottom: 12 },
});
