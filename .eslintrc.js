// A folder may import only from those after it.
const LAYERS = ['routes', 'screens', 'services', 'store', 'reducers', 'utils', 'assets'];

const fromFolders = folders => `^(\\.{1,2}\\u002F)+(${folders.join('|')})(\\u002F|$)`;

const forbidImports = (pattern, message) => ({
    selector: `:matches(ImportDeclaration, ExportNamedDeclaration, ExportAllDeclaration, ImportExpression, CallExpression[callee.name="require"]) > Literal[value=/${pattern}/]`,
    message
});

const layerRules = layer => ({
    'no-restricted-syntax': [
        'error',
        forbidImports(
            fromFolders([...LAYERS.slice(0, LAYERS.indexOf(layer)), 'preview', 'scripts', 'App']),
            `Imports run one way: ${LAYERS.join(' > ')}.`
        )
    ]
});

const phoneOnly = 'Only services/phone/ talks to the native module and to permissions.';

module.exports = {
    root: true,
    extends: '@react-native',
    ignorePatterns: ['/.cache/', '/android/', '!.eslintrc.js', '!.prettierrc.js'],
    env: {es2021: true},
    rules: {
        'no-unused-vars': ['error', {ignoreRestSiblings: true}],
        'react-native/no-unused-styles': 'error'
    },
    overrides: [
        ...LAYERS.map(layer => ({files: [`${layer}/**`], rules: layerRules(layer)})),
        {
            files: ['./App.js', './index.js', ...LAYERS.map(layer => `${layer}/**`)],
            excludedFiles: ['services/phone/**'],
            rules: {
                'no-restricted-imports': [
                    'error',
                    {name: 'react-native-permissions', message: phoneOnly},
                    {name: 'react-native', importNames: ['NativeModules'], message: phoneOnly}
                ]
            }
        },
        {
            files: ['*.mjs'],
            parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
            env: {node: true}
        },
        {files: ['preview/**', 'scripts/**', '__tests__/**'], env: {browser: true, node: true}},
        {files: ['__tests__/**'], rules: {'jest/no-disabled-tests': 'error'}}
    ]
};
