import { createDesignFromTemplate } from '../../src/catalog/templates/template';
import { TEMPLATES } from '../../src/catalog/templates/templates';
import { createAppStores } from '../../src/editor/session/appStores';
import { type Services } from '../../src/services/services';

const COPY_COUNT = 6;
const EDIT_INTERVAL_MS = 30 * 60 * 60 * 1000;

/** Fills an empty library with copies of every template, edited over the past months. */
export async function storeManyDesigns(services: Services): Promise<void> {
  const { library } = await createAppStores(services);
  if (library.summaries.length > 0) return;
  const templates = Array.from({ length: COPY_COUNT }, () => TEMPLATES).flat();
  for (const [index, template] of templates.entries()) {
    const now = new Date(services.clock.getNow().getTime() - index * EDIT_INTERVAL_MS);
    await library.createDesign(
      createDesignFromTemplate(template, { generateId: services.generateId, now }),
    );
  }
}
