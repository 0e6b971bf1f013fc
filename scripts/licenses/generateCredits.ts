import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Credit, type Credits } from '../../src/screens/licenses/credit';
import { FONT_FAMILIES } from '../../src/text/fonts/fontCatalog';
import { PROJECT_DIRECTORY, resolveProjectPath } from '../paths';
import { collectLibraryLicenses, findPackageDirectory, type License } from './packageLicenses';

const OUTPUT_PATH = resolveProjectPath('src/screens/licenses/credits.generated.json');

/** CC BY 4.0 asks for the creator, the source, a link to the license and a note of changes. */
const TWEMOJI_ATTRIBUTION = [
  'Twemoji graphics, copyright Twitter, Inc. and other contributors: https://github.com/jdecked/twemoji',
  'Licensed under Creative Commons Attribution 4.0 International, and provided without warranties: https://creativecommons.org/licenses/by/4.0/',
  'The graphics were converted to filled outlines for this app.',
].join('\n\n');

function readPackageFile(packageName: string, fileName: string): string {
  return readFileSync(join(findPackageDirectory(packageName, PROJECT_DIRECTORY), fileName), 'utf8');
}

function collectArtworkLicenses(): License[] {
  return [
    {
      name: 'Lucide',
      summary: 'Icons · ISC and MIT licenses',
      text: readPackageFile('lucide-static', 'LICENSE'),
    },
    {
      name: 'Twemoji',
      summary: 'Emoji · CC BY 4.0',
      text: TWEMOJI_ATTRIBUTION,
    },
  ];
}

function collectFontLicenses(): License[] {
  return Object.entries(FONT_FAMILIES)
    .map(([fontId, { name }]) => ({
      name,
      summary: 'SIL Open Font License 1.1',
      text: readPackageFile(`@expo-google-fonts/${fontId}`, 'LICENSE_FONT'),
    }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

/** Joins hard-wrapped lines, so that the text reflows on a narrow screen, and drops ruler lines. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=*]{3,}\s*$/gm, '\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

function createCredits(licensesByTitle: Record<string, License[]>): Credits {
  const licenses = Object.values(licensesByTitle).flat();
  const paragraphs = [...new Set(licenses.flatMap(({ text }) => splitParagraphs(text)))];
  const createCredit = ({ name, summary, text }: License): Credit => ({
    name,
    summary,
    paragraphIndexes: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
  });
  const sections = Object.entries(licensesByTitle).map(([title, sectionLicenses]) => ({
    title,
    data: sectionLicenses.map(createCredit),
  }));
  return { sections, paragraphs };
}

const credits = createCredits({
  'Icons and emoji': collectArtworkLicenses(),
  Fonts: collectFontLicenses(),
  Libraries: collectLibraryLicenses(PROJECT_DIRECTORY),
});
writeFileSync(OUTPUT_PATH, `${JSON.stringify(credits)}\n`);
console.log(OUTPUT_PATH);
