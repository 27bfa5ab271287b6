import * as v from 'valibot';

export const STORAGE_VERSION = 1;

/** The part of the manifest that every later version keeps. */
export const versionSchema = v.object({ version: v.number() });

export const manifestSchema = v.object({
  version: v.literal(STORAGE_VERSION),
  /** The generation whose keys hold the user's data. */
  generation: v.number(),
  /** Earlier generations with unreadable values. Only "Erase all data" removes them. */
  retainedGenerations: v.array(v.number()),
});

export type Manifest = Readonly<v.InferOutput<typeof manifestSchema>>;

export function createManifest(generation: number, retainedGenerations: number[]): Manifest {
  return { version: STORAGE_VERSION, generation, retainedGenerations };
}
