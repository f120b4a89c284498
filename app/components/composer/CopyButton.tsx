import { setStringAsync } from "expo-clipboard";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";

export function CopyButton({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [copied, setCopied] = useState(false);
  return (
    <Button
      kind="link"
      small
      icon={copied ? "checkmark-outline" : "copy-outline"}
      label={t(copied ? "sending.copied" : "sending.copy")}
      aria-live="polite"
      onPress={() => void setStringAsync(text).then(setCopied)}
    />
  );
}
