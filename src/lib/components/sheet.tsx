import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useNavigation } from "expo-router";
import { type PropsWithChildren, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "@/src/lib/contexts/theme-context";
import { useBackButton } from "@/src/lib/hooks/use-back-button";

import { IconButton } from "./icon-button";
import { Text, type TextVariant } from "./text";

type Props = PropsWithChildren<{ title: string; titleVariant?: TextVariant; onClose: () => void }>;

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, titleVariant = "heading", onClose, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);
  // A sheet is drawn above every screen, including one that a reminder opens.
  useEffect(() => navigation.addListener("blur", onClose), [navigation, onClose]);
  useBackButton(true, onClose);

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={onClose}
      topInset={insets.top}
      handleComponent={null}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      // By default a screen reader treats the whole sheet as one slider and skips its content.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-label={title} style={{ paddingBottom: insets.bottom + 8 }}>
          <View style={styles.header}>
            <Text role="heading" variant={titleVariant} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Keeps VoiceOver out of the screen behind the sheet. */
function ModalContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.dismiss")}
      accessibilityHint={t("common.dismiss")}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const palette = usePalette();
  return <View style={[style, styles.background, { backgroundColor: palette.surface }]} />;
}

const styles = StyleSheet.create({
  container: { pointerEvents: "box-none" },
  background: { borderTopLeftRadius: 16, borderTopRightRadius: 16, pointerEvents: "none" },
  header: { flexDirection: "row", alignItems: "center", padding: 8, paddingLeft: 16 },
  title: { flex: 1 },
});
