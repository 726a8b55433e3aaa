import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { StackRoutes } from '@/navigation/routes';

export function useAppNavigation() {
  return useNavigation<StackNavigationProp<StackRoutes>>();
}
