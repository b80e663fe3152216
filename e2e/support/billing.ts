import { FREE_DAILY_PAGE_LIMIT } from '../../src/features/billing/domain/pageQuota';
import type { Building } from '../../src/features/catalog';
import type { AppDriver } from './AppDriver';

/** Opens today's free pages, and returns a named building that is not among them. */
export async function exhaustPageQuota(app: AppDriver): Promise<Building> {
  const { buildings, estimates } = await app.fetchSnapshot();
  const pricedIds = new Set(estimates.map(estimate => estimate.buildingId));
  const pricedBuildings = buildings.filter(building => building.name && pricedIds.has(building.id));
  for (const building of pricedBuildings.slice(0, FREE_DAILY_PAGE_LIMIT)) {
    await app.openBuilding(building.id);
    await app.page.getByTestId('save-button').waitFor();
    await app.getButton(app.t('actions.back')).click();
    await app.page.getByTestId('building-screen').waitFor({ state: 'detached' });
  }
  return pricedBuildings[FREE_DAILY_PAGE_LIMIT];
}
