import { execa } from 'execa';
import { getStackEnvironment } from '../stack/environment';
import { ROOT_DIRECTORY } from '../stack/paths';
import { withTemporaryStack } from '../stack/withStack';

/** Only test files whose path contains one of these run. */
const pathFilters = process.argv.slice(2);
const filterArguments = pathFilters.length > 0 ? ['--passWithNoTests', ...pathFilters] : [];

await withTemporaryStack(async (addresses) => {
  const run = execa({
    cwd: ROOT_DIRECTORY,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    env: getStackEnvironment(addresses),
  });
  const vitest = await run('vitest', ['run', '--maxWorkers=100%', ...filterArguments]);
  const jest = await run('jest', ['--verbose', '--silent', '--maxWorkers=2', ...filterArguments]);
  if (vitest.failed || jest.failed) throw new Error('Tests failed');
});
