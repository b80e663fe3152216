import ExternalLink from 'lucide-react-native/icons/external-link';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useFormatters } from '../../../shared/i18n';
import { AppText, Button, Screen, SectionTitle, StackHeader } from '../../../shared/ui';
import { type Snapshot, useCatalogText } from '../../catalog';
import { InfoCard } from '../components/InfoCard';
import { useDataSourcesScreen } from '../hooks/useDataSourcesScreen';

function SourceLines({ source }: { source: Snapshot['sources'][number] }): ReactElement {
  const { t } = useTranslation('profile');
  const { formatDate, formatInteger } = useFormatters();
  return (
    <View accessible className="pt-0.5">
      <AppText size="label" weight="Medium">
        {t(`sources.kinds.${source.kind}`, { name: source.name })}
      </AppText>
      <AppText size="caption" color="textSecondary">
        {t('sources.records', {
          count: source.recordCount,
          formattedCount: formatInteger(source.recordCount),
          date: formatDate(source.asOf),
        })}
      </AppText>
    </View>
  );
}

export function DataSourcesScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'catalog']);
  const { getEmirateName } = useCatalogText();
  const { isSample, emirates, openOutlineLicence } = useDataSourcesScreen();

  return (
    <Screen hasBottomInset>
      <StackHeader title={t('sources.title')} />
      <ScrollView contentContainerClassName="gap-2.5 px-4 pb-6 pt-2">
        {isSample && <InfoCard icon={FlaskConical} title={t('catalog:samplePrices')} text={t('sources.sampleHelp')} />}
        <SectionTitle title={t('sources.registries')} />
        {emirates.map(({ emirate, sources }) => (
          <InfoCard
            key={emirate}
            icon={Landmark}
            title={getEmirateName(emirate)}
            text={sources.length === 0 ? t('sources.noRecords') : undefined}
          >
            {sources.map(source => (
              <SourceLines key={`${source.kind} ${source.name}`} source={source} />
            ))}
          </InfoCard>
        ))}
        <SectionTitle title={t('sources.maps')} className="mt-2" />
        <InfoCard icon={MapIcon} title={t('sources.outlinesTitle')} text={t('sources.outlinesHelp')}>
          <Button
            variant="plain"
            isCompact
            role="link"
            className="self-start"
            trailingIcon={ExternalLink}
            label={t('sources.licenceLink')}
            onPress={openOutlineLicence}
          />
        </InfoCard>
        <AppText size="caption" color="textSecondary">
          {t('nonAffiliation')}
        </AppText>
      </ScrollView>
    </Screen>
  );
}
