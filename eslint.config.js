const eslint = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.perf-test.tsx', '**/*.testSupport.{ts,tsx}'];

/** A layer imports only from its own layer and the layers after it. */
const APP_LAYERS = [
    ['./src/screens'],
    ['./src/components', './src/hooks'],
    ['./src/outbox', './src/query'],
    ['./src/api'],
    ['./src/services'],
];

const layerZones = APP_LAYERS.slice(1).map((directories, index) => ({
    target: directories,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run screens → components and hooks → outbox and query → api → services.',
}));

const packageZones = [
    {
        target: ['./src', './dev', './test', './App.tsx', './index.ts'],
        from: './server',
        message: 'The app reaches the server only through the generated API types.',
    },
    {
        target: './server',
        from: ['./src', './dev', './test'],
        message: 'The server imports nothing from the app.',
    },
];

const productionZones = [
    {
        target: ['./src', './App.tsx', './index.ts', './server/src'],
        from: ['./dev', './test', './server/dev', './server/test'],
        message: 'Production code imports nothing from dev/ or test/.',
    },
    {
        target: ['./src/!(services)/**', './src/services/*.{ts,tsx}', './App.tsx', './dev'],
        from: './src/services/native',
        message: 'Only index.ts imports services/native/.',
    },
];

module.exports = defineConfig(
    globalIgnores([
        '**/dist/',
        '**/.expo/',
        '**/coverage/',
        'android/',
        'ios/',
        'playwright-report/',
        'test-results/',
        'server/src/db/generatedTypes.ts',
        'src/api/generatedSchema.ts',
    ]),
    eslint.configs.recommended,
    {
        files: ['**/*.js'],
        languageOptions: { sourceType: 'commonjs' },
        rules: { 'no-undef': 'off' },
    },
    {
        files: ['**/*.{ts,tsx}'],
        extends: [typescriptEslint.configs.recommended],
        plugins: { 'import-x': importX },
        settings: {
            'import-x/extensions': ['.ts', '.tsx'],
            'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
            'import-x/ignore': ['node_modules', 'generated'],
            'import-x/resolver-next': [
                createTypeScriptImportResolver({ project: 'tsconfig.json' }),
            ],
        },
        rules: {
            eqeqeq: 'error',
            '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.png$'] }],
            '@typescript-eslint/no-unused-vars': [
                'error',
                { argsIgnorePattern: '^_', ignoreRestSiblings: true },
            ],
            'import-x/no-cycle': ['error', { ignoreExternal: true }],
            'import-x/no-duplicates': 'error',
            'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones: packageZones }],
        },
    },
    {
        files: ['{index.ts,App.tsx}', '{src,dev,server/src,server/dev}/**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            'import-x/no-restricted-paths': [
                'error',
                {
                    basePath: __dirname,
                    zones: [...packageZones, ...productionZones, ...layerZones],
                },
            ],
        },
    },
    {
        files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
        plugins: { 'react-hooks': reactHooks },
        rules: {
            'react-hooks/rules-of-hooks': 'error',
            'react-hooks/exhaustive-deps': 'error',
            '@typescript-eslint/no-restricted-imports': [
                'error',
                {
                    paths: [
                        ...['date-fns', 'victory-native', '@expo/vector-icons'].map((name) => ({
                            name,
                            allowTypeImports: true,
                            message: 'Import a subpath: Metro bundles the whole root module.',
                        })),
                        {
                            name: 'react-native',
                            importNames: ['Alert'],
                            message: 'Use the dialog in components/ui, which stays under the lock.',
                        },
                    ],
                },
            ],
        },
    },
);
