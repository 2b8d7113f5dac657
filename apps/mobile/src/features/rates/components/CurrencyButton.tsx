import { useMemo, useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  ChoiceSheet,
  Icon,
  Notice,
  ThemedText,
  Touchable,
  useDisclosure,
  type ChoiceHandlers,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { currencies as currencyNames } from "../../../i18n/en";
import { SPACING } from "../../../theme";
import { rateResource } from "../api";
import { getCurrencyName, useCurrencySearch } from "../currencies";
import { useFavouriteCurrencies } from "../favouriteCurrencies";
import { CurrencyFlag } from "./CurrencyFlag";

function CurrencySheet(handlers: ChoiceHandlers): ReactElement {
  const { t } = useI18n();
  const rates = rateResource.useCachedData();
  const favourites = useFavouriteCurrencies();
  const [query, setQuery] = useState("");
  const entries = useMemo(() => {
    const listedCurrencies = rates?.map((rate) => rate.currency) ?? Object.keys(currencyNames);
    return [...new Set([...favourites, "IDR", ...listedCurrencies.sort()])].map((currency) => ({
      currency,
    }));
  }, [rates, favourites]);
  const matchingEntries = useCurrencySearch(entries, query);

  return (
    <ChoiceSheet
      title={t("rates.currency")}
      search={{ label: t("rates.search"), value: query, onChangeText: setQuery }}
      choices={(matchingEntries.length > 0 ? matchingEntries : [{ currency: "USD" }]).map(
        ({ currency }) => ({
          value: currency,
          title: currency,
          subtitle: getCurrencyName(currency, t),
          leading: <CurrencyFlag currency={currency} />,
        }),
      )}
      listFooter={
        <Notice
          icon="information-circle-outline"
          tone="primary"
          title={t("rates.unlisted.title")}
          message={t("rates.unlisted.message")}
        />
      }
      {...handlers}
    />
  );
}

/** Chooses the currency at path `name` of the enclosing form. A change revalidates `amountNames`. */
export function CurrencyButton({
  name,
  amountNames,
}: {
  name: string;
  amountNames: string[];
}): ReactElement {
  const { t } = useI18n();
  const { value: currency, onChange } = useController<Record<string, string>>({
    name,
    rules: { deps: amountNames },
  }).field;
  const sheet = useDisclosure();
  return (
    <>
      <Touchable
        aria-label={`${t("rates.currency")}: ${currency}`}
        onPress={sheet.open}
        style={styles.button}
      >
        <CurrencyFlag currency={currency} size={24} />
        <ThemedText variant="bodyBold" maxFontSizeMultiplier={1.3}>
          {currency}
        </ThemedText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {sheet.isOpen && (
        <CurrencySheet selectedValue={currency} onSelect={onChange} onClose={sheet.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: SPACING.sm,
    paddingRight: 10,
  },
});
