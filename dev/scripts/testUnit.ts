import { execa } from 'execa';

// Arguments go to both runners, and a path filter usually matches the files of only one.
const runnerArguments = ['--passWithNoTests', ...process.argv.slice(2)];
const options = { stdio: 'inherit', preferLocal: true, reject: false } as const;

const vitestResult = await execa('vitest', ['run', '--project', 'unit', ...runnerArguments], options);
const jestResult = await execa('jest', runnerArguments, options);

process.exitCode = vitestResult.failed || jestResult.failed ? 1 : 0;
