import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { CoinSubject, Photo } from '@/domain/capture/photo';
import type { Point } from '@/domain/common/geometry';
import { COIN_HANDLES, createCoinEdit, moveHandle, type CoinHandle } from '@/domain/tire/coinEdit';
import type { CoinMarks } from '@/domain/tire/coinGeometry';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { MarkedCoin } from '../MarkedCoin';

const MAGNIFICATION = 3;
const MAGNIFIER_SIDE = 116;
/** A screen reader moves a handle by this share of the photo, which is about 0.2 mm. */
const ACCESSIBILITY_STEP = 0.004;

interface HandleProps {
  name: CoinHandle;
  point: Point;
  side: number;
  onMove: (point: Point) => void;
  onActiveChange: (isActive: boolean) => void;
}

function Handle({ name, point, side, onMove, onActiveChange }: HandleProps) {
  const { t } = useTranslation();
  const [dragOrigin, setDragOrigin] = useState(point);
  const color = name.startsWith('rim') ? colors.accent : colors.text;
  // The handle keeps its offset from the finger, so that touching it does not move it.
  const drag = Gesture.Pan()
    .withTestId(name)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => {
      setDragOrigin(point);
      onActiveChange(true);
    })
    .onUpdate(({ translationX, translationY }) =>
      onMove({ x: dragOrigin.x + translationX / side, y: dragOrigin.y + translationY / side }),
    )
    .onFinalize(() => onActiveChange(false));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={t(`coin.handles.${name}`)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const direction = actionName === 'increment' ? -1 : 1;
          onMove({ ...point, y: point.y + direction * ACCESSIBILITY_STEP });
        }}
        collapsable={false}
        style={[styles.handle, { left: point.x * side, top: point.y * side }]}
      >
        <View style={[styles.ring, { borderColor: color }]}>
          <View style={[styles.dot, { backgroundColor: color }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

interface CoinEditorProps {
  photo: Photo<CoinSubject>;
  side: number;
  /** Null when no coin was found. */
  initialMarks: CoinMarks | null;
  onChange: (marks: CoinMarks) => void;
}

/** Fills a square of `side` points with the photo, its marks and their handles. */
export function CoinEditor({ photo, side, initialMarks, onChange }: CoinEditorProps) {
  const [edit, setEdit] = useState(() => createCoinEdit(initialMarks));
  const [activeHandle, setActiveHandle] = useState<CoinHandle | null>(null);
  const focus = edit.handles[activeHandle ?? 'rimTop'];
  const span = MAGNIFIER_SIDE / MAGNIFICATION / side;

  function applyMove(name: CoinHandle, point: Point) {
    const nextEdit = moveHandle(edit, name, point);
    setEdit(nextEdit);
    onChange(nextEdit.marks);
  }

  return (
    <>
      <MarkedCoin photo={photo} marks={edit.marks} side={side} />
      {COIN_HANDLES.map((name) => (
        <Handle
          key={name}
          name={name}
          point={edit.handles[name]}
          side={side}
          onMove={(point) => applyMove(name, point)}
          onActiveChange={(isActive) => setActiveHandle(isActive ? name : null)}
        />
      ))}
      {/* It stays mounted, so that its photo is decoded before the first drag. */}
      <View
        aria-hidden
        style={[
          styles.magnifier,
          focus.x < 0.5 ? { right: spacing.sm } : { left: spacing.sm },
          { opacity: activeHandle ? 1 : 0 },
        ]}
      >
        <MarkedCoin
          photo={photo}
          marks={edit.marks}
          side={MAGNIFIER_SIDE}
          region={{ x: focus.x - span / 2, y: focus.y - span / 2, w: span, h: span }}
        />
        <View style={styles.magnifierRim}>
          <View style={[styles.dot, { backgroundColor: colors.attention }]} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -sizes.touchTarget / 2,
    marginTop: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
  magnifier: {
    position: 'absolute',
    top: spacing.sm,
    width: MAGNIFIER_SIDE,
    height: MAGNIFIER_SIDE,
    overflow: 'hidden',
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  magnifierRim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.text,
  },
});
