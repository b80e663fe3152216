import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { StackParams } from '../../../shared/navigation';
import { Screen, StackHeader } from '../../../shared/ui';
import { useBuildingPageAccess } from '../../billing';
import { OfflineNotice, SampleBadge, useCatalog, useCatalogText } from '../../catalog';
import type { Bedroom } from '../../settings';
import { SaveButton } from '../../watchlist';
import { PriceTable } from '../components/PriceTable';

export function BuildingScreen({ route }: NativeStackScreenProps<StackParams, 'Building'>): ReactElement | null {
  const catalog = useCatalog();
  const text = useCatalogText();
  const building = catalog.getBuilding(route.params.buildingId);
  const [bedroom, setBedroom] = useState<Bedroom | null>(null);
  if (!useBuildingPageAccess(building?.id ?? null) || !building) {
    return null;
  }
  return (
    <Screen hasBottomInset testID="building-screen">
      <StackHeader title={text.getBuildingName(building)} />
      <View className="gap-3 p-4">
        <SampleBadge />
        <OfflineNotice />
        <PriceTable rows={catalog.getBuildingFigures(building.id)} selectedBedroom={bedroom} onSelect={setBedroom} />
        <SaveButton building={building} />
      </View>
    </Screen>
  );
}
