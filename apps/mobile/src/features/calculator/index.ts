export { tariffResource } from "./api";
export { Disclaimer } from "./components/Disclaimer";
export { describeGoods } from "./describeCalculation";
export { useSavedEstimates } from "./savedEstimates";
export { CalculationStepsScreen } from "./screens/CalculationStepsScreen";
export { CalculatorScreen } from "./screens/CalculatorScreen";
export { EstimateScreen } from "./screens/EstimateScreen";
export { SavedEstimatesScreen } from "./screens/SavedEstimatesScreen";
