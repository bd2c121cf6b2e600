import { readFileSync } from 'node:fs';
import eslint from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const UNTYPED_FILES = ['**/test/**', 'e2e/**', '**/*.{js,cjs,mjs}', '**/vitest*.config.ts'];
const REACT_FILES = ['apps/mobile/**/*.{ts,tsx}', 'dev/**/*.tsx'];

/** What stands above all modules of the server. */
const SERVER_ENTRY_NAMES = ['bridge', 'realtime', 'cli', 'create-modules', 'start-server', 'main'];

const TOOLING_IMPORTS = {
  regex: '^@sdc/(dev|e2e|bench)(/|$)|^(\\.\\./)+(dev|e2e|bench|test)(/|$)',
  message: 'Production source must not import development, test or benchmark code.',
};

/** `no-restricted-imports` sees neither dynamic imports nor import types. */
function restrictImportCalls({ regex, message }) {
  const pattern = regex.replaceAll('/', '\\x2F');
  return {
    selector: `:matches(ImportExpression, TSImportType)[source.value=/${pattern}/]`,
    message,
  };
}

function restrictImports(files, ...ownPatterns) {
  const patterns = [TOOLING_IMPORTS, ...ownPatterns];
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns }],
      'no-restricted-syntax': ['error', ...patterns.map(restrictImportCalls)],
    },
  };
}

/** Returns the names of the server's modules in the order in which they are constructed. */
function readServerModuleNames() {
  const source = readFileSync(
    new URL('apps/server/src/create-modules.ts', import.meta.url),
    'utf8',
  );
  return Array.from(source.matchAll(/create(\w+)Module\(/g), ([, name]) => name.toLowerCase());
}

function restrictServerImports(directory, ...patterns) {
  const appImports = { regex: '^@sdc/mobile', message: 'The server must not import the app.' };
  return restrictImports([`apps/server/src/${directory}**`], appImports, ...patterns);
}

function restrictServerModule(name, index, names) {
  const laterNames = [...names.slice(index + 1), ...SERVER_ENTRY_NAMES];
  return restrictServerImports(
    `modules/${name}/`,
    {
      regex: `^(\\.\\./)+(modules/)?(${laterNames.join('|')})(/|$)`,
      message: `Module "${name}" may import only earlier modules; inform a later one by an event.`,
    },
    {
      regex: `^(\\.\\./)+(modules/)?(${names.join('|')})/`,
      message: 'Use another module only through its index.',
    },
  );
}

function restrictConnectorImports(glob, pattern) {
  const appImports = {
    regex: '^@sdc/(server|mobile)|^(\\.\\./)+(server|mobile)/',
    message: 'The connector knows the server only through its public API.',
  };
  return restrictImports([`apps/connector/src/${glob}`], appImports, pattern);
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/coverage/',
    '**/.expo/',
    '**/.cache/',
    '**/*_pb.ts',
    '**/expo-env.d.ts',
    'apps/mobile/{ios,android}/',
    'e2e/{test-results,playwright-report}/',
  ]),
  {
    files: REACT_FILES,
    extends: [expoConfig],
    rules: {
      // The type checker covers these rules, which parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  eslint.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: 'error',
      'no-undef': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: UNTYPED_FILES,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  restrictImports(['packages/*/src/**'], {
    regex: '^(@sdc/(server|mobile|connector)|react|expo|node:)|/apps/',
    message: 'A package must not import an app, React or a platform API.',
  }),
  restrictServerImports('', {
    regex: '/modules/[^/]+/',
    message: 'Use a module only through its index.',
  }),
  restrictServerImports('platform/', {
    regex: `^(\\.\\./)+(modules|${SERVER_ENTRY_NAMES.join('|')})(/|$)`,
    message: 'The platform has no domain knowledge; pass what it needs as an argument.',
  }),
  readServerModuleNames().map(restrictServerModule),
  restrictConnectorImports('**', {
    regex: '^@matter/|/matter/',
    allowTypeImports: true,
    message: 'matter.js is loaded on demand, so only src/matter may import it statically.',
  }),
  restrictConnectorImports('{model,home}/**', {
    regex: '^(@matter/|mqtt)|/(matter|home-assistant)/',
    message: 'The device model and the home must not import an adapter.',
  }),
  restrictConnectorImports('matter/**', {
    regex: '/home-assistant/',
    message: 'One adapter must not import the other.',
  }),
  {
    files: ['apps/connector/src/{main,run-connector}.ts'],
    rules: { 'no-restricted-syntax': ['error', restrictImportCalls(TOOLING_IMPORTS)] },
  },
  restrictImports(['apps/mobile/index.ts', 'apps/mobile/src/**'], {
    regex: '^@sdc/server|/features/[^/]+/(?!eager$).',
    message: 'Use a feature only through index.ts or eager.ts, and do not import the server.',
  }),
  restrictImports(['apps/mobile/src/features/*/*'], {
    regex: '^@sdc/server|^\\.\\./[^./][^/]*/(?!eager$).',
    message: 'Use another feature only through index.ts or eager.ts, and do not import the server.',
  }),
  restrictImports(['apps/mobile/src/features/*/*/*'], {
    regex: '^@sdc/server|^\\.\\./\\.\\./[^./][^/]*/(?!eager$).',
    message: 'Use another feature only through index.ts or eager.ts, and do not import the server.',
  }),
  restrictImports(['apps/mobile/src/{services,ui}/**'], {
    regex: '^@sdc/server|/features/',
    message: 'Services and shared components must not import a feature or the server.',
  }),
);
