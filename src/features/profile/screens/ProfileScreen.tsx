import Banknote from 'lucide-react-native/icons/banknote';
import Calculator from 'lucide-react-native/icons/calculator';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import Scan from 'lucide-react-native/icons/scan';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { LANGUAGES, useFormatters } from '../../../shared/i18n';
import { AppText, Card, ListRow, OptionPicker, Screen, SectionTitle, TabHeader, Toggle } from '../../../shared/ui';
import { AccountActions, AccountCard } from '../../account';
import { PlanCard, SubscriptionRows } from '../../billing';
import { PriceModeControl } from '../../settings';
import { useProfileScreen } from '../hooks/useProfileScreen';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common', 'settings']);
  const { formatDate } = useFormatters();
  const { demoMode, language, dataDate, updateSettings, openScreen, openPage } = useProfileScreen();

  return (
    <Screen testID="profile-screen">
      <TabHeader title={t('common:tabs.Profile')} />
      <ScrollView contentContainerClassName="gap-2.5 px-4 pb-6">
        <AccountCard />
        <PlanCard />

        <SectionTitle title={t('sections.settings')} className="mt-2" />
        <Card className="py-1">
          <ListRow icon={Banknote} label={t('settings:priceModeTitle')}>
            <PriceModeControl />
          </ListRow>
          <ListRow icon={Scan} label={t('demoMode')}>
            <Toggle label={t('demoMode')} isOn={demoMode} onChange={isOn => updateSettings({ demoMode: isOn })} />
          </ListRow>
          <OptionPicker
            title={t('language')}
            options={[null, ...LANGUAGES].map(value => ({ value, label: t(`languages.${value ?? 'device'}`) }))}
            value={language}
            onChange={value => updateSettings({ language: value })}
            renderTrigger={({ label, onPress }) => (
              <ListRow icon={Languages} label={t('language')} value={label} testID="language-row" onPress={onPress} />
            )}
          />
        </Card>

        <SectionTitle title={t('sections.about')} className="mt-2" />
        <Card className="py-1">
          <ListRow
            icon={Database}
            label={t('sources.title')}
            value={formatDate(dataDate)}
            testID="data-sources-row"
            onPress={() => openScreen('DataSources')}
          />
          <ListRow icon={Calculator} label={t('method.title')} onPress={() => openScreen('EstimateMethod')} />
          <ListRow icon={FileText} label={t('terms')} onPress={() => openPage('terms')} />
          <ListRow icon={Shield} label={t('privacy')} onPress={() => openPage('privacy')} />
        </Card>
        <AppText size="caption" color="textSecondary">
          {`${t('outlineCredit')} ${t('nonAffiliation')}`}
        </AppText>

        <SectionTitle title={t('sections.manage')} className="mt-2" />
        <Card className="py-1">
          <SubscriptionRows />
        </Card>
        <AccountActions />
      </ScrollView>
    </Screen>
  );
}
