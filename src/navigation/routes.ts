import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Photo } from '@/domain/capture/photo';
import type { OdometerReading } from '@/domain/common/units';
import type { BodyZone } from '@/domain/paint/paint';
import type { TirePosition } from '@/domain/tire/tire';

export interface CaptureParams {
  vehicleId: string;
  /** Set for a step of a full inspection, which supplies the odometer reading. */
  inspection?: { id: string; reading: OdometerReading };
  /** Set when the photos are retakes for an existing report. */
  amendedReportId?: string;
  initialZone?: BodyZone | null;
  initialPosition?: TirePosition | null;
}

export type TabRoutes = {
  Garage: undefined;
  History: { vehicleId?: string } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  FirstLaunch: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  VehicleForm: { vehicleId?: string };
  VehicleDetail: { vehicleId: string };
  Trends: { vehicleId: string };
  TireChange: { vehicleId: string };
  Compare: undefined;
  InspectionStart: { vehicleId: string };
  Inspection: { inspectionId: string };
  EngineCapture: CaptureParams;
  PaintCapture: CaptureParams;
  TireCapture: CaptureParams;
  Report: { reportId: string };
  MarkDamage: { reportId: string; photo: Photo };
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

export const CAPTURE_ROUTES = {
  engine: 'EngineCapture',
  paint: 'PaintCapture',
  tire: 'TireCapture',
} as const;
