import { MeasureScreen } from '@/screens/tires/MeasureScreen';
import { TireChangeScreen } from '@/screens/tires/TireChangeScreen';
import { TireSetScreen } from '@/screens/tires/TireSetScreen';
import { TiresScreen } from '@/screens/tires/TiresScreen';

import { Stack } from './Stack';

export const tireScreens = (
  <>
    {/* The back gesture would compete with dragging a handle near the edge. */}
    <Stack.Screen name="Measure" component={MeasureScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="Tires" component={TiresScreen} />
    <Stack.Screen name="TireSet" component={TireSetScreen} />
    <Stack.Screen name="TireChange" component={TireChangeScreen} />
  </>
);
