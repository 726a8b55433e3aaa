/** HTML that is safe to embed. It stays in fragments, so that nesting copies no embedded photo. */
export interface Markup {
  readonly fragments: readonly string[];
}

type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

function toFragments(value: MarkupValue): readonly string[] {
  if (value === null || value === undefined || value === false) return [];
  if (Array.isArray(value)) return value.flatMap(toFragments);
  if (typeof value === 'object') return value.fragments;
  return [String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)];
}

/** A template tag that escapes every value except other `Markup`. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    fragments: literals.flatMap((literal, index) => [literal, ...toFragments(values[index])]),
  };
}
