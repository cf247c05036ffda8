import { type ComponentProps, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { Text } from "./text";

type Props = ComponentProps<typeof Text> & { children: string };

/** Text that a screen reader speaks when it appears or changes. iOS has no live regions. */
export function AnnouncedText(props: Props) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(props.children);
  }, [props.children]);
  return <Text {...props} />;
}
