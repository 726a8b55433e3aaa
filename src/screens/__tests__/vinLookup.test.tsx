import { act, screen } from '@testing-library/react-native';

import { createVpicLookup } from '@/services/vin/vpicLookup';

import { createTestContext } from '../../../testing/createTestServices';
import { fillField, pressButton, renderApp } from '../../../testing/renderApp';

const TESLA_VIN = '5YJ3E1EA7KF317000';
const VOLKSWAGEN_VIN = 'WVWZZZ1KZ1W000001';
const RESULTS = {
  [TESLA_VIN]: { Make: 'TESLA', Model: 'Model 3', ModelYear: '2019', FuelTypePrimary: 'Electric' },
  [VOLKSWAGEN_VIN]: { Make: 'VOLKSWAGEN', Model: '', ModelYear: '2001' },
};

async function respondWithResult(url) {
  const vin = Object.keys(RESULTS).find((knownVin) => url.includes(knownVin));
  return { status: 200, text: async () => JSON.stringify({ Results: [RESULTS[vin]] }) };
}

async function openForm(fetch = respondWithResult) {
  await renderApp({ ...(await createTestContext()), vinLookup: createVpicLookup({ fetch }) });
  await pressButton('Add your first vehicle');
}

async function lookUpVin(vin) {
  await fillField('VIN', vin);
  await pressButton('Look up VIN');
}

const getFieldValues = (...labels) =>
  labels.map((label) => screen.getByLabelText(label).props.value);

it('keeps the typed year when vPIC knows only the make', async () => {
  await openForm();
  await fillField('Year', '2021');
  await lookUpVin(VOLKSWAGEN_VIN);

  await screen.findByText('Only the make was found');
  expect(getFieldValues('Make', 'Year')).toEqual(['Volkswagen', '2021']);
});

it('says that the service is unavailable after an HTTP error', async () => {
  await openForm(async () => ({ status: 503, text: async () => '' }));
  await lookUpVin(TESLA_VIN);

  expect(await screen.findByText('The lookup service is unavailable')).toBeOnTheScreen();
});

it('clears the values of the previous lookup', async () => {
  await openForm();
  await lookUpVin(TESLA_VIN);
  await lookUpVin(VOLKSWAGEN_VIN);

  await screen.findByDisplayValue('Volkswagen');
  expect(getFieldValues('Model', 'Year')).toEqual(['', '']);
  expect(screen.queryByText('Electric')).toBeNull();
});

it('shows no success message when the VIN was edited during the lookup', async () => {
  let sendResponse;
  await openForm(
    (url) => new Promise((resolve) => (sendResponse = () => resolve(respondWithResult(url)))),
  );
  await lookUpVin(TESLA_VIN);
  await fillField('VIN', VOLKSWAGEN_VIN);
  await act(async () => sendResponse());

  await screen.findByRole('button', { name: 'Look up VIN', busy: false });
  expect(screen.queryByText(/Details filled in/)).toBeNull();
});

it('removes the success message when the VIN is edited afterwards', async () => {
  await openForm();
  await lookUpVin(TESLA_VIN);
  await screen.findByText(/Details filled in/);
  await fillField('VIN', VOLKSWAGEN_VIN);

  expect(screen.queryByText(/Details filled in/)).toBeNull();
});
