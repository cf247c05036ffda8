import { Children, Fragment, isValidElement, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";
import { BORDER_RADIUS } from "@/src/lib/themes";

import { SectionTitle } from "./section-title";
import { Separator } from "./separator";

type Props = PropsWithChildren<{ title?: string }>;

/** A short list of rows on one surface, with separators between them. */
export function RowGroup({ title, children }: Props) {
  const palette = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && (
        <View style={styles.title}>
          <SectionTitle>{title}</SectionTitle>
        </View>
      )}
      <View style={[styles.rows, { backgroundColor: palette.surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 4, paddingTop: 4, paddingBottom: 8 },
  rows: { borderRadius: BORDER_RADIUS, overflow: "hidden" },
});
