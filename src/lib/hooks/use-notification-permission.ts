import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "@/src/lib/contexts/services-context";
import type { NotificationPermission } from "@/src/lib/device/types";

type PermissionControls = {
  /** Undefined while loading. Read again on foreground, after a visit to the system settings. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
};

export function useNotificationPermission(): PermissionControls {
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => pushGateway.getPermission(),
    networkMode: "always",
  });

  async function requestPermission(): Promise<void> {
    await pushGateway.requestPermission(t("reminders.title"));
    await refetch();
  }

  return { permission, requestPermission };
}
