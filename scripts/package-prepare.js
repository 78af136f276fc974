// npm runs this for `npm pack` and for an install from git. It is plain JavaScript, since nothing
// is installed yet.
import { execSync } from 'node:child_process';
import { basename } from 'node:path';

// Flags of the npm command around us, which would reach the workspace's own install.
const OUTER_FLAG = /^(npm_config_(dry_run|force|global|location|omit|prefix)|node_env)$/i;

// pnpm runs it too, after each install of the workspace, where no package is wanted.
if (!basename(process.env.npm_execpath ?? '').startsWith('pnpm')) {
  execSync('npm run --silent build', {
    env: Object.fromEntries(Object.entries(process.env).filter(([name]) => !OUTER_FLAG.test(name))),
    // `npm pack` keeps its standard output for the package's name.
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
