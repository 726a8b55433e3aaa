import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { DefectSubject } from '@/domain/condition/defect';
import type { HistoryFilter } from '@/services/reports/history';

import type { CaptureRoutes } from './capture';
import type { ReportRoutes } from './reports';
import type { TireRoutes } from './tires';

export { CAPTURE_ROUTES, type CaptureParams } from './capture';

export type TabRoutes = {
  Garage: undefined;
  History: HistoryFilter | undefined;
  Settings: undefined;
};

type GarageRoutes = {
  FirstLaunch: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  VehicleForm: { vehicleId?: string };
  VehicleDetail: { vehicleId: string };
  Defect: { vehicleId: string; subject: DefectSubject };
  Compare: undefined;
  SellerQuestions: { vehicleIds: string[] };
  InspectionStart: { vehicleId: string };
  Inspection: { inspectionId: string };
  Checklist: { inspectionId: string };
  About: undefined;
};

export type StackRoutes = GarageRoutes & CaptureRoutes & ReportRoutes & TireRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;
