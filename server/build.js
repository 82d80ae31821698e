import {build} from 'esbuild';
import {readFileSync} from 'node:fs';

const {dependencies} = JSON.parse(readFileSync('server/package.json', 'utf8'));

await build({
  entryPoints: {
    main: 'server/src/main.ts',
    createAdmin: 'server/src/createAdmin.ts',
    pdfTasks: 'server/src/workers/pdfTasks.ts',
    tasks: 'server/src/workers/tasks.ts',
  },
  outdir: 'dist/server',
  outExtension: {'.js': '.mjs'},
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The domain is TypeScript source, so it goes into the bundle.
  external: Object.keys(dependencies).filter(
    name => name !== '@pumpsetu/domain',
  ),
});
