import { mkdir } from 'node:fs/promises';
import S3rver from 's3rver';

import { startHttpServer, type ListenOptions, type LocalServer } from '../localServer';

export const LOCAL_BUCKET = 'lanyard';
/** s3rver accepts only this access key id and secret. */
export const LOCAL_ACCESS_KEY = 'S3RVER';

const CORS_CONFIGURATION = `<CORSConfiguration><CORSRule>
  <AllowedOrigin>*</AllowedOrigin>
  <AllowedMethod>GET</AllowedMethod><AllowedMethod>HEAD</AllowedMethod><AllowedMethod>PUT</AllowedMethod>
  <AllowedHeader>*</AllowedHeader>
  <ExposeHeader>ETag</ExposeHeader><ExposeHeader>Content-Range</ExposeHeader>
</CORSRule></CORSConfiguration>`;

/** Starts an S3-protocol server that keeps its objects in `directory`. It checks no signatures. */
export async function startObjectStore({
  directory,
  ...listenOptions
}: ListenOptions & { directory: string }): Promise<LocalServer> {
  await mkdir(directory, { recursive: true });
  const s3rver = new S3rver({
    directory,
    silent: true,
    vhostBuckets: false,
    configureBuckets: [{ name: LOCAL_BUCKET, configs: [CORS_CONFIGURATION] }],
  });
  await s3rver.configureBuckets();
  return startHttpServer(listenOptions, s3rver.callback());
}
