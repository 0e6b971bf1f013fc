import { jest } from '@jest/globals';
import { act, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { type ReactNode } from 'react';

import { type Design } from '../../src/document/design';
import * as appStoresModule from '../../src/editor/session/appStores';
import { ServicesContext } from '../../src/ui/contexts/ServicesContext';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { storeDesign } from './storeDesign';

interface RenderOptions {
  services?: FakeServices;
  /** Designs that are in the database at launch. */
  designs?: Design[];
  url?: string;
}

/** Renders the real routes with fake timers, without waiting for the launch to finish. */
export async function renderRoutes(services: FakeServices, url = '/') {
  const view = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  await flushUpdates();
  return view;
}

/** Launches the app, and resolves when its stores are ready and its first route has rendered. */
export async function renderApp(options: RenderOptions = {}) {
  const { services = createFakeServices(), designs = [], url } = options;
  // SQLite compiles in real time, which fake timers do not advance.
  await services.openDatabase();
  for (const design of designs) await storeDesign(services, design);

  const createAppStores = jest.spyOn(appStoresModule, 'createAppStores');
  const view = await renderRoutes(services, url);
  const app = (await createAppStores.mock.results[0]?.value) as appStoresModule.AppStores;
  createAppStores.mockRestore();

  return {
    app,
    services,
    getPathname: view.getPathname,
    /** Opens a stored design, and resolves when its session is ready. */
    async openEditor(designId: string) {
      await navigateTo(`/editor/${designId}`);
      const session = await waitFor(() => {
        const openSession = app.sessions.getSession(designId);
        if (!openSession) throw new Error(`design ${designId} is not open`);
        return openSession;
      });
      await flushUpdates();
      return { session, editor: session.editor };
    },
    /** Force-quits the app, so that nothing more is saved, and launches it on the same storage. */
    async relaunch() {
      const nextServices = services.relaunch();
      await act(() => nextServices.openDatabase());
      view.unmount();
      return renderApp({ services: nextServices });
    },
  };
}

/** Launches the app with `design` stored, and opens it in the editor from Home. */
export async function renderEditor(design: Design, options: Pick<RenderOptions, 'services'> = {}) {
  const renderedApp = await renderApp({ ...options, designs: [design] });
  return { ...renderedApp, ...(await renderedApp.openEditor(design.id)) };
}

export async function navigateTo(url: string): Promise<void> {
  act(() => router.push(url));
  await flushUpdates();
}

/** Settles pending promises and advances React Native's timers and animations by `durationMs`. */
export async function flushUpdates(durationMs = 0): Promise<void> {
  await act(async () => {
    await jest.advanceTimersByTimeAsync(durationMs);
    // Fake timers also hold back `queueMicrotask`, through which pdfkit delivers its bytes.
    jest.runAllTicks();
    await jest.advanceTimersByTimeAsync(0);
  });
}
