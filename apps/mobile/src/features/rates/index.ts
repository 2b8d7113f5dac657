export { rateResource } from "./api";
export { CurrencyButton } from "./components/CurrencyButton";
export { OutdatedRateNotice } from "./components/OutdatedRateNotice";
export { formatRateEquation } from "./formatRate";
export { ConverterScreen } from "./screens/ConverterScreen";
export { RatesScreen } from "./screens/RatesScreen";
