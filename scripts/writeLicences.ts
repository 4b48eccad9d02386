// Writes the data of the Licences screen. Run it after a change of dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/screens/settings/licences.json';

/** What the app ships or downloads that is not an npm dependency. */
const OTHER_COMPONENTS = [
  { name: 'Whisper', licence: 'MIT', text: 'OpenAI\nhttps://github.com/openai/whisper' },
  { name: 'Silero VAD', licence: 'MIT', text: 'Silero Team\nhttps://github.com/snakers4/silero-vad' },
  { name: 'Qwen3', licence: 'Apache-2.0', text: 'Alibaba Cloud\nhttps://github.com/QwenLM' },
  { name: 'llama.cpp', licence: 'MIT', text: 'The ggml authors\nhttps://github.com/ggml-org/llama.cpp' },
  { name: 'whisper.cpp', licence: 'MIT', text: 'The ggml authors\nhttps://github.com/ggml-org/whisper.cpp' },
  {
    name: 'Apache PDFBox',
    licence: 'Apache-2.0',
    text: 'The Apache Software Foundation\nhttps://pdfbox.apache.org',
  },
];

interface PackageFile {
  license?: string;
  homepage?: string;
  dependencies: Record<string, string>;
}

function readPackageFile(directory: string): PackageFile {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as PackageFile;
}

function describePackage(name: string) {
  const directory = path.join('node_modules', name);
  const { license = '', homepage = '' } = readPackageFile(directory);
  const licenceTexts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  // Joins hard-wrapped lines, which would wrap again on a phone.
  const text = licenceTexts
    .join('\n\n')
    .replaceAll('\r', '')
    .replace(/(?<=\S) *\n *(?=\S)/g, ' ')
    .trim();
  return { name, licence: license, text: text || homepage };
}

const components = [
  ...OTHER_COMPONENTS,
  ...Object.keys(readPackageFile('.').dependencies).map(describePackage),
];
const texts = [...new Set(components.map(({ text }) => text))];
const entries = components.map(({ text, ...component }) => ({
  ...component,
  textIndex: texts.indexOf(text),
}));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ components: entries, texts }, null, 2)}\n`);
