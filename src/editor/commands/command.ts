import { Immer, original, type Draft } from 'immer';

import { type Design } from '../../document/design';

/**
 * An edit. It reads from `getBaseDesign(draft)` and writes to `draft`. Nodes share nested values
 * such as paints with each other, so a command replaces those values and never mutates them.
 */
export type Command = (draft: Draft<Design>) => void;

// The first freeze of a large design takes hundreds of milliseconds without a JIT.
const immer = new Immer({ autoFreeze: process.env.NODE_ENV !== 'production' });

/** Applies the commands in order. Each has the result of the previous one as its base design. */
export function applyCommands(design: Design, ...commands: Command[]): Design {
  return commands.reduce(
    (baseDesign, command) =>
      immer.produce(baseDesign, (draft) => {
        command(draft);
      }),
    design,
  );
}

/** Returns the design as it was before the running command. Reading it creates no proxies. */
export function getBaseDesign(draft: Draft<Design>): Design {
  return original(draft) ?? draft;
}
