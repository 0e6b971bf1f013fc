import { designNameSchema } from '../../document/design';
import { MAX_NAME_LENGTH } from '../../document/node';
import { type Dialogs } from './useDialog';

/** Resolves to null when the user cancels or keeps `currentName`. */
export async function promptDesignName(
  dialog: Dialogs,
  currentName: string,
): Promise<string | null> {
  const name = await dialog.promptText({
    title: 'Rename design',
    label: 'Name',
    initialValue: currentName,
    confirmLabel: 'Rename',
    validate: (text) =>
      designNameSchema.safeParse(text).success ? null : `Use 1 to ${MAX_NAME_LENGTH} characters`,
  });
  return name === currentName ? null : name;
}
