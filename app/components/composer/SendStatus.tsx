import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Announcement } from "@/components/common/Announcement";
import { Icon, type IconName } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { colors, radius, space, tones, type Tone } from "@/constants/design";
import { useOnline } from "@/hooks/useRuntime";
import { useSendProgress } from "@/hooks/useUnsent";
import type { Unsent, UnsentState } from "@/lib/outbox/views";
import { stateText } from "./sendingWords";

const LOOKS: Record<UnsentState, { tone: Tone; icon: IconName }> = {
  sending: { tone: "info", icon: "cloud-upload-outline" },
  queued: { tone: "info", icon: "time-outline" },
  offline: { tone: "warning", icon: "cloud-offline-outline" },
  retrying: { tone: "warning", icon: "time-outline" },
  blocked: { tone: "warning", icon: "hand-left-outline" },
  failed: { tone: "danger", icon: "alert-circle-outline" },
};

/** Says that the shop does not have the item, and why. */
export function SendStatus({ unsent }: { unsent: Unsent }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  // The outbox learns of a lost connection from a request, and makes none while it waits for a photo.
  const state = unsent.state === "sending" && !online ? "offline" : unsent.state;
  const { tone, icon } = LOOKS[state];
  const { ink, fill } = tones[tone];
  const failed = state === "failed";
  const sending = state === "sending";
  const words = stateText(t, { ...unsent, state });
  const title = sending ? words : t(failed ? "sending.notSent" : "sending.notSentYet");
  return (
    <View style={[styles.status, { backgroundColor: fill }]}>
      <Announcement text={sending ? title : `${title}. ${words}`} urgent={failed} style={styles.words}>
        <View style={styles.title}>
          <Icon name={icon} size={16} color={ink} />
          <Text variant="secondary" weight="semibold" style={[styles.shrinks, { color: ink }]}>
            {title}
          </Text>
        </View>
        {!sending && (
          <Text variant="meta" style={{ color: ink }}>
            {words}
          </Text>
        )}
      </Announcement>
      {sending && unsent.photos.length > 0 && <UploadProgress id={unsent.id} />}
    </View>
  );
}

function UploadProgress({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const percent = Math.round(useSendProgress(id) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("sending.progress")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 6, paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.field },
  words: { gap: 2 },
  title: { flexDirection: "row", alignItems: "center", gap: 6 },
  shrinks: { flexShrink: 1 },
  track: { height: 4, minWidth: 200, overflow: "hidden", borderRadius: radius.round, backgroundColor: colors.card },
  bar: { height: "100%", backgroundColor: colors.accent },
});
