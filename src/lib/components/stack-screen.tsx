import type { PropsWithChildren, ReactNode } from "react";

import { Screen, ScreenContent } from "./screen";
import { TopBar } from "./top-bar";

type Props = PropsWithChildren<{ title?: string; actions?: ReactNode }>;

/** A scrolling screen with a back button. */
export function StackScreen({ title, actions, children }: Props) {
  return (
    <Screen>
      <TopBar title={title}>{actions}</TopBar>
      <ScreenContent>{children}</ScreenContent>
    </Screen>
  );
}
