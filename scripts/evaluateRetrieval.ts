import { measureRetrieval } from './retrieval/measureRetrieval';
import { readSquadFile } from './retrieval/readSquadFile';

async function runCommand([filePath]: string[]): Promise<void> {
  if (!filePath) {
    console.error('Usage: npm run eval:retrieval -- SQUAD_FILE');
    process.exitCode = 2;
    return;
  }
  console.log(JSON.stringify(await measureRetrieval(await readSquadFile(filePath))));
}

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
