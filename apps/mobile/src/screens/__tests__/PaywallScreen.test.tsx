import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { buildMembership } from '../../../testSupport/fixtures';
import {
  fillField,
  pressButton,
  setOnline,
  waitForRequestBodies,
} from '../../../testSupport/interactions';
import { buildPlanDetails, buildSubscription } from '../../../testSupport/planFixtures';
import { navigateTo, renderApp } from '../../../testSupport/renderApp';
import { type Billing, type BillingStatus, operatorBilling } from '../../platform/billing';

const RECEIPT_ROUTE = 'POST /me/subscription/receipts';
const PRO_PURCHASE: BillingStatus = { plan: 'pro', status: 'active', receipt: 'receipt-1' };

function createBilling(overrides: Partial<Billing> = {}): Billing {
  return {
    ...operatorBilling,
    getPlans: () =>
      Promise.resolve([
        { plan: 'pro', price: '€10', billingPeriod: 'month' },
        { plan: 'club', price: '€30', billingPeriod: 'month' },
      ]),
    purchase: jest.fn(() => Promise.resolve(PRO_PURCHASE)),
    ...overrides,
  };
}

async function openPaywall(billing = createBilling()) {
  await renderApp({ services: { billing } });
  navigateTo('Paywall', { limit: 'players' });
  await screen.findByText('Player limit reached');
}

beforeEach(() => {
  server.on('GET /me/subscription', buildSubscription('free'));
  server.on(RECEIPT_ROUTE, () => {
    server.on('GET /me/subscription', buildSubscription('pro'));
    return buildSubscription('pro');
  });
});

describe('opening', () => {
  test('New team at the limit opens the Paywall', async () => {
    await renderApp();
    navigateTo('TeamList');

    await pressButton('New team');

    expect(await screen.findByText(/^Free includes 1 team\./)).toBeOnTheScreen();
  });

  test('an archived team does not count towards the limit', async () => {
    await renderApp({ membership: buildMembership('owner', { readOnlyReason: 'archived' }) });
    navigateTo('TeamList');

    await pressButton('New team');

    expect(await screen.findByLabelText('Team name')).toBeOnTheScreen();
  });

  test("the server's refusal opens the Paywall with its limit", async () => {
    server.on(
      'POST /teams',
      createErrorResponse(402, 'planLimitReached', { details: { limit: 'teams' } }),
    );
    await renderApp({ membership: null });
    await pressButton('New team');
    await fillField('Team name', 'U16');

    await pressButton('Create team');

    expect(await screen.findByText('Team limit reached')).toBeOnTheScreen();
  });

  test("a read-only team's notice leads its owner to the Paywall", async () => {
    await renderApp({ membership: buildMembership('owner', { readOnlyReason: 'planLimit' }) });

    await pressButton('See plans');

    expect(await screen.findByText('This team is read-only')).toBeOnTheScreen();
  });
});

describe('content', () => {
  test('the plans are compared', async () => {
    await openPaywall();

    expect(
      screen.getByLabelText(
        'Free, current plan. Teams: 1. Team size: 15. Report history: 8 weeks. Excel export: no',
      ),
    ).toBeOnTheScreen();
  });

  test('only larger plans are offered', async () => {
    server.on('GET /me/subscription', buildSubscription('pro'));

    await openPaywall();

    expect(await screen.findAllByRole('radio')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Get Club' })).toBeOnTheScreen();
  });

  test('without a store, plans are arranged with the operator', async () => {
    await openPaywall(operatorBilling);

    expect(await screen.findByText('Plans are arranged with the operator')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Get |^Restore/ })).toBeNull();
  });

  test('a plan in grace says until when it works', async () => {
    const overrides = { status: 'grace', graceEndsAt: '2027-03-15T12:00:00Z' } as const;
    server.on('GET /me/subscription', buildSubscription('pro', overrides));

    await openPaywall();

    expect(screen.getByText(/^Everything keeps working until .*15.*2027/)).toBeOnTheScreen();
  });

  test('staff are told to ask the owner', async () => {
    server.on('GET /teams/{id}/plan', { ownerName: 'Sam', effective: buildPlanDetails('free') });
    await renderApp({
      membership: buildMembership('staff'),
      services: { billing: createBilling() },
    });

    navigateTo('Paywall', { limit: 'export' });

    expect(await screen.findByText('Ask Sam to change the plan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Get / })).toBeNull();
  });
});

describe('purchase and restore', () => {
  test('a purchase sends only its receipt to the server', async () => {
    await openPaywall();

    await pressButton('Get Pro');

    expect(await screen.findByText("You're on Pro")).toBeOnTheScreen();
    expect(server.getRequestBodies(RECEIPT_ROUTE)).toEqual([{ receipt: 'receipt-1' }]);
  });

  test('the selected plan is bought', async () => {
    const billing = createBilling();
    await openPaywall(billing);

    fireEvent.press(await screen.findByRole('radio', { name: 'Club, €30 a month' }));
    await pressButton('Get Club');

    expect(billing.purchase).toHaveBeenCalledWith('club');
  });

  test('a slow store blocks a second purchase', async () => {
    await openPaywall(createBilling({ purchase: () => new Promise(() => {}) }));

    await pressButton('Get Pro');

    expect(await screen.findByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
  });

  test('a pending purchase says that it waits for approval', async () => {
    await openPaywall(createBilling({ purchase: () => Promise.resolve('pending') }));

    await pressButton('Get Pro');

    expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();
  });

  test('a failed purchase can be tried again', async () => {
    await openPaywall(createBilling({ purchase: () => Promise.reject(new Error('declined')) }));

    await pressButton('Get Pro');

    expect(await screen.findByRole('alert')).toHaveTextContent(/The store couldn't complete this/);
    expect(screen.getByRole('button', { name: 'Get Pro' })).toBeEnabled();
  });

  test('a receipt that the server refuses grants nothing', async () => {
    server.on(RECEIPT_ROUTE, createErrorResponse(409, 'receiptNotValid'));
    await openPaywall();

    await pressButton('Get Pro');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn't confirm this purchase/);
  });

  test('a purchase that does not reach the server points to Restore purchase', async () => {
    server.on(RECEIPT_ROUTE, createErrorResponse(503, 'unavailable'));
    await openPaywall();

    await pressButton('Get Pro');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Your purchase is safe/);
  });

  test('nothing can be bought offline', async () => {
    await openPaywall();
    const purchaseButton = await screen.findByRole('button', { name: 'Get Pro' });

    setOnline(false);

    expect(purchaseButton).toBeDisabled();
  });

  test('an earlier purchase is restored', async () => {
    await openPaywall(createBilling({ restore: () => Promise.resolve(PRO_PURCHASE) }));

    await pressButton('Restore purchase');

    expect(await screen.findByText("You're on Pro")).toBeOnTheScreen();
  });

  test('restoring without a purchase says so', async () => {
    await openPaywall();

    await pressButton('Restore purchase');

    expect(
      await screen.findByText('This store account has no current purchase.'),
    ).toBeOnTheScreen();
  });

  test("the store's current receipt is sent at start", async () => {
    const billing = createBilling({ getStatus: () => Promise.resolve(PRO_PURCHASE) });

    await renderApp({ services: { billing } });

    expect(await waitForRequestBodies(RECEIPT_ROUTE)).toEqual([{ receipt: 'receipt-1' }]);
  });
});
