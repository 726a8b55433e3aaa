import { TireChangeScreen } from '@/screens/garage/TireChangeScreen';

import { Stack } from './Stack';

export const tireScreens = <Stack.Screen name="TireChange" component={TireChangeScreen} />;
