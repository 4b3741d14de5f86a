import { parse } from 'query-string';

/** Malformed escape sequences stay as they are. */
export function decodePercentEscapes(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, sequence => {
    try {
      return decodeURIComponent(sequence);
    } catch {
      return sequence;
    }
  });
}

function decodeComponent(text: string): string {
  return decodePercentEscapes(text.replace(/\+/g, ' '));
}

export function parseQuery(query: string): [name: string, value: string][] {
  // query-string's decoder takes seconds on a few hundred malformed escapes.
  const parameters = parse(query, { decode: false, sort: false });
  return Object.entries(parameters).flatMap(([name, values]) =>
    [values]
      .flat()
      .map((value): [string, string] => [
        decodeComponent(name),
        decodeComponent(value ?? ''),
      ]),
  );
}
