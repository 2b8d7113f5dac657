import type { ContactChannel, ContactConfig } from "@tiba/core";
import type { ReactElement } from "react";
import {
  Button,
  Column,
  DetailText,
  GradientCard,
  ListRow,
  Notice,
  PendingRequest,
  RowGroup,
  ScrollBody,
  SectionLabel,
  StackScreen,
  ThemedText,
  type IconAppearance,
} from "../../components";
import { useI18n } from "../../i18n";
import type { StackScreenProps } from "../../navigation/routes";
import { ThemeContext, THEMES } from "../../theme";
import { contactResource, openContactChannel, usePhoneChannel } from "./contactChannels";

const DEFAULT_APPEARANCE: IconAppearance = { icon: "chatbubble-outline", tone: "neutral" };
const APPEARANCES_BY_TYPE: Record<string, IconAppearance> = {
  phone: { icon: "call-outline", tone: "success" },
  email: { icon: "mail-outline", tone: "primary" },
  x: { icon: "logo-x", tone: "neutral" },
  instagram: { icon: "logo-instagram", tone: "accent" },
  facebook: { icon: "logo-facebook", tone: "primary" },
  website: { icon: "globe-outline", tone: "success" },
};

function PhoneCard({ name, channel }: { name: string; channel: ContactChannel }): ReactElement {
  const { t } = useI18n();
  return (
    <GradientCard watermark="headset">
      <Column accessible>
        <DetailText color="onGradientSecondary">{name}</DetailText>
        <ThemedText variant="metric" color="onGradient">
          {channel.value}
        </ThemedText>
        <DetailText color="onGradientSecondary">{t("contact.description")}</DetailText>
      </Column>
      <ThemeContext value={THEMES.light}>
        <Button
          isSecondary
          icon="call"
          label={t("contact.call")}
          onPress={() => openContactChannel(channel)}
        />
      </ThemeContext>
    </GradientCard>
  );
}

function ContactChannels({ name, channels }: ContactConfig): ReactElement {
  const { t, locale } = useI18n();
  const phoneChannel = usePhoneChannel();
  return (
    <>
      {phoneChannel && <PhoneCard name={name} channel={phoneChannel} />}
      <SectionLabel>{t("contact.otherChannels")}</SectionLabel>
      <RowGroup>
        {channels
          .filter((channel) => channel !== phoneChannel)
          .map((channel) => (
            <ListRow
              key={channel.url}
              {...(APPEARANCES_BY_TYPE[channel.type] ?? DEFAULT_APPEARANCE)}
              title={channel.label[locale]}
              subtitle={channel.value}
              onPress={() => openContactChannel(channel)}
            />
          ))}
      </RowGroup>
    </>
  );
}

export function ContactScreen({ navigation }: StackScreenProps<"Contact">): ReactElement {
  const { t } = useI18n();
  const { data: contact, error, refetch } = contactResource.useResource();
  return (
    <StackScreen title={t("contact.title")}>
      <ScrollBody>
        {contact ? (
          <ContactChannels {...contact} />
        ) : (
          <PendingRequest error={error} lineCounts={[5, 9]} onRetry={refetch} />
        )}
        <Notice
          icon="shield-outline"
          tone="warning"
          title={t("contact.fraud.title")}
          message={t("contact.fraud.message")}
          action={{
            label: t("paymentCheck.title"),
            onPress: () => navigation.navigate("PaymentCheck"),
          }}
        />
      </ScrollBody>
    </StackScreen>
  );
}
