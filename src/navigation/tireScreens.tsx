import { TireChangeScreen } from '@/screens/garage/TireChangeScreen';
import { MeasureScreen } from '@/screens/tires/MeasureScreen';

import { Stack } from './Stack';

export const tireScreens = (
  <>
    {/* The back gesture would compete with dragging a handle near the edge. */}
    <Stack.Screen name="Measure" component={MeasureScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="TireChange" component={TireChangeScreen} />
  </>
);
