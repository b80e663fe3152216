import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackParams } from '../../../shared/navigation';
import { Button, EmptyState, Screen, StackHeader } from '../../../shared/ui';
import { BuildingPage } from '../components/BuildingPage';
import { useBuildingScreen } from '../hooks/useBuildingScreen';

export function BuildingScreen({ route }: NativeStackScreenProps<StackParams, 'Building'>): ReactElement {
  const { t } = useTranslation('building');
  const viewModel = useBuildingScreen(route.params.buildingId);
  switch (viewModel.status) {
    case 'CHECKING_QUOTA':
      return <Screen />;
    case 'UNKNOWN':
      return (
        <Screen hasBottomInset testID="unknown-building-screen">
          <StackHeader />
          <EmptyState icon={SearchX} title={t('unknown.title')} help={t('unknown.help')}>
            <Button label={t('unknown.action')} onPress={viewModel.openSearch} />
          </EmptyState>
        </Screen>
      );
    case 'READY':
      return <BuildingPage key={viewModel.building.id} page={viewModel} />;
  }
}
