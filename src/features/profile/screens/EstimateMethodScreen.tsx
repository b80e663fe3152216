import Clock from 'lucide-react-native/icons/clock';
import FileCheck from 'lucide-react-native/icons/file-check';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Percent from 'lucide-react-native/icons/percent';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Notice, Screen, StackHeader } from '../../../shared/ui';
import { InfoCard } from '../components/InfoCard';

const STEPS = [
  { name: 'records', icon: FileCheck },
  { name: 'time', icon: Clock },
  { name: 'pooling', icon: Layers },
  { name: 'range', icon: MoveHorizontal },
  { name: 'yield', icon: Percent },
  { name: 'gaps', icon: SearchX },
] as const;

export function EstimateMethodScreen(): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <Screen hasBottomInset>
      <StackHeader title={t('method.title')} />
      <ScrollView contentContainerClassName="gap-2.5 px-4 pb-6 pt-2">
        {STEPS.map(({ name, icon }) => (
          <InfoCard key={name} icon={icon} title={t(`method.${name}.title`)} text={t(`method.${name}.text`)} />
        ))}
        <Notice icon={Info} text={t('method.disclaimer')} className="mt-1" />
      </ScrollView>
    </Screen>
  );
}
