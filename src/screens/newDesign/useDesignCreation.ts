import { router, useNavigation } from 'expo-router';

import { createDesignFromTemplate, type Template } from '../../catalog/templates/template';
import { createBlankDesign, type CreationContext, type Design } from '../../document/design';
import { type PageSize } from '../../document/pageSize';
import { useApp } from '../../ui/contexts/AppContext';
import { useExclusiveTask } from '../../ui/hooks/useExclusiveTask';

export const BLANK_ID = 'blank';

export interface DesignCreation {
  /** The id of the template that is being opened, or `BLANK_ID`. */
  creatingId: string | null;
  openTemplate: (template: Template) => void;
  openBlankPage: (size: PageSize, presetName: string | null) => void;
}

/** Stores a new design and replaces this screen with its editor, so that Back leads to Home. */
export function useDesignCreation(): DesignCreation {
  const { library, services } = useApp();
  const navigation = useNavigation();
  const { runningId, runTask } = useExclusiveTask();

  function openNewDesign(id: string, createDesign: (context: CreationContext) => Design) {
    void runTask(id, async () => {
      const design = createDesign({
        generateId: services.generateId,
        now: services.clock.getNow(),
      });
      await library.createDesign(design);
      // If the user has left meanwhile, replacing the route would remove Home.
      if (navigation.isFocused()) router.replace(`/editor/${design.id}`);
    });
  }

  return {
    creatingId: runningId,
    openTemplate(template) {
      openNewDesign(template.id, (context) => createDesignFromTemplate(template, context));
    },
    openBlankPage(size, presetName) {
      const name = `Untitled ${presetName?.toLowerCase() ?? 'design'}`;
      openNewDesign(BLANK_ID, (context) => createBlankDesign(name, size, context));
    },
  };
}
