import { createStackNavigator } from '@react-navigation/stack';

import type { StackRoutes } from './routes';

export const Stack = createStackNavigator<StackRoutes>();
