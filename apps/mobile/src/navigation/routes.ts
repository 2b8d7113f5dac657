import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { Calculation } from "@tiba/core";

export type TabRoutes = {
  Home: undefined;
  /** A new `editId` fills the field again, also with the same text. */
  Track: { waybillText: string; editId: string } | undefined;
  Calculator: { currency: string; value?: string } | undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TrackingResult: { waybill: string };
  Estimate: { estimateId: string; calculation: Calculation };
  CalculationSteps: { calculation: Calculation };
  SavedEstimates: undefined;
  AttachToParcel: { calculation: Calculation };
  AssessmentComparison: { waybill: string };
  PaymentCheck: { waybill: string } | undefined;
  Rates: undefined;
  Converter: { currency: string };
  Declarations: undefined;
  DeclarationWizard: { recordKey: string };
  DeclarationDetail: { recordKey: string };
  Registrations: undefined;
  RegistrationForm: { recordKey: string };
  RegistrationDetail: { recordKey: string };
  Documents: undefined;
  DocumentDetail: { number: string; userId: string };
  Contact: undefined;
  Glossary: undefined;
  Privacy: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;
export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;
export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
