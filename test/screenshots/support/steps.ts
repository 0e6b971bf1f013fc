import { type Locator, type Page } from '@playwright/test';

import type { Condition } from '../../../dev/simulations/conditions';
import { type Touchscreen } from '../../e2e/support/Touchscreen';
import { type SampleFile } from './sampleFiles';

export type Step = (device: { page: Page; touchscreen: Touchscreen }) => Promise<unknown>;

/** One launch of the app, with empty storage. */
export interface Flow {
  url: string;
  conditions?: Condition[];
  /** Each state's steps continue from the state before it. */
  states: Record<string, Step[]>;
}

/** The last match is the one in front: a dialog's control, then a sheet's, then the screen's. */
export function getControl(page: Page, label: string | RegExp): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
}

export function pressControls(...labels: (string | RegExp)[]): Step {
  return async ({ page }) => {
    for (const label of labels) await getControl(page, label).tap();
  };
}

export function typeText(label: string | RegExp, text: string): Step {
  return ({ page }) => getControl(page, label).fill(text);
}

export const dismissKeyboard: Step = ({ page }) => page.locator(':focus').blur();

export function scrollToControl(label: string | RegExp): Step {
  return ({ page }) =>
    getControl(page, label).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export function waitForText(text: string | RegExp): Step {
  return ({ page }) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function chooseFile(label: string, createFile: () => SampleFile): Step {
  return async ({ page }) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      getControl(page, label).tap(),
    ]);
    await chooser.setFiles(createFile());
  };
}

export function startSimulation(condition: Condition): Step {
  return ({ page }) => page.evaluate((name) => void window.simulation.add(name), condition);
}

export function stopSimulation(condition: Condition): Step {
  return ({ page }) => page.evaluate((name) => window.simulation.delete(name), condition);
}
