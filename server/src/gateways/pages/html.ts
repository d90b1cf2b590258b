/** Markup that is safe to send. Create it with the `html` tag. */
export class Html {
  constructor(readonly markup: string) {}
}

/** `false`, `null` and `undefined` render nothing. */
type HtmlValue = string | number | false | null | undefined | Html | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  if (value === false || value === null || value === undefined) return "";
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes every value that is not itself `Html`. A value in an attribute needs quotes around it. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(renderValue)));
}
