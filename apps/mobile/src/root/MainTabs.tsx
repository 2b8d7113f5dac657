import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components";
import { CalculatorScreen } from "../features/calculator";
import { HomeScreen } from "../features/home";
import { MoreScreen } from "../features/settings";
import { TrackParcelScreen, useAutomaticParcelRefresh } from "../features/tracking";
import { useI18n } from "../i18n";
import type { TabRoutes } from "../navigation/routes";
import { TEXT_VARIANTS, useTheme } from "../theme";

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 58;
const TAB_ICONS = { Home: "home", Track: "cube", Calculator: "calculator", More: "menu" } as const;

export function MainTabs(): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAutomaticParcelRefresh();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: TEXT_VARIANTS.captionBold,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            color={focused ? "primary" : "secondaryText"}
            size={24}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Track" component={TrackParcelScreen} />
      <Tab.Screen name="Calculator" component={CalculatorScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
