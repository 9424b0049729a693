import { join } from 'node:path';

import { serve } from '../../scripts/serve';

export default async function serveExport() {
  const server = await serve(join(__dirname, '../../dist-web'));
  process.env.JOURNAL_URL = server.url;
  return server.close;
}
