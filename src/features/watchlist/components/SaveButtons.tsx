import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../../shared/ui';
import { type Building, useCatalogText } from '../../catalog';
import { useSavedBuilding } from '../hooks/useSavedBuilding';

export function SaveButton({ building }: { building: Building }): ReactElement {
  const { t } = useTranslation('watchlist');
  const { isSaved, toggleSaved } = useSavedBuilding(building);
  return (
    <Button
      variant="secondary"
      icon={Heart}
      isIconFilled={isSaved}
      label={t(isSaved ? 'unsave' : 'save')}
      testID="save-button"
      onPress={toggleSaved}
    />
  );
}

export function SaveIconButton({ building }: { building: Building }): ReactElement {
  const { t } = useTranslation('watchlist');
  const name = useCatalogText().getBuildingName(building);
  const { isSaved, toggleSaved } = useSavedBuilding(building);
  return (
    <IconButton
      variant="tinted"
      icon={Heart}
      size={20}
      color="brand"
      isFilled={isSaved}
      label={t(isSaved ? 'unsaveBuilding' : 'saveBuilding', { name })}
      testID={`save-${building.id}`}
      onPress={toggleSaved}
    />
  );
}
