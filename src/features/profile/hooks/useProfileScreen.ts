import { API_CONFIGURATION } from '../../../shared/api';
import { useService } from '../../../shared/di';
import { useLanguage } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { useOpenUrl } from '../../../shared/ui';
import { useCatalog } from '../../catalog';
import { type Settings, useSetting, useUpdateSettings } from '../../settings';

export interface ProfileViewModel extends Pick<Settings, 'demoMode' | 'language'> {
  dataDate: string;
  updateSettings: (changes: Partial<Settings>) => void;
  openScreen: (name: 'DataSources' | 'EstimateMethod') => void;
  openPage: (name: 'terms' | 'privacy') => void;
}

export function useProfileScreen(): ProfileViewModel {
  const navigation = useAppNavigation();
  const { baseUrl } = useService(API_CONFIGURATION);
  const currentLanguage = useLanguage();
  const openUrl = useOpenUrl();
  return {
    demoMode: useSetting('demoMode'),
    language: useSetting('language'),
    dataDate: useCatalog().asOf,
    updateSettings: useUpdateSettings(),
    openScreen: name => navigation.navigate(name),
    openPage: name => openUrl(`${baseUrl}/${name}?lang=${currentLanguage}`),
  };
}
