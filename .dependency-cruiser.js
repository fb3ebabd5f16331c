const SHIPPED = '^(domain|src|server)/|^(App\\.tsx|index\\.ts)$';

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const packages = (...names) => `node_modules/(@types/)?(${names.join('|')})/`;

/** Imports run one way. */
module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('imports-resolve', {}, { couldNotResolve: true }),
    forbid('nothing-shipped-imports-tooling', { path: SHIPPED }, { path: '^(dev|test|scripts|bench)/' }),
    forbid(
      'nothing-shipped-imports-a-dev-dependency',
      { path: SHIPPED },
      { dependencyTypes: ['npm-dev'], dependencyTypesNot: ['type-only'], pathNot: 'node_modules/@types/' },
    ),
    forbid('domain-imports-nothing-of-ours', { path: '^domain/' }, { pathNot: '^domain/|node_modules/' }),
    forbid('app-does-not-import-server', { path: SHIPPED, pathNot: '^server/' }, { path: '^server/' }),
    forbid('server-does-not-import-app', { path: '^server/' }, { path: '^src/|^App\\.tsx$' }),
    forbid(
      'screens-do-not-import-navigators',
      { path: '^src/screens/' },
      { path: '^src/navigation/', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'screens-reach-services-through-hooks',
      { path: '^src/screens/' },
      { path: '^src/services/', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'hooks-do-not-import-screens',
      { path: '^src/hooks/' },
      { path: '^src/(screens|navigation)/', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'services-know-no-interface',
      { path: '^src/services/' },
      { path: '^src/', pathNot: '^src/(services|utils)/' },
    ),
    forbid(
      'components-know-no-data',
      { path: '^src/(components|theme|utils)/' },
      { path: '^src/', pathNot: '^src/(components|theme|utils)/' },
    ),
    forbid(
      'only-services-touch-network-and-storage',
      { path: SHIPPED, pathNot: '^(src/services|server)/' },
      {
        path: packages(
          'axios',
          '@react-native-async-storage',
          '@react-native-community/netinfo',
          'expo-secure-store',
        ),
      },
    ),
    forbid(
      'only-server-db-touches-postgres',
      { path: SHIPPED, pathNot: '^server/db/' },
      { path: packages('pg', 'node-pg-migrate') },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
};
