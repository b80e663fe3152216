import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openBuildingPage } from '../../../../dev/jest/buildingPage';
import { press } from '../../../../dev/jest/interactions';
import { createTestDevice, launchApp, type TestDevice } from '../../../../dev/jest/testDevice';
import { createBuilding, createEstimate, createSnapshot } from '../../../../dev/snapshot.fake';
import type { Emirate } from '../../catalog';
import type { InputName, SectionName } from '../domain/inputs';

function createDevice(emirate: Emirate = 'DXB'): TestDevice {
  const estimates = [createEstimate({ rentAedYear: 111_000, buyAed: 2_175_000, sizeSqft: 1304 })];
  return createTestDevice({ snapshot: createSnapshot({ buildings: [createBuilding({ emirate })], estimates }) });
}

async function showCosts(tabName: string, device = createDevice()): Promise<TestDevice> {
  await launchApp(device);
  await openBuildingPage(device);
  await press(screen.getByRole('radio', { name: tabName }));
  return device;
}

async function fillForm(section: SectionName, texts: Partial<Record<InputName, string>>): Promise<void> {
  await press(screen.getByTestId(`cost-edit-${section}`));
  for (const [name, text] of Object.entries(texts)) {
    fireEvent.changeText(await screen.findByTestId(`cost-field-${name}`), text);
  }
}

async function applyForm(section: SectionName, texts: Partial<Record<InputName, string>>): Promise<void> {
  await fillForm(section, texts);
  await press(screen.getByTestId('cost-form-apply'));
}

it('shows the net yield and the total cost of the estimate', async () => {
  await showCosts('Cost to buy');

  expect(screen.getByLabelText('Net yield: 3.42%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total cost: AED 2,312,455')).toBeOnTheScreen();
});

it('computes the cash to move in from a typed rent and the furnished switch', async () => {
  await showCosts('Cost to rent');

  await press(screen.getByRole('switch', { name: 'Furnished' }));
  await applyForm('FIRST_YEAR', { rentAedYear: '١٣٥٬٠٠٠' });

  expect(screen.getByLabelText('Cash to move in: AED 22,938')).toBeOnTheScreen();
});

it('shows the monthly payment once mortgage terms are entered', async () => {
  await showCosts('Cost to buy');

  await applyForm('MORTGAGE', { mortgageDepositPct: '20', mortgageRatePct: '3.75', mortgageTermYears: '25' });

  expect(screen.getByLabelText('Monthly payment: AED 8,946')).toBeOnTheScreen();
});

it('keeps an edited fee after a restart', async () => {
  const device = await showCosts('Cost to buy');
  await applyForm('PURCHASE', { transferFeePct: '2' });

  screen.unmount();
  await showCosts('Cost to buy', device);

  expect(screen.getByLabelText('Transfer fee · 2%: AED 43,500')).toBeOnTheScreen();
});

it('restores the defaults on Reset', async () => {
  const device = await showCosts('Cost to buy');
  await applyForm('PURCHASE', { buyAed: '1,500,000', transferFeePct: '2' });
  screen.unmount();
  await showCosts('Cost to buy', device);

  await fillForm('PURCHASE', {});
  await press(await screen.findByTestId('cost-form-reset'));

  expect(screen.getByLabelText('Total cost: AED 2,312,455')).toBeOnTheScreen();
});

it('shows an error and applies nothing when one field is out of range', async () => {
  await showCosts('Cost to buy');

  await applyForm('PURCHASE', { buyAed: '1,500,000', transferFeePct: '400' });

  expect(screen.getByText('Enter 0 to 100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total cost: AED 2,312,455', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('keeps the text of a dismissed form, and says that it is not applied', async () => {
  await showCosts('Cost to buy');
  await fillForm('PURCHASE', { buyAed: '1,500,000' });

  await press(screen.getByRole('button', { name: 'Close' }));
  await press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(await screen.findByDisplayValue('1,500,000')).toBeOnTheScreen();
});

it('tells the user when an edit cannot be stored', async () => {
  const device = await showCosts('Cost to buy');
  device.storage.remainingWriteCount = 0;

  await applyForm('PURCHASE', { transferFeePct: '2' });

  await waitFor(() => expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen());
});

describe('in an emirate without default fees', () => {
  it('shows no total', async () => {
    await showCosts('Cost to buy', createDevice('AUH'));

    expect(screen.getByText(/We don’t have the fees for Abu Dhabi/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Cash needed: —')).toBeOnTheScreen();
  });

  it('shows the total of the fees that the user enters', async () => {
    await showCosts('Cost to buy', createDevice('AUH'));

    await applyForm('PURCHASE', {
      transferFeePct: '2',
      buyAgentPct: '2',
      vatPct: '5',
      trusteeFeeAed: '0',
      titleDeedAed: '1000',
    });

    expect(screen.getByLabelText('Total cost: AED 2,265,175')).toBeOnTheScreen();
  });
});
