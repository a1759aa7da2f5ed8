/** HTML that is safe to put in a page as it is. */
export interface Markup {
  readonly html: string;
}

type Part = Markup | string | number | false | null | undefined | readonly Part[];

function render(part: Part): string {
  if (part === false || part === null || part === undefined) return "";
  if (typeof part !== "object")
    return String(part).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return "html" in part ? part.html : part.map(render).join("");
}

/** A template whose every value is escaped, unless it is itself the result of one. */
export const html = (literals: TemplateStringsArray, ...parts: Part[]): Markup => ({
  html: literals.map((literal, index) => literal + render(parts[index])).join(""),
});
