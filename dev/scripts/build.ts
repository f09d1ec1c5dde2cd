import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildApp } from '../build/buildApp';
import { buildFunctions } from '../build/buildFunctions';
import { copyDeploymentSettings } from '../build/copyDeploymentSettings';
import { assertNoDevSources } from '../build/findDevSources';
import { ROOT_DIRECTORY } from '../stack/paths';
import { runScript } from './runScript';

await runScript(async () => {
  const { values } = parseArgs({ options: { 'functions-only': { type: 'boolean' } } });

  const outputDirectory = path.join(ROOT_DIRECTORY, 'functions/dist');
  const { inputs } = await buildFunctions(outputDirectory);
  await copyDeploymentSettings(outputDirectory);
  assertNoDevSources('functions', Object.keys(inputs));
  console.log(`functions: functions/dist from ${Object.keys(inputs).length} files, none from dev/.`);

  if (!values['functions-only']) await buildApp();
});
