import { z } from "zod";
import { createValueStore } from "../../services/storage/valueStore";

const favouriteStore = createValueStore({
  name: "favouriteCurrencies",
  schema: z.array(z.string()),
  defaultValue: ["USD", "CNY"],
});

export const useFavouriteCurrencies = favouriteStore.useValue;

export function toggleFavouriteCurrency(currency: string): Promise<boolean> {
  const currencies = favouriteStore.getValue();
  return favouriteStore.setValue(
    currencies.includes(currency)
      ? currencies.filter((code) => code !== currency)
      : [...currencies, currency],
  );
}
