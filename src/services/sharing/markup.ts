/** HTML that is safe to embed. Only `markup` creates it. */
export interface Markup {
  readonly html: string;
}

type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

function serializeValue(value: MarkupValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.html;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value except other `Markup`. */
export function markup(fragments: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    html: fragments.map((fragment, index) => fragment + serializeValue(values[index])).join(''),
  };
}
