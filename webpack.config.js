const CompressionPlugin = require('compression-webpack-plugin');
const CopyPlugin = require('copy-webpack-plugin');
const HtmlPlugin = require('html-webpack-plugin');
const path = require('node:path');
const {DefinePlugin, IgnorePlugin} = require('webpack');
const {InjectManifest} = require('workbox-webpack-plugin');

const inRoot = name => path.resolve(__dirname, name);

module.exports = (_env, {mode}) => {
  const release = mode === 'production';
  return {
    mode,
    context: __dirname,
    entry: './index.web.js',
    output: {
      path: inRoot('dist/web'),
      publicPath: '/app/',
      filename: 'static/[name].[contenthash:10].js',
      assetModuleFilename: 'static/[name].[contenthash:10][ext]',
      clean: true,
    },
    // No `eval` maps: the content policy forbids them.
    devtool: release ? false : 'cheap-source-map',
    cache: {
      type: 'filesystem',
      cacheDirectory: inRoot('.cache/webpack'),
      buildDependencies: {config: [__filename]},
    },
    resolve: {
      alias: {'react-native$': 'react-native-web'},
      extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
    },
    module: {
      rules: [
        {test: /\.m?js$/, resolve: {fullySpecified: false}},
        {
          test: /\.(js|tsx?)$/,
          exclude: /node_modules/,
          loader: 'babel-loader',
          options: {
            configFile: false,
            presets: [
              [
                'module:@react-native/babel-preset',
                {
                  disableImportExportTransform: true,
                  enableBabelRuntime: '7.25.0',
                  dev: false,
                },
              ],
            ],
          },
        },
        // Lets the sign-in screen take from the kit only what it shows.
        {include: inRoot('src/shared'), sideEffects: false},
        {test: /\.(png|ttf|wasm)$/, type: 'asset/resource'},
      ],
    },
    plugins: [
      new DefinePlugin({__DEV__: !release}),
      // The app formats dates itself, so it needs none of moment's locales.
      new IgnorePlugin({
        resourceRegExp: /^\.\/locale$/,
        contextRegExp: /moment$/,
      }),
      new HtmlPlugin({template: 'public/index.html'}),
      new CopyPlugin({
        patterns: [{from: 'public', globOptions: {ignore: ['**/index.html']}}],
      }),
      release &&
        new InjectManifest({
          swSrc: './service-worker.js',
          exclude: [/\.(gz|txt)$/],
          maximumFileSizeToCacheInBytes: 10 * 2 ** 20,
        }),
      release && new CompressionPlugin({test: /^static\//}),
    ],
    performance: false,
    stats: 'minimal',
  };
};
