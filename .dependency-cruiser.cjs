const TEST_FILE = '\\.test\\.tsx?$|^client/test/';

function forbidImport(name, fromPath, toPath) {
  return { name, severity: 'error', from: { path: fromPath, pathNot: TEST_FILE }, to: { path: toPath } };
}

module.exports = {
  forbidden: [
    forbidImport('core-imports-no-other-part', '^core/', '^(client|server|dev|test|bench)/'),
    forbidImport('client-imports-only-core', '^client/', '^(server|dev|test|bench)/'),
    forbidImport('server-imports-only-core', '^server/', '^(client|dev|test|bench)/'),
    forbidImport('dev-imports-no-tests', '^dev/', '^(test|bench)/'),
    forbidImport('routes-reach-db-through-services', '^server/src/routes/', '^server/src/db/'),
    forbidImport('services-import-no-routes', '^server/src/services/', '^server/src/(routes|middleware)/'),
    forbidImport('db-imports-no-upper-layer', '^server/src/db/', '^server/src/(routes|middleware|services)/'),
    {
      name: 'no-runtime-cycle',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    exclude: '(^|/)(node_modules|dist|\\.expo|\\.data)/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
