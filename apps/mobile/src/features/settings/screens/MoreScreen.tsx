import type { ReactElement } from "react";
import { ListRow, RowGroup, ScrollBody, SectionLabel, TabScreen } from "../../../components";
import { useI18n } from "../../../i18n";
import { useStackNavigation } from "../../../navigation/routes";
import { SERVICES } from "../../home";
import { EraseDataRow } from "../components/EraseDataRow";
import { SettingRow } from "../components/SettingRow";
import { LANGUAGE_OPTIONS, languageSetting, THEME_OPTIONS, themeSetting } from "../preferences";

const SERVICES_WITHOUT_TAB = [
  SERVICES.rates,
  SERVICES.declarations,
  SERVICES.imei,
  SERVICES.documents,
  SERVICES.contact,
];

export function MoreScreen(): ReactElement {
  const { t } = useI18n();
  const navigation = useStackNavigation();
  const language = languageSetting.useValue();
  const theme = themeSetting.useValue();
  return (
    <TabScreen title={t("common.tabs.More")} subtitle={t("settings.subtitle")}>
      <ScrollBody>
        <SectionLabel>{t("settings.services")}</SectionLabel>
        <RowGroup>
          {SERVICES_WITHOUT_TAB.map(({ titleKey, icon, tone, openService }) => (
            <ListRow
              key={titleKey}
              icon={icon}
              tone={tone}
              title={t(titleKey)}
              onPress={() => openService(navigation)}
            />
          ))}
          <ListRow
            icon="shield-outline"
            tone="warning"
            title={t("paymentCheck.title")}
            onPress={() => navigation.navigate("PaymentCheck")}
          />
        </RowGroup>
        <SectionLabel>{t("settings.title")}</SectionLabel>
        <RowGroup>
          <SettingRow
            icon="language-outline"
            title={t("settings.language")}
            choices={LANGUAGE_OPTIONS.map((value) => ({
              value,
              title: t(`settings.languages.${value}`),
            }))}
            selectedValue={language}
            onSelect={languageSetting.setValue}
          />
          <SettingRow
            icon="contrast-outline"
            title={t("settings.theme")}
            choices={THEME_OPTIONS.map((value) => ({
              value,
              title: t(`settings.themes.${value}`),
            }))}
            selectedValue={theme}
            onSelect={themeSetting.setValue}
          />
        </RowGroup>
        <SectionLabel>{t("settings.information")}</SectionLabel>
        <RowGroup>
          <ListRow
            icon="book-outline"
            tone="neutral"
            title={t("glossary.title")}
            onPress={() => navigation.navigate("Glossary")}
          />
          <ListRow
            icon="shield-checkmark-outline"
            tone="neutral"
            title={t("privacy.title")}
            onPress={() => navigation.navigate("Privacy")}
          />
          <ListRow
            icon="information-circle-outline"
            tone="neutral"
            title={t("about.title")}
            onPress={() => navigation.navigate("About")}
          />
        </RowGroup>
        <RowGroup>
          <EraseDataRow />
        </RowGroup>
      </ScrollBody>
    </TabScreen>
  );
}
