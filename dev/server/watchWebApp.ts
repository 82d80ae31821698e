import {createRequire} from 'node:module';
import webpack, {type Configuration} from 'webpack';
import {fromRoot} from '../../server/src/paths';

type ConfigFactory = (env: object, options: {mode: string}) => Configuration;

/** Builds the web app from the dev entry, again on every change, and gives its folder. */
export function watchWebApp(): Promise<string> {
  const makeConfig: ConfigFactory = createRequire(import.meta.url)(
    fromRoot('webpack.config.js'),
  );
  const config = makeConfig({}, {mode: 'development'});
  const path = fromRoot('.cache/dev-web');

  return new Promise((resolve, reject) => {
    webpack(
      {
        ...config,
        entry: './dev/app/index.web.ts',
        output: {...config.output, path},
        watch: true,
      },
      (error, stats) => {
        if (stats?.hasErrors()) {
          console.error(stats.toString('errors-only'));
        }
        return error ? reject(error) : resolve(path);
      },
    );
  });
}
