import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { loadEntitlement } from './entitlement';

const EARLY_ADOPTER = {
  firstInstallAt: '2026-03-14T12:00:00.000Z',
  earlyAdopter: true,
  proActive: true,
};

async function releasePaidTierAfterFirstLaunch() {
  const services = createFakeServices();
  await loadEntitlement(services);
  await services.clock.advanceTime(60_000);
  services.purchases.isPaidTierAvailable = true;
  return services;
}

test('makes the user an early adopter on a first launch before the paid tier', async () => {
  expect((await loadEntitlement(createFakeServices())).value).toEqual(EARLY_ADOPTER);
});

test('keeps an early adopter after the paid tier is released', async () => {
  const services = await releasePaidTierAfterFirstLaunch();

  expect((await loadEntitlement(services)).value).toEqual(EARLY_ADOPTER);
});

test('does not clear earlyAdopter on a launch whose read fails', async () => {
  const services = await releasePaidTierAfterFirstLaunch();
  jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('read failed'));

  await loadEntitlement(services);

  expect((await loadEntitlement(services)).value).toEqual(EARLY_ADOPTER);
});

test('launches as an early adopter when the disk is full', async () => {
  const services = createFakeServices();
  services.disk.isFull = true;

  expect((await loadEntitlement(services)).value).toEqual(EARLY_ADOPTER);
});

test.each([true, false])(
  'sets proActive to the purchase (%s) for a later user',
  async (isPurchased) => {
    const services = createFakeServices();
    services.purchases.isPaidTierAvailable = true;
    services.purchases.isProPurchased = isPurchased;

    const { value } = await loadEntitlement(services);

    expect(value).toMatchObject({ earlyAdopter: false, proActive: isPurchased });
  },
);
