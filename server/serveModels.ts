import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { runDirectoryCommand } from '../scripts/models/runDirectoryCommand';
import { createModelRequestHandler } from './modelRequestHandler';

const { HOST = '127.0.0.1', PORT = '8080' } = process.env as Partial<Record<string, string>>;

runDirectoryCommand('serve:models', async (directory) => {
  const server = createServer(createModelRequestHandler(directory)).listen(Number(PORT), HOST);
  await once(server, 'listening');
  console.log(`Serving ${directory} at http://${HOST}:${(server.address() as AddressInfo).port}`);
  return true;
});
