import { PHOTO_LIMITS } from "@complaint-tracker/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Announcement } from "@/components/common/Announcement";
import { Text } from "@/components/common/Text";

export function PhotoCount({ attached }: { attached: number }): ReactElement {
  const { t } = useTranslation();
  const text = t("photos.count", { attached, limit: PHOTO_LIMITS.perMessage });
  return (
    <Announcement text={text}>
      <Text variant="meta">{text}</Text>
    </Announcement>
  );
}
