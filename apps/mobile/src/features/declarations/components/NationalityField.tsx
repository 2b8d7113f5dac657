import { createWordSearch, foldSearchText, type Locale } from "@tiba/core";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import {
  ChoiceSheet,
  Notice,
  ScrollAnchor,
  SelectField,
  useDisclosure,
  type Choice,
  type ChoiceHandlers,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { COUNTRY_CODES, getCountryName, listCountryNames } from "../../../i18n/countryNames";
import { translateFieldError } from "../../../i18n/fieldErrors";
import type { DeclarationValues } from "../declarationForm";

/** Returns Indonesia, then the other countries in alphabetical order. */
function listCountryChoices(locale: Locale): Choice[] {
  return COUNTRY_CODES.map((value) => {
    const title = getCountryName(value, locale);
    return {
      value,
      title,

      sortKey: value === "ID" ? "" : foldSearchText(title),
    };
  }).sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

function NationalitySheet(handlers: ChoiceHandlers): ReactElement {
  const { t, locale } = useI18n();
  const [query, setQuery] = useState("");
  const searchCountries = useMemo(
    () =>
      createWordSearch(listCountryChoices(locale), ({ value }) => [
        value,
        ...listCountryNames(value),
      ]),
    [locale],
  );
  const choices = searchCountries(useDeferredValue(query));
  return (
    <ChoiceSheet
      title={t("declarations.nationality")}
      search={{ label: t("declarations.searchCountry"), value: query, onChangeText: setQuery }}
      header={
        choices.length === 0 && (
          <Notice icon="search-outline" tone="neutral" message={t("declarations.noCountryMatch")} />
        )
      }
      choices={choices}
      {...handlers}
    />
  );
}

export function NationalityField(): ReactElement {
  const { t, locale } = useI18n();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<DeclarationValues, "nationality">({ name: "nationality" });
  const sheet = useDisclosure();
  return (
    <ScrollAnchor ref={ref}>
      <SelectField
        label={t("declarations.nationality")}
        valueText={getCountryName(value, locale)}
        error={translateFieldError(fieldState.error?.message, t)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <NationalitySheet selectedValue={value} onSelect={onChange} onClose={sheet.close} />
      )}
    </ScrollAnchor>
  );
}
