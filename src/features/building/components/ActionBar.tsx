import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, CARD_CLASS, Icon, Sheet, useOpenUrl } from '../../../shared/ui';
import { PriceModeControl } from '../../settings';
import { SaveButton } from '../../watchlist';
import type { ListingLink } from '../domain/links';
import type { BuildingPageViewModel } from '../hooks/useBuildingScreen';

const MIN_BOTTOM_PADDING = 12;

function PortalRow({
  link,
  areaName,
  onPress,
}: {
  link: ListingLink;
  areaName: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('building');
  const name = t(`listings.portals.${link.portal}`);
  const scope = t(`listings.scopes.${link.scope}`, { area: areaName });
  return (
    <Pressable
      role="link"
      aria-label={`${name}, ${scope}`}
      testID={`listing-${link.portal}`}
      onPress={onPress}
      className={`${CARD_CLASS} flex-row items-center gap-3 px-4 py-3 active:opacity-60`}
    >
      <View className="flex-1">
        <AppText size="large" weight="SemiBold">
          {name}
        </AppText>
        <AppText size="label" color="textSecondary">
          {scope}
        </AppText>
      </View>
      <Icon icon={ExternalLink} isDirectional />
    </Pressable>
  );
}

export function ActionBar({ building, areaName, listingLinks }: BuildingPageViewModel): ReactElement {
  const { t } = useTranslation('building');
  const openUrl = useOpenUrl();
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const padding = { paddingBottom: Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING) };
  const hasListings = listingLinks.length > 0;

  function openListing(link: ListingLink): void {
    setIsChooserOpen(false);
    openUrl(link.url);
  }

  return (
    <View className="gap-2 border-t border-divider bg-surface px-4 pt-3" style={padding}>
      {!hasListings && (
        <AppText size="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          {t('listings.unavailable')}
        </AppText>
      )}
      <View className="flex-row gap-2.5">
        <SaveButton building={building} />
        <Button
          label={t('listings.action')}
          trailingIcon={ExternalLink}
          isDisabled={!hasListings}
          testID="listings-button"
          className="flex-1"
          onPress={() => setIsChooserOpen(true)}
        />
      </View>
      <Sheet isOpen={isChooserOpen} title={t('listings.title')} onClose={() => setIsChooserOpen(false)}>
        <View className="gap-2.5">
          <View className="flex-row items-center justify-between gap-3">
            <AppText color="textSecondary">{t('listings.modeTitle')}</AppText>
            <PriceModeControl />
          </View>
          {listingLinks.map(link => (
            <PortalRow key={link.portal} link={link} areaName={areaName} onPress={() => openListing(link)} />
          ))}
          <AppText size="caption" color="textSecondary">
            {t('listings.notAffiliated')}
          </AppText>
        </View>
      </Sheet>
    </View>
  );
}
