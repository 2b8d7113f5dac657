import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ReactElement } from "react";
import {
  AssessmentComparisonScreen,
  AttachedEstimateLine,
  AttachToParcelScreen,
  PaymentCheckScreen,
} from "../features/assessment";
import {
  CalculationStepsScreen,
  EstimateScreen,
  SavedEstimatesScreen,
} from "../features/calculator";
import { ContactScreen } from "../features/contact";
import {
  DeclarationDetailScreen,
  DeclarationListScreen,
  DeclarationWizardScreen,
} from "../features/declarations";
import { DocumentDetailScreen, DocumentListScreen } from "../features/documents";
import {
  RegistrationDetailScreen,
  RegistrationFormScreen,
  RegistrationListScreen,
} from "../features/imei";
import { ConverterScreen, RatesScreen } from "../features/rates";
import { AboutScreen, GlossaryScreen, PrivacyScreen } from "../features/settings";
import { TrackingResultScreen } from "../features/tracking";
import { linking } from "../navigation/linking";
import type { StackRoutes } from "../navigation/routes";
import { useTheme, type Theme } from "../theme";
import { MainTabs } from "./MainTabs";

const Stack = createNativeStackNavigator<StackRoutes>();

function buildNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: { ...colors, card: colors.surface, notification: colors.danger },
  };
}

export function RootStack({ onReady }: { onReady: () => void }): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} linking={linking} onReady={onReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="TrackingResult">
          {({ route: { params } }) => (
            <TrackingResultScreen
              key={params.waybill}
              waybill={params.waybill}
              EstimateLine={AttachedEstimateLine}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Estimate" component={EstimateScreen} />
        <Stack.Screen name="CalculationSteps" component={CalculationStepsScreen} />
        <Stack.Screen name="SavedEstimates" component={SavedEstimatesScreen} />
        <Stack.Screen name="AttachToParcel" component={AttachToParcelScreen} />
        <Stack.Screen name="AssessmentComparison" component={AssessmentComparisonScreen} />
        <Stack.Screen name="PaymentCheck" component={PaymentCheckScreen} />
        <Stack.Screen name="Rates" component={RatesScreen} />
        <Stack.Screen name="Converter" component={ConverterScreen} />
        <Stack.Screen name="Declarations" component={DeclarationListScreen} />
        <Stack.Screen name="DeclarationWizard" component={DeclarationWizardScreen} />
        <Stack.Screen name="DeclarationDetail" component={DeclarationDetailScreen} />
        <Stack.Screen name="Registrations" component={RegistrationListScreen} />
        <Stack.Screen name="RegistrationForm" component={RegistrationFormScreen} />
        <Stack.Screen name="RegistrationDetail" component={RegistrationDetailScreen} />
        <Stack.Screen name="Documents" component={DocumentListScreen} />
        <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
        <Stack.Screen name="Contact" component={ContactScreen} />
        <Stack.Screen name="Glossary" component={GlossaryScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
