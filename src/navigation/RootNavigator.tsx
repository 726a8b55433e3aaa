import {
  DarkTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useForegroundRefresh } from '@/hooks/useForegroundRefresh';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { ChecklistScreen } from '@/screens/capture/ChecklistScreen';
import { EngineCaptureScreen } from '@/screens/capture/EngineCaptureScreen';
import { InspectionScreen } from '@/screens/capture/InspectionScreen';
import { InspectionStartScreen } from '@/screens/capture/InspectionStartScreen';
import { PaintCaptureScreen } from '@/screens/capture/PaintCaptureScreen';
import { TireCaptureScreen } from '@/screens/capture/TireCaptureScreen';
import { CompareScreen } from '@/screens/garage/CompareScreen';
import { DefectScreen } from '@/screens/garage/DefectScreen';
import { SellerQuestionsScreen } from '@/screens/garage/SellerQuestionsScreen';
import { VehicleDetailScreen } from '@/screens/garage/VehicleDetailScreen';
import { VehicleFormScreen } from '@/screens/garage/VehicleFormScreen';
import { FirstLaunchScreen } from '@/screens/onboarding/FirstLaunchScreen';
import { MarkDamageScreen } from '@/screens/reports/MarkDamageScreen';
import { ReportScreen } from '@/screens/reports/ReportScreen';
import { TrendsScreen } from '@/screens/reports/TrendsScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { colors } from '@/theme/tokens';

import type { StackRoutes } from './routes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { tireScreens } from './tireScreens';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

export function RootNavigator() {
  const { notificationScheduler } = useServices();
  const hasAcceptedDisclaimer = useSettings().disclaimerAcceptedAt !== null;
  const isMotionReduced = useReducedMotion();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  useForegroundRefresh();

  useEffect(() => {
    if (!isReady || !hasAcceptedDisclaimer) return;
    return notificationScheduler.subscribeToTaps((target) =>
      navigation.dispatch(
        StackActions.push('reportId' in target ? 'Report' : 'VehicleDetail', target),
      ),
    );
  }, [isReady, hasAcceptedDisclaimer, navigation, notificationScheduler]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        {hasAcceptedDisclaimer ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
            <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
            <Stack.Screen name="Trends" component={TrendsScreen} />
            <Stack.Screen name="Defect" component={DefectScreen} />
            {tireScreens}
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="SellerQuestions" component={SellerQuestionsScreen} />
            <Stack.Screen name="InspectionStart" component={InspectionStartScreen} />
            <Stack.Screen name="Inspection" component={InspectionScreen} />
            <Stack.Screen name="Checklist" component={ChecklistScreen} />
            <Stack.Screen name="EngineCapture" component={EngineCaptureScreen} />
            <Stack.Screen name="PaintCapture" component={PaintCaptureScreen} />
            <Stack.Screen name="TireCapture" component={TireCaptureScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen
              name="MarkDamage"
              component={MarkDamageScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
