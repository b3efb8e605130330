const TEST_FILE = '\\.test\\.tsx?$';
const DEVICE_PACKAGES = [
  '@op-engineering/op-sqlite',
  '@react-native-ml-kit/text-recognition',
  'react-native-(image-crop-picker|zip-archive)',
  'expo-(crypto|document-picker|file-system|image-manipulator|keep-awake|localization|print|sharing)',
];

/** The directories under src/ that each layer may import, besides itself. */
const ALLOWED_LAYERS = {
  model: [],
  ports: ['model'],
  pdf: ['model', 'ports'],
  phone: ['model', 'ports', 'pdf'],
  scan: ['model', 'ports'],
  storage: ['model', 'ports'],
  export: ['model', 'ports'],
  workflows: ['model', 'ports', 'scan', 'storage', 'export'],
  ui: ['model'],
};

const layerRules = Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
  name: `${layer}-imports-only-its-allowed-layers`,
  from: { path: `^src/${layer}/`, pathNot: TEST_FILE },
  to: { path: '^src/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})/` },
}));

const rules = [
  ...layerRules,
  {
    name: 'screens-import-each-other-only-through-shared',
    from: { path: '^src/screens/([^/]+)/' },
    to: { path: '^src/screens/', pathNot: '^src/screens/($1|shared)/' },
  },
  {
    name: 'logic-imports-no-react',
    from: { path: '^src/(model|scan|storage|export|workflows)/' },
    to: { path: 'node_modules/(react|expo)[^/]*/' },
  },
  {
    name: 'only-the-phone-entry-imports-adapters',
    from: { pathNot: '^(index\\.tsx?$|src/phone/)' },
    to: { path: '^src/phone/' },
  },
  {
    name: 'only-the-webview-page-imports-pdfjs',
    from: { path: '^src/', pathNot: '^src/(pdf/|phone/pdf/converter-page)' },
    to: { path: '^src/pdf/|node_modules/pdfjs-dist/' },
  },
  {
    name: 'only-adapters-import-device-packages',
    from: { path: '^(src|dev)/', pathNot: '^src/phone/' },
    to: { path: `node_modules/(${DEVICE_PACKAGES.join('|')})/` },
  },
  {
    name: 'app-imports-no-development-code',
    from: { path: '^(src/|index\\.tsx?$)', pathNot: TEST_FILE },
    to: { path: '^(dev|test|bench|scripts)/' },
  },
  {
    name: 'app-imports-no-node-modules',
    from: { path: '^src/', pathNot: TEST_FILE },
    to: { dependencyTypes: ['core'] },
  },
  { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true } },
  { name: 'no-import-cycles', from: {}, to: { circular: true } },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/public/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
