import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import type { StackParams } from './routes';

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

export function useOpenBuilding(): (buildingId: string) => void {
  const navigation = useAppNavigation();
  return useCallback(buildingId => navigation.navigate('Building', { buildingId }), [navigation]);
}
