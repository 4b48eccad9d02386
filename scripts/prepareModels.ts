import { MODEL_ORIGINS } from './models/modelOrigins';
import { prepareModelDirectory } from './models/prepareModelDirectory';
import { runDirectoryCommand } from './models/runDirectoryCommand';

runDirectoryCommand('prepare:models', (directory) =>
  prepareModelDirectory(directory, MODEL_ORIGINS, console.log),
);
