import { createFreeEntitlement, hasProAccess, isInGracePeriod } from './entitlement';

const SUBSCRIPTION = {
  pro: true,
  plan: 'weekly',
  inTrial: false,
  willRenew: true,
  trialEndsAt: null,
  expiresAt: '2027-01-10T08:00:00.000Z',
  lastVerifiedAt: '2027-01-09T08:00:00.000Z',
};

describe('while the store is unreachable', () => {
  it.each([
    ['grants Pro 1 ms before expiresAt', '2027-01-10T07:59:59.999Z', true, false],
    ['starts the grace period at expiresAt', '2027-01-10T08:00:00.000Z', true, true],
    ['grants Pro 1 ms before expiresAt plus 3 days', '2027-01-13T07:59:59.999Z', true, true],
    ['denies Pro at expiresAt plus 3 days', '2027-01-13T08:00:00.000Z', false, false],
  ])('%s', (_, now, expectedAccess, expectedGrace) => {
    expect(hasProAccess(SUBSCRIPTION, new Date(now))).toBe(expectedAccess);
    expect(isInGracePeriod(SUBSCRIPTION, new Date(now))).toBe(expectedGrace);
  });
});

it.each(['2027-01-10T08:00:00.000Z', '2027-01-10T09:00:00.000Z'])(
  'gives no grace period if the store confirmed the expiry at %s',
  (lastVerifiedAt) => {
    const entitlement = { ...SUBSCRIPTION, lastVerifiedAt };

    expect(hasProAccess(entitlement, new Date('2027-01-10T09:00Z'))).toBe(false);
  },
);

it('keeps Pro until expiresAt after a cancellation', () => {
  const entitlement = { ...SUBSCRIPTION, willRenew: false };

  expect(hasProAccess(entitlement, new Date('2027-01-10T07:59:59.999Z'))).toBe(true);
});

it('grants Pro during a trial', () => {
  const entitlement = { ...SUBSCRIPTION, inTrial: true, trialEndsAt: SUBSCRIPTION.expiresAt };

  expect(hasProAccess(entitlement, new Date('2027-01-09T09:00Z'))).toBe(true);
});

it.each([
  ['the free entitlement', createFreeEntitlement(new Date('2027-01-09T08:00Z')), '2027-01-09'],
  ['a revoked subscription before expiresAt', { ...SUBSCRIPTION, pro: false }, '2027-01-09'],
  ['a revoked subscription after expiresAt', { ...SUBSCRIPTION, pro: false }, '2027-01-11'],
  ['a subscription without expiresAt', { ...SUBSCRIPTION, expiresAt: null }, '2027-01-09'],
])('gives neither Pro nor a grace period to %s', (_, entitlement, date) => {
  const now = new Date(`${date}T12:00Z`);

  expect(hasProAccess(entitlement, now)).toBe(false);
  expect(isInGracePeriod(entitlement, now)).toBe(false);
});
