import type { PropsWithChildren, ReactNode } from "react";

import { Screen, ScreenContent, ScreenFooter } from "./screen";
import { TopBar } from "./top-bar";

type Props = PropsWithChildren<{ title?: string; actions?: ReactNode; footer?: ReactNode }>;

/** A scrolling screen with a back button. */
export function StackScreen({ title, actions, footer, children }: Props) {
  return (
    <Screen>
      <TopBar title={title}>{actions}</TopBar>
      <ScreenContent>{children}</ScreenContent>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </Screen>
  );
}
