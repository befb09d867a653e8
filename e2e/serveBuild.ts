import { serve } from './serve';

export default async function serveBuild() {
  const server = await serve('dist');
  process.env.APP_URL = server.url;
  return server.close;
}
