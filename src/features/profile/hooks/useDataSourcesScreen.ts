import { useOpenUrl } from '../../../shared/ui';
import { type Emirate, EMIRATES, type Snapshot, useCatalog } from '../../catalog';

const OUTLINE_LICENCE_URL = 'https://www.openstreetmap.org/copyright';

export interface DataSourcesViewModel {
  isSample: boolean;
  emirates: { emirate: Emirate; sources: Snapshot['sources'] }[];
  openOutlineLicence: () => void;
}

export function useDataSourcesScreen(): DataSourcesViewModel {
  const { isSample, sources } = useCatalog();
  const openUrl = useOpenUrl();
  return {
    isSample,
    emirates: EMIRATES.map(emirate => ({ emirate, sources: sources.filter(source => source.emirate === emirate) })),
    openOutlineLicence: () => openUrl(OUTLINE_LICENCE_URL),
  };
}
