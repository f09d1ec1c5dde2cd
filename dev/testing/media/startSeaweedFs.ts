import { AwsClient } from 'aws4fetch';
import { execa } from 'execa';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { vi } from 'vitest';
import { startHttpServer } from '../../servers/localServer';
import { LOCAL_ACCESS_KEY, LOCAL_BUCKET } from '../../servers/objectStore/startObjectStore';
import { LOOPBACK_HOST } from '../../stack/constants';

const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [
  `${name}.port`,
  `${name}.port.grpc`,
]);

async function findFreePorts(count: number): Promise<number[]> {
  const servers = await Promise.all(
    Array.from({ length: count }, () => startHttpServer({ host: LOOPBACK_HOST, port: 0 }, () => {})),
  );
  await Promise.all(servers.map((server) => server.stop()));
  return servers.map((server) => server.port);
}

/** Starts SeaweedFS, which unlike the local store checks signatures, with the local store's credentials. */
export async function startSeaweedFs(binaryPath: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'lanyard-seaweedfs-'));
  const configPath = path.join(directory, 's3.json');
  const credentials = [{ accessKey: LOCAL_ACCESS_KEY, secretKey: LOCAL_ACCESS_KEY }];
  await writeFile(
    configPath,
    JSON.stringify({ identities: [{ name: 'lanyard', credentials, actions: ['Admin', 'Read', 'Write'] }] }),
  );

  const ports = await findFreePorts(PORT_FLAGS.length);
  const subprocess = execa(
    binaryPath,
    [
      'server',
      `-dir=${directory}`,
      `-ip=${LOOPBACK_HOST}`,
      `-ip.bind=${LOOPBACK_HOST}`,
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=16',
      '-volume.max=32',
      '-s3',
      `-s3.config=${configPath}`,
      '-s3.port.iceberg=0',
      ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`),
    ],
    { cwd: directory, stdio: 'ignore', reject: false, killSignal: 'SIGKILL' },
  );

  async function stop() {
    subprocess.kill();
    await subprocess;
    await rm(directory, { recursive: true });
  }

  const bucketUrl = `http://${LOOPBACK_HOST}:${ports[0]}/${LOCAL_BUCKET}`;
  const client = new AwsClient({
    accessKeyId: LOCAL_ACCESS_KEY,
    secretAccessKey: LOCAL_ACCESS_KEY,
    service: 's3',
    retries: 0,
  });
  async function probeBucket() {
    await client.fetch(bucketUrl, { method: 'PUT' });
    const response = await client.fetch(`${bucketUrl}/probe`, { method: 'PUT', body: 'probe' });
    if (!response.ok) throw new Error(`SeaweedFS answered PUT with status ${response.status}`);
  }
  await vi.waitFor(probeBucket, { timeout: 90_000, interval: 500 });

  return { bucketUrl, stop };
}
