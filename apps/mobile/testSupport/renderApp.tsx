import { act, render, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '../src/api/types';
import { App } from '../src/App';
import { saveCredentials } from '../src/auth/credentials';
import { selectTeam } from '../src/auth/selectedTeamStore';
import { navigationRef } from '../src/navigation/AppNavigation';
import type { Services } from '../src/platform/services';
import { server } from './fakeServer';
import { createFakeServices } from './fakeServices';
import { buildMembership, buildPlayerHome, buildUser } from './fixtures';
import { buildPlayerProfile } from './staffFixtures';

interface RenderOptions {
  /** The current membership, or null for a user without a team. It defaults to an owner's. */
  membership?: Schemas['Membership'] | null;
  services?: Partial<Services>;
  user?: Schemas['User'];
}

/** Renders the whole app for a signed-in user, and resolves once their first tab shows. */
export async function renderApp(options: RenderOptions = {}): Promise<Services> {
  const { membership = buildMembership('owner'), user = buildUser() } = options;
  const services = { ...createFakeServices(), ...options.services };
  server.on('GET /me', { user, memberships: membership ? [membership] : [] });
  await saveCredentials(services.secureStorage, { token: 'token-1', userId: user.id });
  selectTeam(membership?.team.id ?? null);

  render(<App services={services} />);
  await screen.findByRole('tab', { name: 'Settings' });
  if (membership) {
    await waitFor(() => expect(screen.queryByRole('tab', { name: 'Teams' })).toBeNull());
  }
  return services;
}

/** Renders the whole app for a player, whose Today tab gets `home`. */
export function renderPlayerHome(
  home = buildPlayerHome(),
  services?: Partial<Services>,
): Promise<Services> {
  server.on('GET /players/{id}/home', home);
  return renderApp({ membership: buildMembership('player'), services });
}

/** Renders the whole app for an owner, and resolves once `profile` shows. */
export async function renderPlayerProfile(
  profile = buildPlayerProfile(),
  services?: Partial<Services>,
): Promise<Services> {
  server.on('GET /players/{id}/profile', profile);
  server.on('POST /players/{id}/seen', null);
  const renderedServices = await renderApp({ services });
  navigateTo('PlayerProfile', { playerId: profile.player.id });
  await screen.findByRole('heading', { name: profile.player.name });
  return renderedServices;
}

/** Renders the whole app without stored credentials, and resolves once Welcome shows. */
export async function renderSignedOutApp(services = createFakeServices()): Promise<Services> {
  selectTeam(null);
  render(<App services={services} />);
  await screen.findByText('I coach');
  return services;
}

/** Unmounts the app and starts it again on the same storage. */
export function restartApp(services: Services): void {
  screen.unmount();
  render(<App services={services} />);
}

/** Opens a route of the rendered app. It takes the arguments of `navigation.navigate`. */
export const navigateTo: typeof navigationRef.navigate = (...args: unknown[]) => {
  act(() => void Reflect.apply(navigationRef.navigate.bind(navigationRef), undefined, args));
};
