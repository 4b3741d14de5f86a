import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Runs after each install, so the About screen always matches the lock file. */
const OUTPUT_PATH = 'src/generated/licences.json';
const MIT_TEMPLATE_PATH = 'node_modules/react/LICENSE';

interface Manifest {
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

/** Joins hard-wrapped lines, so that paragraphs follow the width of the display. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

/** For a package that is published without its licence file. */
function createMitText(name: string, { license, author }: Manifest): string {
  const holder =
    typeof author === 'string' ? author.replace(/ [<(].*/, '') : author?.name;
  if (license !== 'MIT' || !holder) {
    throw new Error(
      `${name} has no licence file, so it needs license=MIT and an author, received license=${license}, author=${holder}`,
    );
  }
  return readFileSync(MIT_TEMPLATE_PATH, 'utf8').replace(
    /^Copyright .*$/m,
    `Copyright (c) ${holder}`,
  );
}

function readLicence(name: string) {
  const directory = join('node_modules', name);
  const manifest = readManifest(directory);
  const identifier = manifest.license;
  if (!identifier) {
    throw new Error(`package.json of ${name} has no license field`);
  }
  const texts = readdirSync(directory)
    .filter(fileName => /^licen[cs]e/i.test(fileName))
    .map(fileName => readFileSync(join(directory, fileName), 'utf8'));
  return {
    name,
    identifier,
    text: unwrapParagraphs(texts.join('\n\n') || createMitText(name, manifest)),
  };
}

const licences = Object.keys(readManifest('.').dependencies ?? {}).map(
  readLicence,
);
mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(licences));
