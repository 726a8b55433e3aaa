import { groups } from 'd3-array';

import type { VehicleCondition } from '@/domain/condition/computeCondition';
import type { PaintDefect } from '@/domain/condition/defect';
import type { PaintCondition } from '@/domain/condition/paintCondition';
import type { ConditionStatus } from '@/domain/condition/status';
import type { TireCondition } from '@/domain/condition/tireCondition';
import { isSameArea, type BodyArea, type BodyPanel } from '@/domain/paint/bodyAreas';
import type { NumberedFinding } from '@/domain/paint/paintNumbering';
import { ROAD_POSITIONS, type RoadPosition } from '@/domain/tire/tire';

import { colors } from './tokens';
import { STATUS_TONES, TONE_FILLS } from './tones';

/** The car from above, with both sides folded out. The front is at the top. */
const MAP_SIZE = { width: 320, height: 200 };
/** The part of the map that holds the car, without the space for tread depths. */
const CAR_BOUNDS = { x: 50, y: 0, width: 220, height: 200 };
export const PIN_RADIUS = 9;

interface Region {
  path: string;
  pin: [x: number, y: number];
}

const TOP_REGIONS: Record<'front' | 'hood' | 'roof' | 'rear', Region> = {
  front: {
    path: 'M130 25C131 11 142 3 160 3C178 3 189 11 190 25C178 19 142 19 130 25Z',
    pin: [160, 11],
  },
  hood: { path: 'M130 28C142 22 178 22 190 28L189 66C176 58 144 58 131 66Z', pin: [160, 42] },
  roof: { path: 'M139 90C150 87 170 87 181 90V140C170 142 150 142 139 140Z', pin: [160, 114] },
  rear: {
    path: 'M131 162C146 169 174 169 189 162V182C187 193 176 197 160 197C144 197 133 193 131 182Z',
    pin: [160, 182],
  },
};

/** The left side. The right side is its mirror image. */
const SIDE_REGIONS: Record<BodyPanel, Region> = {
  frontFender: { path: 'M64 60V24C64 11 68 4 77 4C89 4 96 24 99 60Z', pin: [90, 43] },
  frontDoor: { path: 'M64 63H99V102H64Z', pin: [80, 82] },
  rearDoor: { path: 'M64 105H99V139H64Z', pin: [80, 122] },
  rearQuarter: {
    path: 'M64 142H99V160C98 184 91 196 80 196C70 196 64 189 64 178Z',
    pin: [89, 169],
  },
};
const WHOLE_SIDE_PIN = [111, 103] as const;

const TOP_GLASS =
  'M133 69C146 61 174 61 187 69L182 87C170 84 150 84 138 87Z' +
  'M138 143C150 145 170 145 182 143L186 160C174 166 146 166 134 160Z' +
  'M131 73L136 91V140L131 155ZM189 73L184 91V140L189 155Z';
const SIDE_GLASS = 'M102 64C110 72 118 83 119 95V102H102ZM102 105H119V127C118 140 110 152 102 159Z';
const DOOR_HANDLES = 'M93 90v7M93 128v7';

const WHEEL_CENTER_Y = { F: 37, R: 160 };
const WHEEL_CENTER_X = 63;
const WHEEL_RADIUS = 10;
const DEPTH_CENTER_X = 23;
const MIRROR_TRANSFORM = `translate(${MAP_SIZE.width} 0) scale(-1 1)`;

export interface MapPalette {
  panels: Record<ConditionStatus, string>;
  outline: string;
  glass: string;
  hub: string;
}

function createPanelFills(fills: Record<'ok' | 'doubt' | 'defect' | 'unchecked', string>) {
  const { ok, doubt, defect, unchecked } = fills;
  return {
    ok,
    unchecked,
    partial: doubt,
    outdated: doubt,
    uncertain: doubt,
    attention: defect,
    // No panel is urgent; the printed legend uses this fill for a wheel.
    urgent: colors.urgentFill,
  };
}

export const SCREEN_PALETTE: MapPalette = {
  panels: createPanelFills({
    ok: 'rgba(51,221,160,0.34)',
    doubt: 'rgba(143,211,255,0.42)',
    defect: 'rgba(255,209,71,0.8)',
    unchecked: 'rgba(255,255,255,0.05)',
  }),
  outline: 'rgba(255,255,255,0.5)',
  glass: 'rgba(255,255,255,0.2)',
  hub: colors.onLight,
};

export const PRINT_PALETTE: MapPalette = {
  panels: createPanelFills({
    ok: '#CDF3E3',
    doubt: '#CFE8FB',
    defect: '#FFE08A',
    unchecked: '#FFFFFF',
  }),
  outline: '#8C90AC',
  glass: '#DCDDE8',
  hub: '#FFFFFF',
};

/** The attributes of one SVG path. */
export interface MapShape {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
  transform?: string;
}

/** The defects of one area share a pin. */
export interface MapPin {
  number: number;
  x: number;
  y: number;
  defects: PaintDefect[];
}

export interface MapContent {
  paint: Pick<PaintCondition, 'panels' | 'defects'>;
  /** Omitted on a map of the paint alone. */
  tires?: readonly TireCondition[];
}

export function getMapContent({ paint, tire }: VehicleCondition): MapContent {
  return { paint, tires: tire.tires };
}

/** A map without tires leaves out the margins that hold their depths. */
export function getMapBounds({ tires }: MapContent) {
  return tires ? { x: 0, y: 0, ...MAP_SIZE } : CAR_BOUNDS;
}

const LEGEND_KEYS = {
  ok: 'ok',
  attention: 'attention',
  urgent: 'urgent',
  partial: 'uncertain',
  outdated: 'uncertain',
  uncertain: 'uncertain',
  unchecked: 'unchecked',
} as const;

/** Returns one status for each color on the map. */
export function listLegendStatuses({ paint, tires = [] }: MapContent) {
  const parts = [...paint.panels, ...tires.filter((tire) => tire.position !== 'spare')];
  return [...new Set(Object.values(LEGEND_KEYS))].filter((key) =>
    parts.some(({ status }) => LEGEND_KEYS[status] === key),
  );
}

function mirrorX(x: number, isRightSide: boolean): number {
  return isRightSide ? MAP_SIZE.width - x : x;
}

function getPanelPath({ zone, panel }: BodyArea): Pick<MapShape, 'd' | 'transform'> {
  if (zone !== 'left' && zone !== 'right') return { d: TOP_REGIONS[zone].path };
  const regions = panel ? [SIDE_REGIONS[panel]] : Object.values(SIDE_REGIONS);
  const d = regions.map((region) => region.path).join('');
  return zone === 'right' ? { d, transform: MIRROR_TRANSFORM } : { d };
}

export function getAreaCenter({ zone, panel }: BodyArea): { x: number; y: number } {
  const isSide = zone === 'left' || zone === 'right';
  const sidePoint = panel ? SIDE_REGIONS[panel].pin : WHOLE_SIDE_PIN;
  const [x, y] = isSide ? sidePoint : TOP_REGIONS[zone].pin;
  return { x: mirrorX(x, zone === 'right'), y };
}

function getWheelRow(position: RoadPosition) {
  const isFront = position === 'FL' || position === 'FR';
  return {
    y: WHEEL_CENTER_Y[isFront ? 'F' : 'R'],
    isRightSide: position === 'FR' || position === 'RR',
  };
}

export function getDepthLabelCenter(position: RoadPosition): { x: number; y: number } {
  const { y, isRightSide } = getWheelRow(position);
  return { x: mirrorX(DEPTH_CENTER_X, isRightSide), y };
}

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function createWheelShapes(
  position: RoadPosition,
  status: ConditionStatus,
  palette: MapPalette,
): MapShape[] {
  const { y, isRightSide } = getWheelRow(position);
  const x = mirrorX(WHEEL_CENTER_X, isRightSide);
  const color = TONE_FILLS[STATUS_TONES[status]];
  return [
    { d: createCirclePath(x, y, WHEEL_RADIUS), fill: palette.hub, stroke: color, strokeWidth: 6 },
    { d: createCirclePath(x, y, 2.5), fill: color, stroke: 'none', strokeWidth: 0 },
  ];
}

/** Returns the paths of the map in drawing order. `selectedArea` is filled with the accent color. */
export function createMapShapes(
  { paint, tires }: MapContent,
  palette: MapPalette,
  selectedArea?: BodyArea,
): MapShape[] {
  const outline = { stroke: palette.outline, strokeWidth: 1 };
  const sideShapes = [
    { ...outline, d: SIDE_GLASS, fill: palette.glass },
    { ...outline, d: DOOR_HANDLES, fill: 'none', strokeWidth: 2 },
  ];
  return [
    ...paint.panels.map((panel) => ({
      ...outline,
      ...getPanelPath(panel),
      fill: palette.panels[panel.status],
    })),
    ...(selectedArea ? [{ ...outline, ...getPanelPath(selectedArea), fill: colors.accent }] : []),
    { ...outline, d: TOP_GLASS, fill: palette.glass },
    ...sideShapes,
    ...sideShapes.map((shape) => ({ ...shape, transform: MIRROR_TRANSFORM })),
    ...ROAD_POSITIONS.flatMap((position) => {
      const status = tires?.find((tire) => tire.position === position)?.status ?? 'unchecked';
      return createWheelShapes(position, status, palette);
    }),
  ];
}

/** Numbers the areas that have a defect, in the order of `defects`. */
export function listMapPins(defects: readonly PaintDefect[]): MapPin[] {
  return groups(defects, ({ subject }) => `${subject.zone}/${subject.panel}`).map(
    ([, areaDefects], index) => ({
      ...getAreaCenter(areaDefects[0].subject),
      number: index + 1,
      defects: areaDefects,
    }),
  );
}

/** In a report, a pin has the number of its area's first finding, so that map and list agree. */
export function listReportPins(
  defects: readonly PaintDefect[],
  findings: readonly NumberedFinding[],
): MapPin[] {
  return listMapPins(defects).map((pin) => ({
    ...pin,
    number:
      findings.find((finding) => isSameArea(finding, pin.defects[0].subject))?.number ?? pin.number,
  }));
}
