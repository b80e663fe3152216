import type { FakeOptions } from '../../dev/fakeOptions';
import type { Building, PriceFigures, Snapshot } from '../../src/features/catalog';
import type { AppDriver } from '../support/AppDriver';
import { captureState } from '../support/captureState';
import { expect } from '../support/fixtures';

type BuildingFilter = (building: Building, rows: PriceFigures[]) => boolean;

const HISTORY_URL = '**/buildings/*/history';
const HEADER_HEIGHT = 60;

const hasOwnPrices = (row: PriceFigures): boolean =>
  row.rentStatistics?.aggregationLevel === 'BUILDING' && row.buyStatistics?.aggregationLevel === 'BUILDING';
const isComplete: BuildingFilter = (building, rows) =>
  building.emirate === 'DXB' && rows.length === 3 && rows.every(hasOwnPrices);
const isAreaLevel: BuildingFilter = (_, rows) =>
  rows.length === 3 && rows.every(row => row.rentStatistics?.aggregationLevel === 'AREA');

function findBuilding(snapshot: Snapshot, filter: BuildingFilter): Building {
  const listRows = ({ id }: Building) => snapshot.estimates.filter(estimate => estimate.buildingId === id);
  return snapshot.buildings.find(building => building.name && filter(building, listRows(building)))!;
}

async function showBuilding(app: AppDriver, filter = isComplete): Promise<void> {
  const snapshot = await app.fetchSnapshot();
  await app.launch();
  await app.openBuilding(findBuilding(snapshot, filter).id);
  await expect(app.page.getByTestId('building-screen')).toBeVisible();
}

async function scrollTo(app: AppDriver, testId: string): Promise<void> {
  const top = await app.page.getByTestId(testId).evaluate(element => element.getBoundingClientRect().top);
  await app.page
    .getByTestId('building-scroll')
    .evaluate((page, offset) => (page.scrollTop += offset), top - HEADER_HEIGHT - app.options.safeAreaInsets.top);
}

async function showTrend(app: AppDriver, testId: string): Promise<void> {
  await showBuilding(app);
  await app.page.getByTestId(testId).waitFor();
  await scrollTo(app, 'trend-card');
}

async function showCosts(app: AppDriver, mode: 'RENT' | 'BUY', filter = isComplete): Promise<void> {
  await showBuilding(app, filter);
  await app.page.getByTestId('trend-LOADING').waitFor({ state: 'detached' });
  await app.getText(app.t(`costs:modes.${mode}`)).click();
  await scrollTo(app, 'cost-card');
}

async function applyInputs(app: AppDriver, section: string, texts: Record<string, string>): Promise<void> {
  await app.page.getByTestId(`cost-edit-${section}`).click();
  for (const [name, text] of Object.entries(texts)) {
    const field = app.page.getByTestId(`cost-field-${name}`);
    // Unlike filling, a click waits for the sheet to stop moving.
    await field.click();
    await field.fill(text);
  }
  await app.page.getByTestId('cost-form-apply').click();
}

async function showComparison(app: AppDriver, savedCount: number, options: FakeOptions): Promise<void> {
  await app.launch(options);
  await app.saveSearchResults('marina', savedCount);
  await app.openTab('Watchlist');
  await app.page.getByTestId('compare-chip').click();
  await expect(app.page.getByTestId('comparison-row-RENT')).toBeVisible();
}

captureState('building-full', app => showBuilding(app));

captureState('building-missing-bedroom-type', app => showBuilding(app, (_, rows) => rows.length === 2));

captureState('building-area-level-estimate', app => showBuilding(app, isAreaLevel));

captureState('building-selected-row', async app => {
  await showBuilding(app, isAreaLevel);
  await app.page.getByTestId('price-row-BR3').click();
  await scrollTo(app, 'price-table');
});

captureState('building-no-prices', app => showBuilding(app, (_, rows) => rows.length === 0));

captureState('building-trend', app => showTrend(app, 'trend-chart'));

captureState('building-trend-table', async app => {
  await showTrend(app, 'trend-chart');
  await app.page.getByTestId('trend-metric-PRICE_PER_SQFT').click();
  await app.getText(app.t('building:trend.periods.1')).click();
  await app.page.getByTestId('trend-table-toggle').click();
  await scrollTo(app, 'trend-card');
});

captureState('building-trend-loading', async app => {
  await app.page.route(HISTORY_URL, () => {});
  await showTrend(app, 'trend-LOADING');
});

captureState('building-trend-offline', async app => {
  await app.page.route(HISTORY_URL, route => route.abort());
  await showTrend(app, 'trend-OFFLINE');
});

captureState('building-trend-too-few-records', async app => {
  await app.page.route(HISTORY_URL, route => route.fulfill({ json: { building: [], area: [] } }));
  await showTrend(app, 'trend-INSUFFICIENT');
});

captureState('building-cost-to-rent', app => showCosts(app, 'RENT'));

captureState('building-cost-to-buy', app => showCosts(app, 'BUY'));

captureState('building-cost-form-error', async app => {
  await showCosts(app, 'BUY');
  await applyInputs(app, 'PURCHASE', { transferFeePct: '400' });
  await expect(app.page.getByRole('alert')).toBeVisible();
});

captureState('building-mortgage', async app => {
  await showCosts(app, 'BUY');
  await applyInputs(app, 'MORTGAGE', { mortgageDepositPct: '20', mortgageRatePct: '3.75', mortgageTermYears: '25' });
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });

  await scrollTo(app, 'cost-section-PURCHASE');
});

captureState('building-cost-without-fees', app =>
  showCosts(app, 'BUY', (building, rows) => building.emirate === 'AUH' && rows.length > 0),
);

captureState('building-portal-chooser', async app => {
  await showBuilding(app);
  await app.page.getByTestId('listings-button').click();
  await expect(app.page.getByTestId('listing-portalA')).toBeVisible();
});

captureState('building-listings-disabled', async app => {
  const { areas } = await app.fetchSnapshot();
  const listedAreaIds = areas.filter(({ portalAreaIds: ids }) => ids.portalA ?? ids.portalB).map(area => area.id);
  await showBuilding(app, (building, rows) => rows.length > 0 && !listedAreaIds.includes(building.areaId));
  await expect(app.page.getByTestId('listings-button')).toBeDisabled();
});

captureState('building-offline', async app => {
  await showBuilding(app);
  await app.page.context().setOffline(true);
  await expect(app.page.getByTestId('building-screen').getByTestId('offline-notice')).toBeVisible();
});

captureState('building-unknown-id', async app => {
  await app.launch();
  await app.openBuilding('way-0');
  await expect(app.getText(app.t('building:unknown.title'))).toBeVisible();
});

captureState('watchlist-compare', app => showComparison(app, 4, { plan: 'PRO' }));

captureState('watchlist-compare-free', app => showComparison(app, 2, {}));
