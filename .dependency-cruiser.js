const UNIT_TEST = '\\.test\\.tsx?$';

/** A directory imports only from the rows below its own. */
const APP_ROWS = [['app'], ['screens'], ['components'], ['state'], ['ui'], ['i18n'], ['core'], ['ports']];
const CORE_ROWS = [
  ['backup'],
  ['chat', 'highlights', 'playback', 'sharing', 'transcription', 'transcripts', 'translation'],
  ['recordings'],
  ['knowledge'],
  ['search'],
  ['billing', 'models'],
  ['runtime', 'speech'],
  ['database', 'text'],
];

/** Libraries with native code that draw the interface, and so are not behind a port. */
const UI_LIBRARIES = [
  'expo-font',
  'expo-image',
  'expo-status-bar',
  'react-native',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];

const forbid = (name, from, to) => ({ name, severity: 'error', from: { pathNot: UNIT_TEST, ...from }, to });

function createRowRules(rootDirectory, rows) {
  return rows.flatMap((row, rowIndex) =>
    row.map((directory) =>
      forbid(
        `${directory}-imports-lower-rows`,
        { path: `^${rootDirectory}/${directory}/` },
        {
          path: `^${rootDirectory}/`,
          pathNot: `^${rootDirectory}/(${[directory, ...rows.slice(rowIndex + 1).flat()].join('|')})/`,
        },
      ),
    ),
  );
}

module.exports = {
  forbidden: [
    ...createRowRules('src', APP_ROWS),
    ...createRowRules('src/core', CORE_ROWS),
    forbid(
      'no-cycles',
      { path: '^(src|dev)/' },
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbid(
      'screen-areas-are-independent',
      { path: '^src/screens/([^/]+)/' },
      { path: '^src/screens/', pathNot: '^src/screens/$1/' },
    ),
    forbid('ui-knows-no-domain', { path: '^src/ui/' }, { path: '^src/(i18n|core|ports)/' }),
    forbid('core-is-plain-typescript', { path: '^src/core/' }, { path: '(^|node_modules/)(@?react|@?expo)' }),
    forbid(
      'adapters-import-only-ports',
      { path: '^src/adapters/' },
      { path: '^src/', pathNot: '^src/(adapters|ports)/' },
    ),
    forbid(
      'product-imports-no-tooling',
      { path: '^(src/|index\\.ts)' },
      { path: '^(dev|test|scripts|bench|server)/' },
    ),
    forbid('product-imports-no-node-module', { path: '^src/' }, { dependencyTypes: ['core'] }),
    forbid(
      'device-libraries-stay-in-adapters',
      { path: '^src/(?!adapters/)' },
      {
        path: '(^|node_modules/)(expo[-/]|react-native|llama\\.rn|whisper\\.rn|@siteed/)',
        pathNot: `(^|node_modules/)(${UI_LIBRARIES.join('|')})(/|$)`,
      },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/public/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
