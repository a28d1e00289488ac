import type { BodyId } from '@/core/astronomy/bodies';

/** A serializable reference to anything that the user can select, search for or be guided to. */
export type SkyObjectRef =
  | { readonly kind: 'body'; readonly id: BodyId }
  | { readonly kind: 'star'; /** The Hipparcos number. */ readonly id: number }
  | { readonly kind: 'deepSky'; /** A designation without spaces, such as `M31`. */ readonly id: string }
  | { readonly kind: 'constellation'; /** An IAU abbreviation or an asterism ID. */ readonly id: string };

/** An object whose J2000 direction does not change. */
export type FixedObjectRef = Exclude<SkyObjectRef, { kind: 'body' }>;

/** Returns a string that is unique to `object`, such as `star:32349`. */
export function getObjectKey(object: SkyObjectRef): string {
  return `${object.kind}:${object.id}`;
}
