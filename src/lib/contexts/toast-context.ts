import { createRequiredContext } from "./create-required-context";

export type Toast = { message: string; action?: { label: string; onPress: () => void } };

export const [ToastContext, useShowToast] =
  createRequiredContext<(toast: Toast) => void>("ToastContext");
